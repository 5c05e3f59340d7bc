import { ActionButton, AppText, Row, Sheet } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useTask from '#hooks/useTask';
import { voidBill } from '#services/bills';

import TakeBackOutcome from './TakeBackOutcome';

/** Says what voiding a bill will do, and does it. */
export default function VoidSheet({ bill, onClose }) {
  const { t } = useWording();
  const { db } = useParts();
  const { run } = useTask();
  const confirm = () => run('void', () => voidBill(db, bill.id).finally(onClose));

  const footer = (
    <Row>
      <ActionButton grow tone="text" label={t('bills.keep')} onPress={onClose} />
      <ActionButton grow tone="bad" label={t('bills.void')} onPress={confirm} />
    </Row>
  );
  return (
    <Sheet title={t('bills.voidTitle')} footer={footer} onClose={onClose}>
      <AppText>{t('bills.voidMessage')}</AppText>
      <TakeBackOutcome bill={bill} quantities={bill.quantitiesLeft} />
    </Sheet>
  );
}

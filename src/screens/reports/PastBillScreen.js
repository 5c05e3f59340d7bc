import { useState } from 'react';

import VoidSheet from '#components/reports/VoidSheet';
import { ActionButton, Masthead, Page, Pending, Row } from '#components/shared/index';
import Receipt from '#components/slips/Receipt';
import { useWording } from '#context/WordingContext';
import useReading from '#hooks/useReading';
import { billNumber } from '#rules/bill';
import { getBill } from '#services/bills';

/** A completed bill. It cannot be edited, only returned from or voided. */
export default function PastBillScreen({ navigation, route }) {
  const { t, ltr } = useWording();
  const reading = useReading(getBill, route.params.billId);
  const [isVoiding, setIsVoiding] = useState(false);
  const bill = reading.data;

  return (
    <Page>
      <Masthead
        title={t('entryTitles.bill', { number: bill ? ltr(billNumber(bill)) : '' })}
        subtitle={bill?.isVoid && t('refusals.returnFromVoid')}
        onBack={navigation.goBack}
      />
      {!bill && <Pending reading={reading} />}
      {bill && (
        <Receipt bill={bill}>
          {!bill.isVoid && (
            <Row>
              <ActionButton
                grow
                tone="accent"
                label={t('bills.return')}
                onPress={() => navigation.navigate('Return', { bill })}
              />
              <ActionButton
                grow
                tone="bad"
                label={t('bills.void')}
                onPress={() => setIsVoiding(true)}
              />
            </Row>
          )}
        </Receipt>
      )}
      {bill && isVoiding && <VoidSheet bill={bill} onClose={() => setIsVoiding(false)} />}
    </Page>
  );
}

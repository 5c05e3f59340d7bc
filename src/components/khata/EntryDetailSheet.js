import { ActionButton, AppText, Card, FigureRow, Notice, Sheet } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useTask from '#hooks/useTask';
import { entryTitle } from '#rules/khataWords';
import { reverseEntry } from '#services/ledger';

/** An entry made without a bill, and the way to reverse it if it was a mistake. */
export default function EntryDetailSheet({ entry, onClose }) {
  const wording = useWording();
  const { t, day, moment, signedMoney } = wording;
  const { db } = useParts();
  const { run } = useTask();
  const canReverse = !entry.isCancelled && !entry.reverses;
  const reverse = () => run('reverse', () => reverseEntry(db, entry.id).finally(onClose));

  return (
    <Sheet
      title={entryTitle(wording, entry)}
      onClose={onClose}
      footer={
        canReverse && (
          <ActionButton
            tone="bad"
            icon="arrow-undo-outline"
            label={t('khata.reverse')}
            onPress={reverse}
          />
        )
      }
    >
      <Card>
        <FigureRow large label={t('khata.amount')} figure={signedMoney(entry.change)} />
        <FigureRow label={t('common.date')} figure={day(entry.day)} />
        <FigureRow label={t('khata.recorded')} figure={moment(entry.recordedAt)} />
        {entry.note !== '' && <AppText tone="muted">{entry.note}</AppText>}
      </Card>
      <Notice>{t(canReverse ? 'khata.reverseHint' : 'khata.reversedHint')}</Notice>
    </Sheet>
  );
}

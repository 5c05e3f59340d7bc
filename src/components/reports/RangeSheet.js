import { DayField, FormSheet } from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import useForm from '#hooks/useForm';
import Refusal from '#rules/Refusal';

/** Picks a range's first and last day. */
export default function RangeSheet({ range, onClose }) {
  const { t } = useWording();
  const form = useForm({
    initialValues: range.days,
    fields: () => ({}),
    onSave({ from, to }) {
      if (from > to) throw new Refusal('refusals.rangeBackwards', { field: 'to' });
      range.pick({ from, to });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('reports.pickDates')}
      form={form}
      saveLabel={t('common.done')}
      onClose={onClose}
    >
      <DayField label={t('reports.from')} {...form.control('from')} />
      <DayField label={t('reports.to')} {...form.control('to')} />
    </FormSheet>
  );
}

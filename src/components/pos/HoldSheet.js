import { ActionButton, Row, Sheet, TextField } from '#components/shared/index';
import { MAX_NAME_LENGTH } from '#constants/limits';
import { useWording } from '#context/WordingContext';
import useCart from '#hooks/pos/useCart';
import useForm from '#hooks/useForm';
import useQuestion from '#hooks/useQuestion';
import useToast from '#hooks/useToast';
import { textField } from '#rules/fields';

/** Puts the cart aside under an optional label, or throws it away. */
export default function HoldSheet({ onClose }) {
  const { t } = useWording();
  const toast = useToast();
  const { ask, question } = useQuestion();
  const { hold, clear } = useCart((store) => store);

  const form = useForm({
    initialValues: { label: '' },
    fields: () => ({ label: textField(MAX_NAME_LENGTH) }),
    async onSave({ label }) {
      await hold(label);
      onClose();
    },
  });

  async function discard() {
    const isAgreed = await ask({
      title: t('pos.clearTitle'),
      message: t('pos.neverSold'),
      yes: t('pos.clearBill'),
      tone: 'bad',
    });
    if (!isAgreed) return;
    clear().catch(toast.failed);
    onClose();
  }

  const footer = (
    <Row>
      <ActionButton tone="bad" label={t('pos.clearBill')} onPress={discard} />
      <ActionButton grow icon="pause" label={t('pos.holdBill')} onPress={form.save} />
    </Row>
  );
  return (
    <Sheet
      question={question}
      title={t('pos.holdTitle')}
      failure={form.failure}
      footer={footer}
      onClose={onClose}
    >
      <TextField
        label={t('pos.holdLabel')}
        placeholder={t('pos.holdLabelExample')}
        onSubmitEditing={form.save}
        {...form.input('label')}
      />
    </Sheet>
  );
}

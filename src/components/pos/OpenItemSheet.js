import { useRef } from 'react';

import { FormSheet, MoneyField, TextField } from '#components/shared/index';
import { MAX_NAME_LENGTH } from '#constants/limits';
import { useWording } from '#context/WordingContext';
import useCart from '#hooks/pos/useCart';
import useForm from '#hooks/useForm';
import useToast from '#hooks/useToast';
import { addOpenLine } from '#rules/cart';
import { amountField, textField } from '#rules/fields';
import newId from '#services/newId';

/** Adds something that is not in the catalog, by its price. */
export default function OpenItemSheet({ onClose }) {
  const { t } = useWording();
  const toast = useToast();
  const { cart, put } = useCart((store) => store);
  const input = useRef(null);

  const form = useForm({
    initialValues: { price: '', name: '' },
    fields: () => ({ price: amountField({ positive: true }), name: textField(MAX_NAME_LENGTH) }),
    onSave({ price, name }) {
      const item = { key: newId(), price, name: name || t('pos.unnamedItem') };
      put(addOpenLine(cart, item)).catch(toast.failed);
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('pos.openItem')}
      focusRef={input}
      form={form}
      saveLabel={t('pos.addToBill')}
      onClose={onClose}
    >
      <MoneyField
        ref={input}
        label={t('pos.price')}
        onSubmitEditing={form.save}
        {...form.input('price')}
      />
      <TextField label={t('pos.itemName')} onSubmitEditing={form.save} {...form.input('name')} />
    </FormSheet>
  );
}

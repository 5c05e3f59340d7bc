import { useRef, useState } from 'react';

import { FormSheet, TextField } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import useForm from '#hooks/useForm';
import { nameField, phoneField } from '#rules/fields';
import { phoneDigits } from '#rules/phone';
import { addCustomer } from '#services/customers';
import newId from '#services/newId';

import PhoneField from './PhoneField';

/** Adds a customer by name and phone, starting from whichever of them was searched for. */
export default function QuickCustomerSheet({ query, onAdded, onClose }) {
  const { t } = useWording();
  const { db } = useParts();
  const { currency } = useShop().shop;
  const [id] = useState(newId);
  const input = useRef(null);

  const form = useForm({
    initialValues: phoneDigits(query) ? { name: '', phone: query } : { name: query, phone: '' },
    fields: () => ({ name: nameField, phone: phoneField(currency) }),
    onSave: async (values) => onAdded(await addCustomer(db, { id, ...values })),
  });

  return (
    <FormSheet title={t('khata.newCustomer')} focusRef={input} form={form} onClose={onClose}>
      <TextField
        ref={input}
        label={t('common.name')}
        autoCapitalize="words"
        {...form.input('name')}
      />
      <PhoneField {...form.input('phone')} />
    </FormSheet>
  );
}

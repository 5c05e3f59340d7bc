import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useParts } from '#context/PartsContext';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import useForm from '#hooks/useForm';
import useLeaveGuard from '#hooks/useLeaveGuard';
import useQuestion from '#hooks/useQuestion';
import useToast from '#hooks/useToast';
import useToday from '#hooks/useToday';
import { amountField, changedValues, nameField, noteField, phoneField } from '#rules/fields';
import { orBlank, plainAmount } from '#rules/numbers';
import { phoneText } from '#rules/phone';
import { addCustomer, editCustomer } from '#services/customers';
import newId from '#services/newId';

/** Edits `customer`, or adds one with the balance he has in the notebook. */
export default function useCustomerForm(customer) {
  const { db } = useParts();
  const { t } = useWording();
  const { currency } = useShop().shop;
  const navigation = useNavigation();
  const toast = useToast();
  const { ask, question } = useQuestion();
  const [id, setId] = useState(() => customer?.id ?? newId());

  const initialValues = {
    name: customer?.name ?? '',
    phone: customer?.phone ? phoneText(customer.phone, currency) : '',
    note: customer?.note ?? '',
    creditLimit: orBlank(customer?.creditLimit, plainAmount),
    amount: '',
    direction: 1,
    day: useToday(),
  };

  const form = useForm({
    initialValues,
    fields: () => ({
      name: nameField,
      phone: phoneField(currency),
      note: noteField,
      creditLimit: amountField({ optional: true }),
      amount: amountField({ optional: true }),
    }),
    onSave({ amount, direction, day, ...values }) {
      if (customer) return editCustomer(db, id, changedValues(customer, values));
      return addCustomer(db, {
        id,
        ...values,
        opening: amount ? { amount, direction, day } : null,
      });
    },
  });
  const leaveUnasked = useLeaveGuard(form, ask);

  async function saveAndOpen() {
    if (!(await form.save())) return;
    if (customer) leaveUnasked();
    else leaveUnasked(() => navigation.replace('Customer', { customerId: id }));
  }

  // The date stays, since one page of a notebook usually has one.
  async function saveAndClear() {
    if (!(await form.save())) return false;
    toast.done(t('khata.saved', { name: form.typed.name }));
    form.reset({ ...initialValues, day: form.typed.day });
    setId(newId());
    return true;
  }

  return { form, question, saveAndOpen, saveAndClear };
}

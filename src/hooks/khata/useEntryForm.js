import { useState } from 'react';

import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useForm from '#hooks/useForm';
import useQuestion from '#hooks/useQuestion';
import useToday from '#hooks/useToday';
import { amountField, noteField } from '#rules/fields';
import { advanceFrom } from '#rules/khata';
import { giveUdhaar, payBackAdvance, receivePayment } from '#services/ledger';
import newId from '#services/newId';

const WRITERS = { payment: receivePayment, udhaar: giveUdhaar, payback: payBackAdvance };

/** Writes a payment, an udhaar or a paid-back advance. An overpayment is confirmed first. */
export default function useEntryForm(customer, reason, onDone) {
  const { db } = useParts();
  const { t, money } = useWording();
  const { ask, question } = useQuestion();
  const [id] = useState(newId);
  const isPayment = reason === 'payment';

  function confirmAdvance(advance) {
    return ask({
      title: t('khata.advanceTitle'),
      message: t('khata.advanceMessage', { name: customer.name, amount: money(advance) }),
      yes: t('khata.keepAdvance'),
    });
  }

  const form = useForm({
    initialValues: { amount: '', note: '', day: useToday(), method: isPayment ? 'cash' : null },
    fields: () => ({ amount: amountField({ positive: true }), note: noteField }),
    async onSave(entry) {
      const advance = isPayment ? advanceFrom(customer.balance, entry.amount) : 0;
      if (advance > 0 && !(await confirmAdvance(advance))) return;
      await WRITERS[reason](db, { id, customerId: customer.id, ...entry });
      onDone();
    },
  });

  const balanceWithUdhaar = customer.balance + (form.valueOf('amount') ?? 0);
  return { form, question, balanceWithUdhaar };
}

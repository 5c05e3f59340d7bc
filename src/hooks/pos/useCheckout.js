import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useParts } from '#context/PartsContext';
import useForm from '#hooks/useForm';
import { priceBill } from '#rules/bill';
import { amountField } from '#rules/fields';
import { plainAmount } from '#rules/numbers';
import { dividePayment } from '#rules/payment';
import { attempt } from '#rules/Refusal';

/** Takes payment for the cart. It opens on the exact amount in cash, so Confirm is the next tap. */
export default function useCheckout() {
  const navigation = useNavigation();
  const store = useParts().cart;
  const [{ cart, complete }] = useState(store.getState);
  const [customer, setCustomer] = useState(null);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const { total } = priceBill(cart);

  const form = useForm({
    initialValues: {
      paymentType: 'paid',
      cash: plainAmount(total),
      method: 'cash',
      customerId: null,
      extraToKhata: false,
    },
    fields: ({ paymentType }) => ({ cash: amountField({ optional: paymentType === 'udhaar' }) }),
    async onSave(payment) {
      const bill = await complete(cart, payment);
      navigation.replace('SavedBill', { billId: bill.id });
    },
  });

  function choosePaymentType(paymentType) {
    form.reset({
      ...form.typed,
      paymentType,
      cash: paymentType === 'paid' ? plainAmount(total) : '',
    });
    if (paymentType !== 'paid' && !customer) setIsPickingCustomer(true);
  }

  function chooseCustomer(chosen) {
    setCustomer(chosen);
    form.set('customerId', chosen?.id ?? null);
    setIsPickingCustomer(false);
  }

  const cash = form.valueOf('cash') ?? 0;
  const { value: division } = attempt(() => dividePayment(total, { ...form.typed, cash }));

  return {
    form,
    itemCount: cart.lines.length,
    total,
    cash,
    division,
    customer,
    isPickingCustomer,
    setIsPickingCustomer,
    choosePaymentType,
    chooseCustomer,
  };
}

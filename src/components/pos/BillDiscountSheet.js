import { useRef } from 'react';

import { ChipRow, FormSheet } from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import useCart from '#hooks/pos/useCart';
import useForm from '#hooks/useForm';
import useToast from '#hooks/useToast';
import { priceBill } from '#rules/bill';
import { withBillDiscount } from '#rules/cart';
import { amountField } from '#rules/fields';
import { discountOn, roundingsOf } from '#rules/haggling';
import { plainAmount } from '#rules/numbers';

import DiscountField from './DiscountField';

/** A discount on the whole bill: typed, or by rounding the total down. */
export default function BillDiscountSheet({ onClose }) {
  const { t, money } = useWording();
  const toast = useToast();
  const { cart, put } = useCart((store) => store);
  const input = useRef(null);
  const bill = priceBill(cart);

  function give(discount) {
    put(withBillDiscount(cart, discount)).catch(toast.failed);
    onClose();
  }

  const form = useForm({
    initialValues: {
      discount: bill.billDiscount ? plainAmount(bill.billDiscount) : '',
      isPercent: false,
    },
    fields: () => ({ discount: amountField({ optional: true }) }),
    onSave: (values) => give(discountOn(bill.subtotal, values)),
  });

  return (
    <FormSheet
      title={t('pos.billDiscount')}
      focusRef={input}
      form={form}
      saveLabel={t('common.done')}
      onClose={onClose}
    >
      <DiscountField
        ref={input}
        form={form}
        hint={t('pos.subtotalIs', { amount: money(bill.subtotal) })}
      />
      <ChipRow
        wrap
        options={roundingsOf(bill).map(({ total, discount }) => ({
          value: discount,
          label: t('pos.roundTo', { total: money(total) }),
        }))}
        onChange={give}
      />
    </FormSheet>
  );
}

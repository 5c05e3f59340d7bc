import { useRef, useState } from 'react';

import { FormSheet, MoneyField, QuantityField } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useForm from '#hooks/useForm';
import { amountField, quantityField } from '#rules/fields';
import { plainAmount } from '#rules/numbers';
import newId from '#services/newId';
import { receiveStock } from '#services/stock';

/** Takes in a delivery, at its cost. */
export default function ReceiveStockSheet({ product, onCostChange, onClose }) {
  const { t } = useWording();
  const { db } = useParts();
  const [id] = useState(newId);
  const input = useRef(null);

  const form = useForm({
    initialValues: { qty: '', unitCost: product.costPrice ? plainAmount(product.costPrice) : '' },
    fields: () => ({
      qty: quantityField(product.unit, { positive: true }),
      unitCost: amountField({ optional: true }),
    }),
    async onSave(delivery) {
      const { costPrice } = await receiveStock(db, { id, productId: product.id, ...delivery });
      if (costPrice !== product.costPrice) onCostChange(costPrice);
      onClose();
    },
  });

  return (
    <FormSheet title={t('products.receive')} focusRef={input} form={form} onClose={onClose}>
      <QuantityField
        ref={input}
        label={t('pos.quantity')}
        unit={product.unit}
        {...form.input('qty')}
      />
      <MoneyField
        label={t('products.costPer', { unit: t(`unit.${product.unit}`) })}
        hint={t('products.costAveraged')}
        {...form.input('unitCost')}
      />
    </FormSheet>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import { ChipRow, FormSheet, QuantityField, Segments, TextField } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useForm from '#hooks/useForm';
import { noteField, quantityField, REQUIRED } from '#rules/fields';
import newId from '#services/newId';
import { adjustStock } from '#services/stock';

const WAYS = ['remove', 'add', 'count'];
const USUAL_REASONS = ['damaged', 'expired', 'ownUse', 'recount'];

/** Corrects a product's stock, with the reason. */
export default function AdjustStockSheet({ product, onClose }) {
  const { t, quantity } = useWording();
  const { db } = useParts();
  const [id] = useState(newId);

  const form = useForm({
    initialValues: { way: 'remove', qty: '', note: '' },
    fields: ({ way }) => ({
      qty: quantityField(product.unit, { positive: way !== 'count' }),
      note: noteField.required(REQUIRED),
    }),
    async onSave(adjustment) {
      await adjustStock(db, { id, productId: product.id, ...adjustment });
      onClose();
    },
  });
  const reasons = USUAL_REASONS.map((reason) => t(`adjustReasons.${reason}`));

  return (
    <FormSheet title={t('products.adjust')} form={form} onClose={onClose}>
      <Segments
        options={WAYS.map((value) => ({ value, label: t(`adjustWays.${value}`) }))}
        {...form.control('way')}
      />
      <QuantityField
        label={t('pos.quantity')}
        hint={t('products.stockNow', { stock: quantity(product.stock, product.unit) })}
        unit={product.unit}
        {...form.input('qty')}
      />
      <View>
        <TextField label={t('products.reason')} {...form.input('note')} />
        <ChipRow
          options={reasons.map((value) => ({ value, label: value }))}
          {...form.control('note')}
        />
      </View>
    </FormSheet>
  );
}

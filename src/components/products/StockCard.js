import { useState } from 'react';

import { ActionButton, Card, FigureRow, Row } from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import useReading from '#hooks/useReading';
import { dayOf } from '#rules/days';
import { getProduct } from '#services/productLookup';
import { listMovements } from '#services/stock';

import AdjustStockSheet from './AdjustStockSheet';
import ReceiveStockSheet from './ReceiveStockSheet';

/** A saved product's stock, its latest changes, and the two ways to change it. */
export default function StockCard({ productId, onCostChange }) {
  const { t, ltr, count, quantity, shortDay } = useWording();
  const product = useReading(getProduct, productId).data;
  const movements = useReading(listMovements, productId).data ?? [];
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  if (!product) return null;

  return (
    <Card>
      <FigureRow
        large
        label={t('products.inStock')}
        figure={quantity(product.stock, product.unit)}
      />
      <Row>
        <ActionButton
          grow
          tone="accent"
          label={t('products.receive')}
          onPress={() => setSheet('receive')}
        />
        <ActionButton
          grow
          tone="text"
          label={t('products.adjust')}
          onPress={() => setSheet('adjust')}
        />
      </Row>
      {movements.map(({ id, reason, note, delta, at }) => (
        <FigureRow
          key={id}
          label={t('common.both', {
            first: shortDay(dayOf(at)),
            second: note || t(`movements.${reason}`),
          })}
          figure={ltr((delta > 0 ? '+' : '') + count(delta))}
          tone={delta > 0 ? 'good' : 'bad'}
        />
      ))}
      {sheet === 'receive' && (
        <ReceiveStockSheet product={product} onCostChange={onCostChange} onClose={close} />
      )}
      {sheet === 'adjust' && <AdjustStockSheet product={product} onClose={close} />}
    </Card>
  );
}

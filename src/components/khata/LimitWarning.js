import { Notice } from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import { isOverLimit } from '#rules/khata';

/** Warns that `balance` would pass the customer's credit limit. It never blocks. */
export default function LimitWarning({ customer, balance }) {
  const { t, money } = useWording();
  if (!isOverLimit(customer, balance)) return null;
  return (
    <Notice tone="warning">
      {t('khata.overLimit', { name: customer.name, limit: money(customer.creditLimit) })}
    </Notice>
  );
}

import { Badge } from '#components/shared/index';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import { khataStatus } from '#rules/khata';

const TONES = { clear: 'good', due: 'warning', late: 'bad' };

/** Due, Late or Clear; Advance where the shop owes the customer. */
export default function StatusBadge({ customer, today }) {
  const { t } = useWording();
  const status = khataStatus(customer, today, useShop().shop.lateDays);
  return (
    <Badge tone={TONES[status]}>
      {t(customer.balance < 0 ? 'khata.advance' : `khataStatuses.${status}`)}
    </Badge>
  );
}

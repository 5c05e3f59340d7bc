import { Card, FigureRow, Notice } from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import useReading from '#hooks/useReading';
import { advanceFrom } from '#rules/khata';
import { previewReturn } from '#rules/takeBacks';
import { getCustomer } from '#services/customers';

/** What taking these quantities back will do to the khata and the till. */
export default function TakeBackOutcome({ bill, quantities }) {
  const { t, money } = useWording();
  const customer = useReading(getCustomer, bill.customerId).data;
  const { creditBack, paidBack } = previewReturn(bill, quantities);
  const advance = customer ? advanceFrom(customer.balance, creditBack) : 0;

  return (
    <>
      <Card>
        {bill.creditAmount > 0 && (
          <FigureRow label={t('bills.offKhata')} figure={money(creditBack)} />
        )}
        <FigureRow large label={t('bills.payBack')} figure={money(paidBack)} />
      </Card>
      {advance > 0 && (
        <Notice tone="warning">
          {t('bills.makesAdvance', { name: customer.name, amount: money(advance) })}
        </Notice>
      )}
    </>
  );
}

import { ActionButton, Masthead, Page, Pending } from '#components/shared/index';
import Receipt from '#components/slips/Receipt';
import { useWording } from '#context/WordingContext';
import useReading from '#hooks/useReading';
import { changeDue } from '#rules/payment';
import { getBill } from '#services/bills';

function describeOutcome({ t, money }, bill) {
  const name = bill.customerName;
  if (bill.creditAmount > 0) {
    return t('receipt.addedToKhata', { name, amount: money(bill.creditAmount) });
  }
  if (bill.duesPaid > 0) return t('receipt.takenOffKhata', { name, amount: money(bill.duesPaid) });
  if (changeDue(bill) > 0) return t('receipt.giveChange', { amount: money(changeDue(bill)) });
  return t('receipt.paidInFull');
}

/** The receipt of the bill that was just made. */
export default function SavedBillScreen({ navigation, route }) {
  const wording = useWording();
  const reading = useReading(getBill, route.params.billId);
  const bill = reading.data;

  return (
    <Page>
      <Masthead
        icon="checkmark-circle"
        title={wording.t('receipt.saved')}
        subtitle={bill && describeOutcome(wording, bill)}
      />
      {bill ? (
        <Receipt bill={bill}>
          <ActionButton
            icon="add"
            label={wording.t('receipt.newBill')}
            onPress={navigation.popToTop}
          />
        </Receipt>
      ) : (
        <Pending reading={reading} />
      )}
    </Page>
  );
}

import {
  AppText,
  Badge,
  BlankSlate,
  CardList,
  ListRow,
  Masthead,
  Page,
  SearchField,
} from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import usePagedReading from '#hooks/usePagedReading';
import useSearchText from '#hooks/useSearchText';
import { billNumber } from '#rules/bill';
import { listBills } from '#services/billLists';

/** Every completed bill, newest first. */
export default function PastBillsScreen({ navigation }) {
  const { t, ltr, money, moment } = useWording();
  const [query, search] = useSearchText();
  const bills = usePagedReading(listBills, { query });

  function renderRow(bill) {
    const number = ltr(billNumber(bill));
    return (
      <ListRow
        tile={{ icon: 'receipt-outline' }}
        title={
          bill.customerName
            ? t('common.both', { first: number, second: bill.customerName })
            : number
        }
        subtitle={moment(bill.completedAt, bill.day)}
        hint={money(bill.total)}
        onPress={() => navigation.navigate('PastBill', { billId: bill.id })}
      >
        <AppText variant="figure">{money(bill.total)}</AppText>
        {bill.isVoid ? (
          <Badge tone="bad">{t('bills.isVoid')}</Badge>
        ) : (
          <Badge tone={bill.paymentType === 'paid' ? 'good' : 'warning'}>
            {t(`paymentTypes.${bill.paymentType}`)}
          </Badge>
        )}
      </ListRow>
    );
  }

  return (
    <Page>
      <Masthead title={t('bills.title')} onBack={navigation.goBack}>
        <SearchField placeholder={t('bills.search')} onChangeText={search} />
      </Masthead>
      <CardList
        reading={bills}
        renderRow={renderRow}
        empty={
          <BlankSlate
            icon="receipt-outline"
            title={t(query ? 'common.noMatch' : 'bills.noneTitle')}
            message={t(query ? 'bills.noMatchMessage' : 'bills.noneMessage')}
          />
        }
      />
    </Page>
  );
}

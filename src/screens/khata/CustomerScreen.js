import { useState } from 'react';

import BalanceCard from '#components/khata/BalanceCard';
import CustomerMenu from '#components/khata/CustomerMenu';
import EntryDetailSheet from '#components/khata/EntryDetailSheet';
import EntryRow from '#components/khata/EntryRow';
import EntrySheet from '#components/khata/EntrySheet';
import HistoryHeader from '#components/khata/HistoryHeader';
import {
  BlankSlate,
  CardList,
  GlassButton,
  Masthead,
  Page,
  Pending,
} from '#components/shared/index';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import usePagedReading from '#hooks/usePagedReading';
import useReading from '#hooks/useReading';
import { phoneText } from '#rules/phone';
import { getCustomer } from '#services/customers';
import { listHistory } from '#services/history';

/** One customer's page of the khata. */
export default function CustomerScreen({ navigation, route }) {
  const { t, ltr } = useWording();
  const { currency } = useShop().shop;
  const { customerId } = route.params;
  const reading = useReading(getCustomer, customerId);
  const history = usePagedReading(listHistory, { customerId });
  const [sheet, setSheet] = useState({});
  const close = () => setSheet({});
  const customer = reading.data;

  if (!customer) {
    return (
      <Page>
        <Masthead title={t('khata.title')} onBack={navigation.goBack} />
        <Pending reading={reading} />
      </Page>
    );
  }

  function openEntry(entry) {
    if (entry.billId) navigation.navigate('PastBill', { billId: entry.billId });
    else setSheet({ entry });
  }

  return (
    <Page>
      <Masthead
        title={customer.name}
        subtitle={customer.phone && ltr(phoneText(customer.phone, currency))}
        onBack={navigation.goBack}
        actions={
          <GlassButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setSheet({ isMenu: true })}
          />
        }
      >
        <BalanceCard customer={customer} onWrite={(reason) => setSheet({ reason })} />
      </Masthead>
      <CardList
        reading={history}
        header={
          <HistoryHeader customer={customer} onPayBack={() => setSheet({ reason: 'payback' })} />
        }
        renderRow={(entry) => <EntryRow entry={entry} onPress={() => openEntry(entry)} />}
        empty={
          <BlankSlate
            icon="book-outline"
            title={t('khata.noHistoryTitle')}
            message={t('khata.noHistoryMessage')}
          />
        }
      />
      {sheet.isMenu && <CustomerMenu customer={customer} onClose={close} />}
      {sheet.reason && <EntrySheet customer={customer} reason={sheet.reason} onClose={close} />}
      {sheet.entry && <EntryDetailSheet entry={sheet.entry} onClose={close} />}
    </Page>
  );
}

import { useState } from 'react';

import ReceivableCard from '#components/khata/ReceivableCard';
import StatusBadge from '#components/khata/StatusBadge';
import {
  AddButton,
  AppText,
  BlankSlate,
  CardList,
  ChipRow,
  ListRow,
  ListTools,
  Masthead,
  Page,
  SearchField,
} from '#components/shared/index';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import usePagedReading from '#hooks/usePagedReading';
import useReading from '#hooks/useReading';
import useSearchText from '#hooks/useSearchText';
import useToday from '#hooks/useToday';
import { describeAge } from '#rules/khataWords';
import { listCustomers, summariseKhata } from '#services/customerLists';

const FILTERS = ['all', 'due', 'late', 'clear'];

/** Who owes the shop, longest unpaid first. */
export default function KhataScreen({ navigation }) {
  const wording = useWording();
  const { t, money } = wording;
  const { lateDays } = useShop().shop;
  const today = useToday();
  const [query, search] = useSearchText();
  const [filter, setFilter] = useState('all');
  const customers = usePagedReading(listCustomers, { query, filter, lateDays });
  const summary = useReading(summariseKhata, { lateDays }).data;
  const add = () => navigation.navigate('CustomerForm', {});

  const renderRow = (customer) => (
    <ListRow
      tile={{ name: customer.name }}
      title={customer.name}
      subtitle={describeAge(wording, customer, today)}
      hint={money(customer.balance)}
      onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
    >
      <AppText variant="figure">{money(Math.abs(customer.balance))}</AppText>
      <StatusBadge customer={customer} today={today} />
    </ListRow>
  );
  const isBlank = summary?.all === 0;

  return (
    <Page>
      <Masthead title={t('khata.title')}>
        <ReceivableCard summary={summary} />
      </Masthead>
      <ListTools>
        <SearchField placeholder={t('khata.search')} onChangeText={search} />
        <ChipRow
          options={FILTERS.map((value) => ({
            value,
            label: t(`khataFilters.${value}`, { total: summary?.[value] ?? '' }),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </ListTools>
      <CardList
        underAddButton
        reading={customers}
        renderRow={renderRow}
        empty={
          <BlankSlate
            icon="book-outline"
            title={t(isBlank ? 'khata.noneTitle' : 'common.noMatch')}
            message={t(isBlank ? 'khata.noneMessage' : 'khata.noMatchMessage')}
            action={isBlank && { label: t('khata.add'), onPress: add }}
          />
        }
      />
      {!isBlank && <AddButton icon="person-add" label={t('khata.add')} onPress={add} />}
    </Page>
  );
}

import { useState } from 'react';

import {
  ActionButton,
  AppText,
  ListRow,
  Pending,
  RowGroup,
  SearchField,
  Sheet,
} from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import useReading from '#hooks/useReading';
import useSearchText from '#hooks/useSearchText';
import { describeBalance } from '#rules/khataWords';
import { listCustomers } from '#services/customerLists';

import QuickCustomerSheet from './QuickCustomerSheet';

const MOST_SHOWN = 20;

/** Finds the customer for a bill, or adds him without leaving the checkout. */
export default function CustomerPicker({ onPick, onClose }) {
  const wording = useWording();
  const { t } = wording;
  const [query, search] = useSearchText();
  const [isAdding, setIsAdding] = useState(false);
  const reading = useReading(listCustomers, { query, limit: MOST_SHOWN });
  const customers = reading.data;

  function startAdding() {
    search.flush();
    setIsAdding(true);
  }

  if (isAdding) return <QuickCustomerSheet query={query} onAdded={onPick} onClose={onClose} />;
  return (
    <Sheet
      title={t('checkout.pickCustomer')}
      onClose={onClose}
      footer={
        <ActionButton
          tone="accent"
          icon="person-add-outline"
          label={t('khata.newCustomer')}
          onPress={startAdding}
        />
      }
    >
      <SearchField placeholder={t('khata.search')} onChangeText={search} />
      {!customers && <Pending reading={reading} />}
      {customers?.length === 0 && <AppText tone="muted">{t('khata.noMatchMessage')}</AppText>}
      {customers?.length > 0 && (
        <RowGroup hint={customers.length === MOST_SHOWN && t('khata.searchForMore')}>
          {customers.map((customer) => (
            <ListRow
              key={customer.id}
              tile={{ name: customer.name }}
              title={customer.name}
              subtitle={describeBalance(wording, customer.balance)}
              onPress={() => onPick(customer)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

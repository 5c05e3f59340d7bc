import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Row } from '#components/shared/index';
import { GAP } from '#constants/sizes';
import { useParts } from '#context/PartsContext';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import useTask from '#hooks/useTask';
import { openWhatsApp } from '#services/sharing';

/** What stands above a customer's history: the reminder, the statement and his note. */
export default function HistoryHeader({ customer, onPayBack }) {
  const { t, money } = useWording();
  const { device } = useParts();
  const { shop } = useShop();
  const navigation = useNavigation();
  const { run } = useTask();
  const { id, name, phone, note, balance } = customer;

  function remind() {
    const message = t('khata.reminder', { name, shop: shop.name, amount: money(balance) });
    run('remind', () => openWhatsApp(device, phone, message));
  }

  return (
    <View style={styles.header}>
      <Row>
        {balance > 0 && (
          <ActionButton
            grow
            tone="good"
            icon="logo-whatsapp"
            label={t('khata.sendReminder')}
            onPress={remind}
          />
        )}
        {balance < 0 && (
          <ActionButton
            grow
            tone="text"
            icon="cash-outline"
            label={t('newEntry.payback')}
            onPress={onPayBack}
          />
        )}
        <ActionButton
          grow
          tone="text"
          icon="document-text-outline"
          label={t('khata.statement')}
          onPress={() => navigation.navigate('Statement', { customerId: id })}
        />
      </Row>
      {note !== '' && <AppText tone="muted">{note}</AppText>}
      <AppText variant="section" role="heading">
        {t('khata.history')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingVertical: GAP.small },
});

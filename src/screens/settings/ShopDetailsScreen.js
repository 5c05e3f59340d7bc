import { useState } from 'react';

import CurrencyRow from '#components/settings/CurrencyRow';
import {
  ActionButton,
  Masthead,
  Page,
  PageBody,
  PageFooter,
  QuestionSheet,
  TextField,
} from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import useForm from '#hooks/useForm';
import useLeaveGuard from '#hooks/useLeaveGuard';
import useQuestion from '#hooks/useQuestion';
import { changedValues, lateDaysField, nameField, noteField, quantityField } from '#rules/fields';
import { plainQuantity } from '#rules/numbers';
import { editShop } from '#services/shop';

const FIELDS = {
  name: nameField,
  receiptFooter: noteField,
  lateDays: lateDaysField,
  // The default serves weighed goods too, so it may have decimals.
  lowStockDefault: quantityField('kg'),
};

/** The settings that all of a shop's phones share. */
export default function ShopDetailsScreen({ navigation }) {
  const { t } = useWording();
  const { db } = useParts();
  const [shop] = useState(useShop().shop);
  const { ask, question } = useQuestion();

  const form = useForm({
    initialValues: {
      ...shop,
      lateDays: String(shop.lateDays),
      lowStockDefault: plainQuantity(shop.lowStockDefault),
    },
    fields: () => FIELDS,
    onSave: (values) => editShop(db, changedValues(shop, values)),
  });
  const leaveUnasked = useLeaveGuard(form, ask);

  async function save() {
    if (await form.save()) leaveUnasked();
  }

  return (
    <Page>
      <Masthead title={t('settings.shopDetails')} onBack={navigation.goBack} />
      <PageBody>
        <TextField label={t('settings.shopName')} autoCapitalize="words" {...form.input('name')} />
        <CurrencyRow hint={t('settings.currencyHint')} {...form.control('currency')} />
        <TextField
          label={t('settings.footer')}
          placeholder={t('receipt.thanks')}
          multiline
          {...form.input('receiptFooter')}
        />
        <TextField
          label={t('settings.lateDays')}
          hint={t('settings.lateDaysHint')}
          inputMode="numeric"
          {...form.input('lateDays')}
        />
        <TextField
          label={t('products.lowAt')}
          hint={t('settings.lowStockHint')}
          inputMode="decimal"
          {...form.input('lowStockDefault')}
        />
      </PageBody>
      <PageFooter failure={form.failureOrFaults}>
        <ActionButton label={t('common.save')} busy={form.isBusy} onPress={save} />
      </PageFooter>
      <QuestionSheet question={question} />
    </Page>
  );
}

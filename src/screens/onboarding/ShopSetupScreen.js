import CurrencyRow from '#components/settings/CurrencyRow';
import {
  ActionButton,
  Masthead,
  Page,
  PageBody,
  PageFooter,
  TextField,
} from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useForm from '#hooks/useForm';
import { nameField } from '#rules/fields';
import { setUpShop } from '#services/shop';

/** The shop's name and currency. Saving them opens the counter. */
export default function ShopSetupScreen({ navigation }) {
  const { t } = useWording();
  const { db } = useParts();
  const form = useForm({
    initialValues: { name: '', currency: 'PKR' },
    fields: () => ({ name: nameField }),
    onSave: (values) => setUpShop(db, values),
  });

  return (
    <Page>
      <Masthead
        title={t('onboarding.title')}
        subtitle={t('onboarding.noAccountNeeded')}
        onBack={navigation.goBack}
      />
      <PageBody>
        <TextField
          label={t('settings.shopName')}
          hint={t('onboarding.nameHint')}
          autoCapitalize="words"
          autoFocus
          onSubmitEditing={form.save}
          {...form.input('name')}
        />
        <CurrencyRow {...form.control('currency')} />
      </PageBody>
      <PageFooter failure={form.failure}>
        <ActionButton label={t('onboarding.start')} busy={form.isBusy} onPress={form.save} />
      </PageFooter>
    </Page>
  );
}

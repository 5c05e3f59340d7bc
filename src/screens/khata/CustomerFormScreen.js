import { useRef } from 'react';

import PhoneField from '#components/khata/PhoneField';
import {
  ActionButton,
  DayField,
  Masthead,
  MoneyField,
  Page,
  PageBody,
  PageFooter,
  QuestionSheet,
  Row,
  Segments,
  TextField,
} from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import useCustomerForm from '#hooks/khata/useCustomerForm';

/** Adds or edits a customer. */
export default function CustomerFormScreen({ navigation, route }) {
  const { t } = useWording();
  const { customer } = route.params;
  const { form, question, saveAndOpen, saveAndClear } = useCustomerForm(customer);
  const nameInput = useRef(null);

  async function addAnother() {
    if (await saveAndClear()) nameInput.current?.focus();
  }

  return (
    <Page>
      <Masthead
        title={t(customer ? 'khata.edit' : 'khata.newCustomer')}
        onBack={navigation.goBack}
      />
      <PageBody>
        <TextField
          ref={nameInput}
          label={t('common.name')}
          autoCapitalize="words"
          autoFocus={!customer}
          {...form.input('name')}
        />
        <PhoneField {...form.input('phone')} />
        {!customer && (
          <MoneyField
            label={t('khata.opening')}
            hint={t('khata.openingHint')}
            {...form.input('amount')}
          />
        )}
        {form.typed.amount !== '' && (
          <>
            <Segments
              options={[
                { value: 1, label: t('khata.owedToShop') },
                { value: -1, label: t('khata.advance') },
              ]}
              {...form.control('direction')}
            />
            <DayField label={t('khata.since')} {...form.control('day')} />
          </>
        )}
        <MoneyField
          label={t('khata.creditLimit')}
          hint={t('khata.creditLimitHint')}
          {...form.input('creditLimit')}
        />
        <TextField label={t('common.note')} multiline {...form.input('note')} />
      </PageBody>
      <PageFooter failure={form.failureOrFaults}>
        <Row>
          {!customer && (
            <ActionButton grow tone="accent" label={t('khata.saveAndAdd')} onPress={addAnother} />
          )}
          <ActionButton grow label={t('common.save')} busy={form.isBusy} onPress={saveAndOpen} />
        </Row>
      </PageFooter>
      <QuestionSheet question={question} />
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Sheet } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useQuestion from '#hooks/useQuestion';
import useTask from '#hooks/useTask';
import { deleteCustomer } from '#services/customers';

/** Edit and Delete. Delete says why it is blocked while the balance is not zero. */
export default function CustomerMenu({ customer, onClose }) {
  const { t } = useWording();
  const { db } = useParts();
  const navigation = useNavigation();
  const { ask, question } = useQuestion();
  const { run } = useTask();

  function edit() {
    onClose();
    navigation.navigate('CustomerForm', { customer });
  }

  async function remove() {
    const isAgreed = await ask({
      title: t('common.deleteTitle', { name: customer.name }),
      message: t('khata.deleteMessage'),
      yes: t('common.delete'),
      tone: 'bad',
    });
    onClose();
    if (!isAgreed) return;
    await deleteCustomer(db, customer.id);
    navigation.goBack();
  }

  const deletion =
    customer.balance === 0
      ? { tone: 'bad', onPress: () => run('remove', remove) }
      : { tone: 'muted', subtitle: t('refusals.balanceNotZero') };

  return (
    <Sheet question={question} title={customer.name} onClose={onClose}>
      <RowGroup>
        <ListRow tile={{ icon: 'create-outline' }} title={t('khata.edit')} onPress={edit} />
        <ListRow tile={{ icon: 'trash-outline' }} title={t('khata.delete')} {...deletion} />
      </RowGroup>
    </Sheet>
  );
}

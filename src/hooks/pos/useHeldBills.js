import { useNavigation } from '@react-navigation/native';

import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useQuestion from '#hooks/useQuestion';
import useReading from '#hooks/useReading';
import useTask from '#hooks/useTask';
import { deleteHeldBill, listHeldBills } from '#services/carts';

export default function useHeldBills() {
  const { db, cart: store } = useParts();
  const { t } = useWording();
  const navigation = useNavigation();
  const { ask, question } = useQuestion();
  const { run } = useTask();

  async function resume(id) {
    const counter = store.getState();
    if (counter.cart.lines.length > 0) {
      const isAgreed = await ask({
        title: t('pos.parkTitle'),
        message: t('pos.parkMessage'),
        yes: t('pos.parkAndResume'),
      });
      if (!isAgreed) return;
      await counter.hold('');
    }
    await counter.resume(id);
    navigation.goBack();
  }

  async function remove(id) {
    const isAgreed = await ask({
      title: t('pos.deleteHeldTitle'),
      message: t('pos.neverSold'),
      yes: t('common.delete'),
      tone: 'bad',
    });
    if (isAgreed) await deleteHeldBill(db, id);
  }

  return {
    bills: useReading(listHeldBills),
    question,
    resume: (id) => run('resume', () => resume(id)),
    remove: (id) => run('remove', () => remove(id)),
  };
}

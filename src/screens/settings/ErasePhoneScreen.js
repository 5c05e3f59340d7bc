import ErasePage from '#components/settings/ErasePage';
import ShopCounts from '#components/settings/ShopCounts';
import { Notice } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useReading from '#hooks/useReading';
import { erasePhone } from '#services/erase';
import { countShop } from '#services/shop';
import { getAccount } from '#services/sync/account';

/** Wipes this phone and returns to first launch. The cloud is not touched. */
export default function ErasePhoneScreen() {
  const { t } = useWording();
  const { db, device, cart, sync } = useParts();
  const counts = useReading(countShop).data;
  const account = useReading(getAccount).data;

  async function erase() {
    await sync.signOut();
    await erasePhone(db, device);
    await cart.getState().clear();
  }

  return (
    <ErasePage title={t('erase.phone')} warning={t('erase.phoneWarning')} onErase={erase}>
      {account?.waiting > 0 && (
        <Notice tone="warning">{t('erase.unsent', { count: account.waiting })}</Notice>
      )}
      {account?.email && <Notice>{t('erase.cloudStays')}</Notice>}
      {counts && <ShopCounts label={t('erase.whatGoes')} counts={counts} />}
    </ErasePage>
  );
}

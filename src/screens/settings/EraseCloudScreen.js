import ErasePage from '#components/settings/ErasePage';
import { Notice } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useToast from '#hooks/useToast';

/** Deletes the account and all that the server holds. The phones keep their data. */
export default function EraseCloudScreen({ navigation }) {
  const { t } = useWording();
  const { sync } = useParts();
  const toast = useToast();

  async function erase() {
    await sync.deleteCloud();
    toast.done(t('erase.cloudDone'));
    navigation.goBack();
  }

  return (
    <ErasePage title={t('erase.cloud')} warning={t('erase.cloudWarning')} onErase={erase}>
      <Notice>{t('erase.phonesKeep')}</Notice>
    </ErasePage>
  );
}

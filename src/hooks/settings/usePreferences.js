import { useParts } from '#context/PartsContext';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import useQuestion from '#hooks/useQuestion';
import useTask from '#hooks/useTask';
import { changePhoneState } from '#services/phoneState';

/** This phone's settings. Each takes effect as it is chosen. */
export default function usePreferences() {
  const { db, device } = useParts();
  const { preferences } = useShop();
  const { t, language } = useWording();
  const { ask, question } = useQuestion();
  const { run } = useTask();

  async function setLateSummary(isWanted) {
    if (!isWanted || (await device.notifier.askToAllow(t('settings.lateSummary')))) {
      await changePhoneState(db, { wantsLateSummary: isWanted });
      return;
    }
    const wantsSettings = await ask({
      title: t('settings.notificationsOffTitle'),
      message: t('settings.notificationsOffMessage'),
      yes: t('camera.openSettings'),
    });
    if (wantsSettings) await device.links.openSettings();
  }

  return {
    question,
    control: (name) => ({
      value: { ...preferences, language }[name],
      onChange: (value) => run(name, () => changePhoneState(db, { [name]: value })),
    }),
    lateSummary: {
      value: preferences.wantsLateSummary,
      onChange: (isWanted) => run('lateSummary', () => setLateSummary(isWanted)),
    },
  };
}

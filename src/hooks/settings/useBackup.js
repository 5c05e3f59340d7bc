import { useState } from 'react';

import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useExplain from '#hooks/useExplain';
import useQuestion from '#hooks/useQuestion';
import useTask from '#hooks/useTask';
import useToast from '#hooks/useToast';
import { checkBackup, restoreBackup } from '#services/backup/restoreBackup';
import { shareBackup } from '#services/backup/writeBackup';

/** Saves a backup or restores one. Hand the result to BackupSheets. */
export default function useBackup() {
  const { db, device } = useParts();
  const { t, moment } = useWording();
  const explain = useExplain();
  const toast = useToast();
  const { ask, question } = useQuestion();
  const { run } = useTask();
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  function showProgress(title) {
    setProgress({ title, done: 0 });
    return (done) => setProgress({ title, done });
  }

  const save = () => shareBackup(db, device, showProgress(t('backup.saving')));

  async function restore() {
    const file = await device.files.pick();
    if (!file) return;
    const { shopName, createdAt } = await checkBackup(db, file);
    const isAgreed = await ask({
      title: t('backup.restoreTitle', { shop: shopName }),
      message: t('backup.restoreMessage', { moment: moment(createdAt) }),
      yes: t('backup.restoreNow'),
    });
    if (!isAgreed) return;

    const restored = await restoreBackup(
      db,
      device.photoFiles,
      file,
      showProgress(t('backup.restoring')),
    );
    toast.done(t(restored > 0 ? 'backup.restored' : 'backup.nothingMissing'));
  }

  const withSheets = (work, failureTitle) => () =>
    run(failureTitle, () =>
      work()
        .catch((error) => setFailure({ title: failureTitle, message: explain(error) }))
        .finally(() => setProgress(null)),
    );

  return {
    save: withSheets(save, t('backup.notSaved')),
    restore: withSheets(restore, t('backup.notRestored')),
    question,
    progress,
    failure,
    dismissFailure: () => setFailure(null),
  };
}

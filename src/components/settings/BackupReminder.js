import { RowGroup } from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import useReading from '#hooks/useReading';
import getBackupAge from '#services/backup/backupAge';

import BackupRow from './BackupRow';

/** A quiet word to a guest who has gone a week without a backup. It stays away from the counter. */
export default function BackupReminder() {
  const { t } = useWording();
  if (!useReading(getBackupAge).data?.isOverdue) return null;
  return (
    <RowGroup label={t('backup.reminder')}>
      <BackupRow />
    </RowGroup>
  );
}

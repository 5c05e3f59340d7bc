import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useBackup from '#hooks/settings/useBackup';
import useReading from '#hooks/useReading';
import useTask from '#hooks/useTask';
import { shareCatalog, shareCustomers } from '#services/csvExports';
import { getAccount } from '#services/sync/account';

import BackupRow from './BackupRow';
import BackupSheets from './BackupSheets';

/** The Data group of the settings. */
export default function DataRows() {
  const { t } = useWording();
  const { db, device } = useParts();
  const navigation = useNavigation();
  const backup = useBackup();
  const { run } = useTask();
  const isSignedIn = Boolean(useReading(getAccount).data?.email);
  const exporting = (share) => () => run('export', () => share(db, device.files));

  return (
    <>
      <RowGroup label={t('settings.data')}>
        <BackupRow />
        <ListRow
          tile={{ icon: 'folder-open-outline' }}
          title={t('backup.restore')}
          onPress={backup.restore}
        />
        <ListRow
          tile={{ icon: 'cube-outline' }}
          title={t('settings.exportProducts')}
          subtitle={t('settings.forExcel')}
          onPress={exporting(shareCatalog)}
        />
        <ListRow
          tile={{ icon: 'people-outline' }}
          title={t('settings.exportCustomers')}
          subtitle={t('settings.forExcel')}
          onPress={exporting(shareCustomers)}
        />
        <ListRow
          tone="bad"
          tile={{ icon: 'trash-outline' }}
          title={t('erase.phone')}
          onPress={() => navigation.navigate('ErasePhone')}
        />
        {isSignedIn && (
          <ListRow
            tone="bad"
            tile={{ icon: 'cloud-offline-outline' }}
            title={t('erase.cloud')}
            onPress={() => navigation.navigate('EraseCloud')}
          />
        )}
      </RowGroup>
      <BackupSheets backup={backup} />
    </>
  );
}

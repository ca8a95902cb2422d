import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectStorageStatus } from '../store/selectors';
import { dismissCorruptDataNotice, retryStorage } from '../store/storageActions';
import { useAppStore, useSelector } from '../store/StoreContext';
import { Banner } from './Banner';
import { useExport } from './useExport';

// One failure already shows a toast, and the next attempt usually succeeds.
const MIN_FAILED_WRITE_COUNT = 2;

/** Shows a banner for each problem with the stored data, and nothing when there is none. */
export function StorageBanner() {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { corruptKeys, unreadableKeys, failedWriteCount } = useSelector(selectStorageStatus);
  const { busyFormat, startExport } = useExport();

  return (
    <>
      {failedWriteCount >= MIN_FAILED_WRITE_COUNT && (
        <Banner
          type="error"
          title={t('storage.failingWrites.title')}
          message={t('storage.failingWrites.message')}
          actions={[
            {
              label: t('storage.failingWrites.export'),
              isBusy: busyFormat !== null,
              onPress: () => startExport('json'),
            },
          ]}
        />
      )}
      {unreadableKeys.length > 0 && (
        <Banner
          type="warning"
          title={t('storage.unreadable.title')}
          actions={[{ label: t('common.action.retry'), onPress: () => retryStorage(store) }]}
        />
      )}
      {corruptKeys.length > 0 && (
        <Banner
          type="error"
          title={t('storage.corrupt.title')}
          actions={[
            { label: t('storage.corrupt.restore'), onPress: () => navigation.navigate('Import') },
          ]}
          onDismiss={() => dismissCorruptDataNotice(store)}
        />
      )}
    </>
  );
}

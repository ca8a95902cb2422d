import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../i18n/useFormat';
import { selectStorageStatus } from '../store/selectors';
import { dismissCorruptDataNotice } from '../store/storageActions';
import { useAppStore, useSelector } from '../store/StoreContext';
import { Banner } from './Banner';
import { describeStorageKeys } from './describeStorageKeys';
import { useExport } from './useExport';
import { useStorageRetry } from './useStorageRetry';

// One failure already shows a toast, and the next attempt usually succeeds.
const MIN_FAILED_WRITE_COUNT = 2;

/** Shows a banner for each problem with the stored data, and nothing when there is none. */
export function StorageBanner() {
  const { corruptKeys, unreadableKeys, failedWriteCount } = useSelector(selectStorageStatus);
  // Corrupt settings lead to CorruptSettingsScreen, and onboarding has replaced them since.
  const corruptRecordKeys = corruptKeys.filter((key) => key !== 'settings');

  return (
    <>
      {failedWriteCount >= MIN_FAILED_WRITE_COUNT && <FailingWritesBanner />}
      {unreadableKeys.length > 0 && <UnreadableDataBanner keys={unreadableKeys} />}
      {corruptRecordKeys.length > 0 && <CorruptDataBanner keys={corruptRecordKeys} />}
    </>
  );
}

function FailingWritesBanner() {
  const { t } = useTranslation();
  const { busyFormat, startExport } = useExport();
  const exportAction = {
    label: t('storage.failingWrites.export'),
    icon: 'share-outline',
    isBusy: busyFormat !== null,
    onPress: () => startExport('json'),
  };

  return (
    <Banner
      type="error"
      title={t('storage.failingWrites.title')}
      message={t('storage.failingWrites.message')}
      actions={[exportAction]}
    />
  );
}

function UnreadableDataBanner({ keys }) {
  const { t } = useTranslation();
  const subjects = describeStorageKeys(keys, { t, format: useFormat() });
  const { isRetrying, startRetry } = useStorageRetry();

  return (
    <Banner
      type="warning"
      title={t('storage.unreadable.title')}
      message={t('storage.unreadable.message', { subjects })}
      actions={[
        {
          label: t('common.action.retry'),
          icon: 'refresh',
          isBusy: isRetrying,
          onPress: startRetry,
        },
      ]}
    />
  );
}

function CorruptDataBanner({ keys }) {
  const { t } = useTranslation();
  const subjects = describeStorageKeys(keys, { t, format: useFormat() });
  const store = useAppStore();
  const navigation = useNavigation();
  const restoreAction = {
    label: t('storage.corrupt.restore'),
    icon: 'download-outline',
    onPress: () => navigation.navigate('Import'),
  };

  return (
    <Banner
      type="error"
      title={t('storage.corrupt.title')}
      message={t('storage.corrupt.message', { subjects })}
      actions={[restoreAction]}
      onDismiss={() => dismissCorruptDataNotice(store)}
    />
  );
}

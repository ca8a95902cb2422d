import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useStorageRetry } from '../../components/useStorageRetry';

/** Comes before onboarding when a read failed, so that the app does not look newly installed. */
export function UnreadableDataScreen({ onContinue }) {
  const { t } = useTranslation();
  const { isRetrying, startRetry } = useStorageRetry();

  const footer = (
    <>
      <Button
        icon="refresh"
        label={t('common.action.retry')}
        isBusy={isRetrying}
        onPress={startRetry}
      />
      <Button variant="link" label={t('storage.unreadableLaunch.continue')} onPress={onContinue} />
    </>
  );

  return (
    <Screen hasBottomInset footer={footer}>
      <EmptyState
        illustration="error"
        title={t('storage.unreadableLaunch.title')}
        message={t('storage.unreadableLaunch.message')}
      />
    </Screen>
  );
}

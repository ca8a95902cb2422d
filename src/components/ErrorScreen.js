import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function ErrorScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen
      hasBottomInset
      footer={<Button label={t('common.action.retry')} icon="refresh" onPress={onRetry} />}
    >
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}

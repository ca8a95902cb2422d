import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSelector } from '../../store/StoreContext';

/** Explains why onboarding is shown again. */
export function CorruptSettingsScreen({ onContinue }) {
  const { t } = useTranslation();
  const hasOtherDamage = useSelector((state) => state.storageStatus.corruptKeys.length > 1);
  const messageName = hasOtherDamage ? 'messageWithOtherDamage' : 'message';

  return (
    <Screen
      hasBottomInset
      footer={<Button label={t('common.action.continue')} onPress={onContinue} />}
    >
      <EmptyState
        illustration="error"
        title={t('storage.corruptSettings.title')}
        message={t(`storage.corruptSettings.${messageName}`)}
      />
    </Screen>
  );
}

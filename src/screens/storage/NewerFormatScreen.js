import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces the app when a newer version wrote the data, because nothing could be saved. */
export function NewerFormatScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      hasBottomInset
      footer={<Banner type="warning" message={t('storage.newerFormat.warning')} />}
    >
      <EmptyState
        illustration="import"
        title={t('storage.newerFormat.title')}
        message={t('storage.newerFormat.message')}
      />
    </Screen>
  );
}

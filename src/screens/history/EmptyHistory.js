import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';

export function EmptyHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<TitleHeader overline={t('common.appName')} title={t('common.tab.history')} />}>
      <EmptyState
        illustration="history"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      >
        <Button
          label={t('history.empty.import')}
          icon="download-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </Screen>
  );
}

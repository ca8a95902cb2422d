import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';

export function RoutineScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<TitleHeader overline={t('common.appName')} title={t('common.tab.routine')} />}
    />
  );
}

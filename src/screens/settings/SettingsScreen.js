import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StorageBanner } from '../../components/StorageBanner';
import { TitleHeader } from '../../components/TitleHeader';
import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { PreferencesCard } from './PreferencesCard';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      header={<TitleHeader overline={t('common.appName')} title={t('common.tab.settings')} />}
    >
      <StorageBanner />
      <PreferencesCard />
      <RemindersSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}

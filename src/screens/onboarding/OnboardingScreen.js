import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UNITS } from '../../constants/exercise';
import { LANGUAGES } from '../../constants/records';
import { updateSettings } from '../../store/settingsActions';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { DisclaimerCard } from './DisclaimerCard';
import { OnboardingHero } from './OnboardingHero';
import { PrivacyNote } from './PrivacyNote';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const settings = useSelector((state) => state.settings);

  return (
    <Screen hasBottomInset>
      <OnboardingHero />
      <Section title={t('onboarding.language')}>
        <SegmentedControl
          label={t('onboarding.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`common.language.${value}`) }))}
          value={settings.language}
          onChange={(language) => updateSettings(store, { language })}
        />
      </Section>
      <Section title={t('onboarding.defaultUnit')}>
        <SegmentedControl
          label={t('onboarding.defaultUnit')}
          options={UNITS.map((value) => ({ value, label: t(`common.unit.${value}`) }))}
          value={settings.defaultUnit}
          onChange={(defaultUnit) => updateSettings(store, { defaultUnit })}
        />
      </Section>
      <DisclaimerCard />
      {/* Not in a pinned footer, which would cover the disclaimer at a large text size. */}
      <Button
        label={t('onboarding.accept')}
        onPress={() => updateSettings(store, { disclaimerAccepted: true })}
      />
      <PrivacyNote />
    </Screen>
  );
}

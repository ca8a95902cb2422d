import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { UNITS } from '../../constants/exercise';
import { LANGUAGES, THEMES } from '../../constants/records';
import { PreferenceRow } from './PreferenceRow';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  dark: 'moon-outline',
  light: 'sunny-outline',
};

export function PreferencesCard() {
  const { t } = useTranslation();

  return (
    <Card isList>
      <PreferenceRow
        name="language"
        icon="language-outline"
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.language.${value}`) }))}
      />
      <PreferenceRow
        name="defaultUnit"
        icon="barbell-outline"
        title={t('settings.defaultUnit')}
        hint={t('settings.defaultUnitHint')}
        options={UNITS.map((value) => ({
          value,
          label: t(`common.unitName.${value}`),
          shortLabel: t(`common.unit.${value}`),
        }))}
      />
      <PreferenceRow
        name="theme"
        icon="contrast-outline"
        title={t('settings.appearance')}
        options={THEMES.map((value) => ({
          value,
          label: t(`common.theme.${value}`),
          icon: THEME_ICONS[value],
        }))}
      />
    </Card>
  );
}

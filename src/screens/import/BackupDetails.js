import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../i18n/useFormat';

const COUNT_ICONS = {
  sessionCount: 'stats-chart-outline',
  exerciseCount: 'barbell-outline',
  dayCount: 'calendar-outline',
  checkInCount: 'sunny-outline',
};

export function BackupDetails({ plan }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { contents, isSettingsRestored, repairedSessionCount } = plan.preview;

  function describeStoredCount(name) {
    const count = contents[name] - plan.added[name];
    return count > 0 && t('import.backup.alreadyHere', { number: formatNumber(count) });
  }

  return (
    <Section title={t('import.backup.contents')}>
      <Card isList>
        {Object.entries(COUNT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`import.backup.${name}`)}
            subtitle={describeStoredCount(name)}
            value={formatNumber(contents[name])}
          />
        ))}
        {repairedSessionCount > 0 && (
          <ListRow
            icon="build-outline"
            title={t('import.backup.repaired')}
            value={formatNumber(repairedSessionCount)}
          />
        )}
        <ListRow
          icon="settings-outline"
          title={t('import.backup.settings')}
          subtitle={
            isSettingsRestored
              ? t('import.backup.settingsRestored')
              : t('import.backup.settingsKept')
          }
        />
      </Card>
    </Section>
  );
}

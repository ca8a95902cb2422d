import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { selectSettings } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { getCatalogEntry } from '../../training/exerciseOptions';
import { summarizeNames } from './summarizeNames';

export function StarterCard({ starterRoutine, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { language } = useSelector(selectSettings);
  const name = t(`routine.starters.${starterRoutine.key}.name`);
  const frequency = t(`routine.starters.${starterRoutine.key}.frequency`);
  const listNames = (day) =>
    day.items.map(({ catalogKey }) => getCatalogEntry(catalogKey).names[language]);

  return (
    <Card label={`${name}, ${frequency}`} onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="cardTitle">{name}</AppText>
          <Pill label={frequency} icon="calendar-outline" tone="action" />
        </View>
        <Icon name="add-circle" color="actionText" size={30} />
      </View>
      <Divider />
      <View style={styles.days}>
        {starterRoutine.days.map((day) => (
          <View key={day.key}>
            <AppText variant="bodyStrong">{t(`routine.starterDays.${day.key}`)}</AppText>
            <AppText variant="detail" color="textSubtle">
              {summarizeNames(t, listNames(day))}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titles: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
    days: { gap: spacing.sm },
  };
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { selectSettings } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { getCatalogEntry } from '../../training/exerciseOptions';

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
          <AppText variant="heading">{name}</AppText>
          <Pill label={frequency} tone="action" />
        </View>
        <Icon name="chevron-forward" color="textSubtle" size={18} />
      </View>
      <View style={styles.days}>
        {starterRoutine.days.map((day) => (
          <AppText key={day.key} variant="detail" color="textSubtle" numberOfLines={2}>
            <AppText variant="detailStrong">{`${t(`routine.starterDays.${day.key}`)}: `}</AppText>
            {listNames(day).join(', ')}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titles: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    days: { gap: spacing.xs },
  };
}

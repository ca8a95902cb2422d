import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectExercisesById } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { joinLabels } from '../../utils/text';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Pill } from '../Pill';

const LISTED_NAME_COUNT = 2;

/** "Squat, Romanian Deadlift and 3 more" */
function summarizeNames(t, names) {
  const listedNames = names.slice(0, LISTED_NAME_COUNT).join(', ');
  const count = names.length - LISTED_NAME_COUNT;
  return count > 0 ? t('routine.day.namesAndMore', { names: listedNames, count }) : listedNames;
}

export function DayHeader({ day, isNext, isExpanded, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const exercisesById = useSelector(selectExercisesById);
  const names = day.items.map((item) => exercisesById.get(item.exerciseId).name);
  const isEmpty = names.length === 0;
  const summary = isEmpty ? t('routine.day.empty') : summarizeNames(t, names);
  const upNextText = t('routine.day.upNext');

  return (
    <AppPressable
      label={joinLabels([day.name, isNext && upNextText, summary])}
      aria-expanded={isExpanded}
      style={styles.header}
      onPress={onPress}
    >
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.name}>
            {day.name}
          </AppText>
          {isNext && <Pill label={upNextText} tone="action" />}
        </View>
        {(!isExpanded || isEmpty) && (
          <AppText variant="detail" color="textSubtle" numberOfLines={2}>
            {summary}
          </AppText>
        )}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSubtle" />
    </AppPressable>
  );
}

function createStyles({ spacing }) {
  return {
    header: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      paddingLeft: spacing.lg,
    },
    titles: { flex: 1 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: 2,
    },
    name: { maxWidth: '100%' },
  };
}

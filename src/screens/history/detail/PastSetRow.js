import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useFormat } from '../../../i18n/useFormat';
import { useStyles } from '../../../theme/ThemeContext';
import { getSetNumber } from '../../../training/session/progress';

/** One of `sets`. A warm-up or a drop set has a letter in place of its number. */
export function PastSetRow({ set, sets, exercise, onPress }) {
  const { t } = useTranslation();
  const { formatSet } = useFormat();
  const styles = useStyles(createStyles);
  const number = getSetNumber(sets, set);
  const isWorking = set.kind === 'working';
  const setText = formatSet(set, exercise);
  const name = t(`history.set.name.${set.kind}`, { number });

  return (
    <AppPressable
      label={t('history.set.edit', { exercise: exercise.name, name, set: setText })}
      style={styles.row}
      onPress={onPress}
    >
      <AppText variant="detailStrong" color="textSubtle" align="center" style={styles.number}>
        {isWorking ? number : t(`history.set.letter.${set.kind}`)}
      </AppText>
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isWorking ? 'text' : 'textSubtle'} style={styles.values}>
          {setText}
        </AppText>
        {(!isWorking || set.isExtra) && (
          <AppText variant="caption" color="textSubtle">
            {isWorking ? t('history.set.extra') : t(`history.set.kind.${set.kind}`)}
          </AppText>
        )}
      </View>
      <Icon name="pencil" color="textSubtle" size={15} />
    </AppPressable>
  );
}

function createStyles({ colors, radius, spacing, splitRow }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderRadius: radius.row,
      backgroundColor: colors.surfaceRaised,
    },
    number: { minWidth: 18 },
    texts: { ...splitRow, flex: 1 },
    values: { flexShrink: 1 },
  };
}

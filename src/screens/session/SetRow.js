import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';

/** One line of a card. A press confirms it, or opens it for correction once `isConfirmed`. */
export function SetRow({ set, exercise, name, mark, lastText, isConfirmed, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const setText = useFormat().formatSet(set, exercise);

  return (
    <AppPressable
      label={t(isConfirmed ? 'session.set.editRow' : 'session.set.confirmRow', {
        name,
        set: setText,
      })}
      isDisabled={set.weight === null}
      style={[styles.row, isConfirmed && styles.confirmedRow]}
      onPress={onPress}
    >
      <AppText variant="detailStrong" color="textSubtle" isTabular style={styles.mark}>
        {mark}
      </AppText>
      <View style={styles.texts}>
        <AppText variant="rowTitle" isTabular>
          {setText}
        </AppText>
        {Boolean(lastText) && (
          <AppText variant="detail" color="textSubtle" isTabular>
            {lastText}
          </AppText>
        )}
      </View>
      {isConfirmed ? <CheckMark /> : <Icon name="ellipse-outline" color="textSubtle" size={26} />}
    </AppPressable>
  );
}

function CheckMark() {
  const scale = useAnimatedNumber(1, { initialValue: 1.6, durationMs: 260 });
  const settleMotion = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={settleMotion}>
      <Icon name="checkmark-circle" color="greenFill" size={26} />
    </Animated.View>
  );
}

function createStyles({ colors, radius, spacing, splitRow }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 48,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radius.row,
      backgroundColor: colors.surfaceRaised,
    },
    confirmedRow: { backgroundColor: colors.greenTint },
    mark: { minWidth: 16 },
    texts: { ...splitRow, flex: 1 },
  };
}

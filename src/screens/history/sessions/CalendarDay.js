import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useFormat } from '../../../i18n/useFormat';
import { useStyles, useTheme } from '../../../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/typography';
import { joinLabels } from '../../../utils/text';
import { describeLight } from '../sessionText';
import { useSessionLight } from '../useSessionLight';

const CIRCLE_SIZE = 36;

function DayNumber({ date, ...textProps }) {
  return (
    <AppText maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} {...textProps}>
      {Number(date.slice(8))}
    </AppText>
  );
}

export function RestDay({ date, isToday }) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.circle, isToday && styles.today]}>
      <DayNumber date={date} color={isToday ? 'actionText' : 'textSubtle'} />
    </View>
  );
}

/** A day with `sessions`, in the colour of the latest one that has a check-in. */
export function TrainingDay({ sessions, isToday, onPress }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const session = sessions.find(({ checkInId }) => checkInId !== null) ?? sessions[0];
  const light = useSessionLight(session);
  const count = sessions.length;
  const fill = light ? { backgroundColor: tones[light].tint } : styles.withoutLight;
  const label = joinLabels([
    formatLongDate(session.date),
    describeLight(session, light, t),
    count > 1 && t('common.count.sessions', { count }),
  ]);

  return (
    <AppPressable label={label} style={styles.target} onPress={onPress}>
      <View style={[styles.circle, fill, isToday && styles.today]}>
        <DayNumber date={session.date} variant="bodyStrong" color={light ?? 'text'} />
      </View>
      {count > 1 && (
        <View style={styles.badge}>
          <AppText variant="caption" color="onAction" maxFontSizeMultiplier={1}>
            {count}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

function createStyles({ colors, minTargetSize, radius }) {
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return {
    target: { ...centered, width: minTargetSize, height: minTargetSize },
    circle: { ...centered, width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: CIRCLE_SIZE / 2 },
    withoutLight: {
      borderWidth: 1.5,
      borderColor: colors.outlineStrong,
      backgroundColor: colors.surfaceRaised,
    },
    today: { borderWidth: 2, borderColor: colors.actionText },
    badge: {
      ...centered,
      position: 'absolute',
      top: 0,
      right: 0,
      minWidth: 16,
      borderRadius: radius.pill,
      backgroundColor: colors.action,
    },
  };
}

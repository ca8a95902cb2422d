import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';

export function RestStatus({ remainingSeconds, progress, isOver, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isNarrowForText } = useCompactLayout();
  const time = useFormat().formatTimer(remainingSeconds);
  const status = isOver ? t('session.rest.over') : `${t('session.rest.title')} ${time}`;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

  return (
    <AppPressable
      label={t('session.rest.open', { status })}
      style={styles.status}
      onPress={onPress}
    >
      {!isNarrowForText && (
        <View aria-hidden>
          <ProgressRing
            label={status}
            progress={isOver ? 1 : progress}
            initialProgress={progress}
            tone={isOver ? 'green' : 'action'}
            size={46}
            strokeWidth={4}
          >
            <Icon
              name={isOver ? 'barbell' : 'timer-outline'}
              color={isOver ? 'green' : 'actionText'}
              size={20}
            />
          </ProgressRing>
        </View>
      )}
      <View style={styles.texts}>
        {isOver ? (
          <AppText variant="rowTitle" color="green" {...textProps} numberOfLines={2}>
            {status}
          </AppText>
        ) : (
          <>
            <AppText variant="overline" color="actionText" {...textProps}>
              {t('session.rest.title')}
            </AppText>
            <AppText variant="number" isTabular {...textProps} style={styles.time}>
              {time}
            </AppText>
          </>
        )}
      </View>
    </AppPressable>
  );
}

function createStyles({ spacing }) {
  return {
    status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 50 },
    texts: { flex: 1, paddingLeft: 2 },
    time: { marginTop: -2 },
  };
}

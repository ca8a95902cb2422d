import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LightDot } from '../../../components/LightDot';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../i18n/useFormat';
import { useStyles } from '../../../theme/ThemeContext';
import { isFinished } from '../../../training/history';
import { hasTakenJump } from '../../../training/jump';
import { getLoggedSetCount } from '../../../training/session/progress';
import { getSessionDuration } from '../../../training/sessionTimes';
import { joinDetails, joinLabels } from '../../../utils/text';
import { describeLight, getSessionTitle } from '../sessionText';
import { useSessionLight } from '../useSessionLight';

export const SessionRow = memo(function SessionRow({ session, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const light = useSessionLight(session);

  const title = getSessionTitle(session, t);
  const details = [format.formatMediumDate(session.date), describeLight(session, light, t)];
  const duration = getSessionDuration(session);
  const sizeText =
    duration === null
      ? t('common.count.sets', { count: getLoggedSetCount(session) })
      : format.formatDuration(duration);
  const unfinishedText = !isFinished(session) && t('history.session.unfinished');
  const jumpCount = isFinished(session) ? session.exercises.filter(hasTakenJump).length : 0;
  const jumpText = jumpCount > 0 && t('history.session.jumps', { count: jumpCount });

  return (
    <AppPressable
      label={joinLabels([title, ...details, unfinishedText, sizeText, jumpText])}
      style={styles.row}
      onPress={() => onOpen(session.id)}
    >
      <LightDot light={light} hasLabel={false} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {jumpCount > 0 && <Pill tone="green" icon="arrow-up" label={String(jumpCount)} />}
          {Boolean(unfinishedText) && <Pill label={unfinishedText} />}
        </View>
        <AppText variant="detail" color="textSubtle">
          {joinDetails(details)}
        </AppText>
      </View>
      <AppText variant="bodyStrong" align="right" style={styles.size}>
        {sizeText}
      </AppText>
      <Icon name="chevron-forward" color="textSubtle" size={18} style={styles.chevron} />
    </AppPressable>
  );
});

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
    texts: { flex: 1, gap: 1 },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    size: { maxWidth: '30%' },
    chevron: { marginHorizontal: -spacing.xs },
  };
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { describeReason, describeZones } from '../../i18n/describeReason';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme/ThemeContext';

const REASON_APPEARANCE = {
  jumpAccepted: { icon: 'arrow-up-circle', color: 'green' },
  trainLight: { icon: 'bandage', color: 'yellow' },
};
const DEFAULT_REASON_APPEARANCE = { icon: 'information-circle-outline', color: 'actionText' };

/** The lines under a card's title: the reason, the caution for dull pain and the lasting note. */
export function CardNotes({
  sessionExercise,
  exercise,
  plan,
  isReasonVisible,
  onOpenReason,
  onOpenNote,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { reason } = sessionExercise;
  const reasonText = describeReason(reason, exercise, { t, format });

  return (
    <>
      {isReasonVisible && (
        <NoteLine
          {...(REASON_APPEARANCE[reason.code] ?? DEFAULT_REASON_APPEARANCE)}
          text={reasonText}
          label={t('session.explainReason', { reason: reasonText })}
          onPress={onOpenReason}
        />
      )}
      {plan.cautionZones.length > 0 && (
        <NoteLine
          icon="warning"
          color="yellow"
          text={t('session.caution', { zones: describeZones(plan.cautionZones, t) })}
        />
      )}
      {exercise.note !== '' && (
        <NoteLine
          icon="document-text-outline"
          color="textSubtle"
          text={exercise.note}
          label={t('session.note.edit', { note: exercise.note })}
          onPress={onOpenNote}
        />
      )}
    </>
  );
}

function NoteLine({ icon, color, text, ...pressableProps }) {
  const styles = useStyles(createStyles);
  const Container = pressableProps.onPress ? AppPressable : View;

  return (
    <Container style={styles.line} {...pressableProps}>
      <Icon name={icon} color={color} size={18} />
      <AppText variant="detailStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </Container>
  );
}

function createStyles({ minTargetSize, spacing }) {
  return {
    // The target reaches into the card's gaps, so that stacked lines read as one block.
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: minTargetSize,
      marginVertical: -spacing.sm,
      paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
  };
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { describeJumpOffer } from '../../i18n/describeReason';
import { useFormat } from '../../i18n/useFormat';
import { answerJump } from '../../store/sessionExerciseActions';
import { useAppStore } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';

export function JumpBanner({ sessionExercise, exercise }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const format = useFormat();
  const { repMin, repMax, weight, unit, hasMixedWeights } = sessionExercise.reason.params;
  const isUnloaded = weight === 0;
  const messageName = isUnloaded || hasMixedWeights ? 'messageWithoutWeight' : 'message';

  function handleAnswer(isAccepted) {
    answerJump(store, sessionExercise.id, isAccepted);
    if (isAccepted) store.services.haptics.playConfirm();
  }

  return (
    <View style={styles.banner}>
      <View style={styles.titleRow}>
        <Icon name="arrow-up-circle" color="green" size={24} />
        <AppText variant="heading" color="green" style={styles.title}>
          {describeJumpOffer(sessionExercise.reason, exercise, { t, format })}
        </AppText>
      </View>
      <AppText variant="detail" color="textSubtle">
        {t(`session.jump.${messageName}`, {
          repMin,
          repMax,
          weight: format.formatLoad(weight, exercise, unit),
        })}
      </AppText>
      <ButtonRow style={styles.buttons}>
        <Button
          variant="success"
          isCompact
          label={t('common.action.confirm')}
          onPress={() => handleAnswer(true)}
        />
        <Button
          variant="surface"
          isCompact
          label={t(isUnloaded ? 'session.jump.keepUnloaded' : 'session.jump.keep', {
            weight: format.formatWeight(weight, unit),
          })}
          onPress={() => handleAnswer(false)}
        />
      </ButtonRow>
    </View>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    banner: {
      gap: spacing.xs,
      marginBottom: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.button,
      backgroundColor: colors.greenTint,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    title: { flex: 1 },
    buttons: { marginTop: spacing.sm },
  };
}

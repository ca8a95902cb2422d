import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeReason } from '../i18n/describeReason';
import { describeRule } from '../i18n/describeRule';
import { useFormat } from '../i18n/useFormat';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ReasonJumpProgress } from './ReasonJumpProgress';
import { ReasonLight } from './ReasonLight';
import { ReasonRows } from './ReasonRows';
import { Section } from './Section';

/**
 * The numbers behind a reason line. `reason` and `rows` default to those of `plan`, the result of
 * `planExercise`. `checkIn` is null before the check-in.
 */
export function ReasonSheet({
  exercise,
  item,
  plan,
  reason = plan.reason,
  rows = plan.rows,
  checkIn,
  onClose,
  onOpenRules,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);

  function handleOpenRules() {
    onClose();
    onOpenRules();
  }

  return (
    <BottomSheet
      title={exercise.name}
      subtitle={describeReason(reason, exercise, { t, format })}
      onClose={onClose}
    >
      <View style={styles.content}>
        <ReasonRows exercise={exercise} plan={plan} reason={reason} rows={rows} />
        <ReasonLight checkIn={checkIn} />
        <Section title={t('rules.sheet.ruleApplied')}>
          <AppText>{describeRule(reason, { exercise, item }, { t, format })}</AppText>
        </Section>
        {plan.repsToJump > 0 && <ReasonJumpProgress item={item} plan={plan} />}
        <Button
          variant="secondary"
          icon="information-circle-outline"
          label={t('rules.title')}
          isCompact
          onPress={handleOpenRules}
        />
      </View>
    </BottomSheet>
  );
}

function createStyles({ spacing }) {
  return { content: { gap: spacing.lg, paddingTop: spacing.sm } };
}

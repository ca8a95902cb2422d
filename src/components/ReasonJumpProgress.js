import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Section } from './Section';

/** How far last time was from earning a jump, for ReasonSheet. */
export function ReasonJumpProgress({ item, plan }) {
  const { t } = useTranslation();
  const repCount = plan.lastRows.reduce((sum, row) => sum + Math.min(row.reps, item.repMax), 0);
  const title = t('rules.sheet.nextJump');

  return (
    <Section title={title}>
      <ProgressBar label={title} tone="green" progress={repCount / (repCount + plan.repsToJump)} />
      <AppText>
        {t('rules.sheet.repsToJump', { count: plan.repsToJump, repMax: item.repMax })}
      </AppText>
    </Section>
  );
}

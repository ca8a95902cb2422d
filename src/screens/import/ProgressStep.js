import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useTheme } from '../../theme/ThemeContext';
import { StepScreen } from './StepScreen';

/** `task` is 'reading', 'saving' or 'undoing'. Only reading has a measurable `progress`. */
export function ProgressStep({ task, progress, fileName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`import.progress.${task}.title`);

  return (
    <StepScreen fileName={fileName}>
      <EmptyState
        illustration="import"
        title={title}
        message={t(`import.progress.${task}.message`)}
      >
        {task === 'reading' ? (
          <ProgressBar label={title} progress={progress} height={8} />
        ) : (
          <ActivityIndicator aria-label={title} size="large" color={colors.actionText} />
        )}
      </EmptyState>
    </StepScreen>
  );
}

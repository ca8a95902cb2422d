import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormat } from '../../i18n/useFormat';
import { describeError } from './describeError';
import { SkippedRows } from './SkippedRows';
import { StepScreen } from './StepScreen';

export function ErrorStep({ error, fileName, onChooseFile, onRetry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const description = describeError(error, t, format);
  useAnnouncement(description.title);
  const action =
    error.code === 'storageUnreadable'
      ? { label: t('common.action.retry'), onPress: onRetry }
      : { label: t('import.chooseAnotherFile'), onPress: onChooseFile };

  return (
    <StepScreen fileName={fileName} footer={<Button {...action} />}>
      <EmptyState illustration="error" {...description} />
      <SkippedRows skippedRows={error.params.skippedRows ?? []} />
    </StepScreen>
  );
}

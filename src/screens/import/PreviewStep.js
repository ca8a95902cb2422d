import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { AddedCounts } from './AddedCounts';
import { BackupDetails } from './BackupDetails';
import { CsvDetails } from './CsvDetails';
import { SourceCard } from './SourceCard';
import { StepScreen } from './StepScreen';

function getApplyLabelKey({ kind, hasChanges }) {
  if (kind === 'backup') return 'import.preview.restore';
  return hasChanges ? 'import.preview.import' : 'import.preview.addRoutine';
}

export function PreviewStep({ plan, fileName, onApply, onChooseFile, onResetAnswers }) {
  const { t } = useTranslation();
  const [isRoutineAccepted, setIsRoutineAccepted] = useState(true);
  const { kind, hasChanges, added, suggestedRoutine } = plan;
  const hasRoutine = suggestedRoutine.length > 0;
  const includesRoutine = hasRoutine && isRoutineAccepted;

  const footer =
    hasChanges || includesRoutine ? (
      <Button label={t(getApplyLabelKey(plan))} onPress={() => onApply({ includesRoutine })} />
    ) : (
      <Button label={t('import.chooseAnotherFile')} onPress={onChooseFile} />
    );

  return (
    <StepScreen fileName={fileName} footer={footer}>
      <SourceCard plan={plan} />
      {hasChanges ? (
        <AddedCounts added={added} />
      ) : (
        <Banner
          type="success"
          title={t('import.preview.nothingNew.title')}
          message={t('import.preview.nothingNew.message')}
        />
      )}
      {hasRoutine && (
        <Card isList tone={isRoutineAccepted ? 'action' : undefined}>
          <SwitchRow
            icon="calendar-outline"
            title={t('import.routine.offer', { count: suggestedRoutine.length })}
            subtitle={suggestedRoutine.map(({ name }) => name).join(' · ')}
            value={isRoutineAccepted}
            onChange={setIsRoutineAccepted}
          />
        </Card>
      )}
      {kind === 'backup' ? (
        <BackupDetails plan={plan} />
      ) : (
        <CsvDetails plan={plan} onResetAnswers={onResetAnswers} />
      )}
      {(hasChanges || includesRoutine) && (
        <Button label={t('import.chooseAnotherFile')} variant="link" onPress={onChooseFile} />
      )}
    </StepScreen>
  );
}

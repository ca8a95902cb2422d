import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/useFormat';
import { ExerciseListSheet } from './ExerciseListSheet';
import { SkippedRows } from './SkippedRows';

const EXERCISE_GROUP_ICONS = {
  newExercises: 'add-circle-outline',
  matchedExercises: 'link-outline',
  repairedExercises: 'build-outline',
};

export function CsvDetails({ plan, onResetAnswers }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [openGroup, setOpenGroup] = useState(null);
  const { preview, request } = plan;
  const { unit, dateOrder } = request.answers;
  const answerTexts = [
    unit && t(`common.unitName.${unit}`),
    dateOrder && t(`import.question.dateOrder.${dateOrder}`),
  ].filter(Boolean);

  return (
    <>
      <Card isList>
        {Object.entries(EXERCISE_GROUP_ICONS)
          .filter(([group]) => preview[group].length > 0)
          .map(([group, icon]) => (
            <ListRow
              key={group}
              icon={icon}
              title={t(`import.exercises.${group}.title`)}
              value={formatNumber(preview[group].length)}
              onPress={() => setOpenGroup(group)}
            />
          ))}
        {preview.duplicateSessionCount > 0 && (
          <ListRow
            icon="checkmark-done-outline"
            title={t('import.preview.duplicates')}
            value={formatNumber(preview.duplicateSessionCount)}
          />
        )}
        {answerTexts.length > 0 && (
          <ListRow
            icon="options-outline"
            title={answerTexts.join(' · ')}
            value={t('import.preview.changeAnswers')}
            onPress={onResetAnswers}
          />
        )}
      </Card>
      <SkippedRows skippedRows={preview.skippedRows} />
      {openGroup !== null && (
        <ExerciseListSheet
          title={t(`import.exercises.${openGroup}.title`)}
          subtitle={t(`import.exercises.${openGroup}.hint`)}
          exercises={preview[openGroup]}
          setCountByExerciseId={preview.setCountByExerciseId}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </>
  );
}

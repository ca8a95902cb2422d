import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../i18n/useFormat';
import { selectExercisesById, selectHistory } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { getSessionHighlights } from '../../training/summary';
import { HighlightRow } from './HighlightRow';
import { describeHighlight, getLeadingType, HIGHLIGHT_APPEARANCE } from './highlights';

function getOutcome(entries, light) {
  const leadingType = getLeadingType(entries.flatMap(({ highlights }) => highlights));
  if (HIGHLIGHT_APPEARANCE[leadingType]?.tone === 'green') return 'progress';
  if (light === 'red') return 'red';
  return leadingType === 'firstPerformance' ? 'first' : 'steady';
}

/** What `session` earned. Without progress it lists every exercise done, so it is never empty. */
export function ProgressCard({ session, light }) {
  const { t } = useTranslation();
  const format = useFormat();
  const history = useSelector(selectHistory);
  const exercisesById = useSelector(selectExercisesById);
  const entries = useMemo(
    () => getSessionHighlights(history, { session, exercisesById }),
    [history, session, exercisesById],
  );
  const outcome = getOutcome(entries, light);
  const isProgress = outcome === 'progress';

  function renderHighlights({ sessionExercise, exercise, highlights }) {
    return (
      <HighlightRow
        key={sessionExercise.id}
        title={exercise.name}
        lines={highlights.map((highlight) => describeHighlight(highlight, exercise, { t, format }))}
        {...HIGHLIGHT_APPEARANCE[getLeadingType(highlights)]}
      />
    );
  }

  function renderExercise({ id, exerciseId, sets }) {
    const entry = entries.find(({ sessionExercise }) => sessionExercise.id === id);
    if (entry) return renderHighlights(entry);
    const exercise = exercisesById.get(exerciseId);
    const lines = [format.formatSets(sets, exercise)];
    return <HighlightRow key={id} title={exercise.name} lines={lines} icon="checkmark" />;
  }

  return (
    <Card tone={isProgress ? 'green' : 'action'}>
      <SectionTitle
        title={t(`summary.outcome.${outcome}.title`)}
        color={isProgress ? 'green' : 'actionText'}
      />
      {!isProgress && <AppText>{t(`summary.outcome.${outcome}.message`)}</AppText>}
      {isProgress
        ? entries.map(renderHighlights)
        : session.exercises.filter(({ sets }) => sets.length > 0).map(renderExercise)}
    </Card>
  );
}

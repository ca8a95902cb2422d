import { useTranslation } from 'react-i18next';

import { StatRow } from '../../components/StatRow';
import { StatTile } from '../../components/StatTile';
import { useFormat } from '../../i18n/useFormat';
import { selectExercisesById, selectSettings } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { getSessionVolume } from '../../training/records';
import { getLoggedSetCount } from '../../training/session/progress';
import { getSessionDuration } from '../../training/sessionTimes';

function getRepCount(session) {
  return session.exercises.flatMap(({ sets }) => sets).reduce((sum, set) => sum + set.reps, 0);
}

/** Time, sets and volume. A session without external load shows its reps in place of a zero. */
export function SummaryStats({ session }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormat();
  const unit = useSelector(selectSettings).defaultUnit;
  const volume = Math.round(getSessionVolume(session, useSelector(selectExercisesById), unit));

  return (
    <StatRow>
      <StatTile
        label={t('summary.totalTime')}
        value={formatDuration(getSessionDuration(session))}
      />
      <StatTile label={t('common.field.sets')} value={formatNumber(getLoggedSetCount(session))} />
      {volume > 0 ? (
        <StatTile label={t('summary.volume', { unit })} value={formatNumber(volume)} />
      ) : (
        <StatTile label={t('common.field.reps')} value={formatNumber(getRepCount(session))} />
      )}
    </StatRow>
  );
}

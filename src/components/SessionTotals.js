import { useTranslation } from 'react-i18next';

import { useFormat } from '../i18n/useFormat';
import { selectExercisesById } from '../store/selectors';
import { useSelector } from '../store/StoreContext';
import { getSessionRepCount, getSessionVolume } from '../training/records';
import { getLoggedSetCount } from '../training/session/progress';
import { getSessionDuration } from '../training/sessionTimes';
import { StatRow } from './StatRow';
import { StatTile } from './StatTile';

/** Time, sets and volume. A session without external load shows its reps in place of a zero. */
export function SessionTotals({ session }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormat();
  const exercisesById = useSelector(selectExercisesById);
  const unit = useSelector((state) => state.settings.defaultUnit);
  const duration = getSessionDuration(session);
  const setCount = getLoggedSetCount(session);
  const repCount = getSessionRepCount(session);
  const volume = Math.round(getSessionVolume(session, exercisesById, unit));

  return (
    <StatRow>
      {duration !== null && (
        <StatTile label={t('summary.totalTime')} value={formatDuration(duration)} />
      )}
      <StatTile label={t('summary.setCount', { count: setCount })} value={formatNumber(setCount)} />
      {volume > 0 ? (
        <StatTile label={t('summary.volume', { unit })} value={formatNumber(volume)} />
      ) : (
        <StatTile
          label={t('summary.repCount', { count: repCount })}
          value={formatNumber(repCount)}
        />
      )}
    </StatRow>
  );
}

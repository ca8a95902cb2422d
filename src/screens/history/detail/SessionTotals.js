import { useTranslation } from 'react-i18next';

import { StatRow } from '../../../components/StatRow';
import { StatTile } from '../../../components/StatTile';
import { useFormat } from '../../../i18n/useFormat';
import { selectExercisesById } from '../../../store/selectors';
import { useSelector } from '../../../store/StoreContext';
import { getSessionVolume } from '../../../training/records';
import { getLoggedSetCount } from '../../../training/session/progress';
import { getSessionDuration } from '../../../training/sessionTimes';

export function SessionTotals({ session }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormat();
  const exercisesById = useSelector(selectExercisesById);
  const unit = useSelector((state) => state.settings.defaultUnit);
  const duration = getSessionDuration(session);
  const volume = Math.round(getSessionVolume(session, exercisesById, unit));

  return (
    <StatRow>
      {duration !== null && (
        <StatTile value={formatDuration(duration)} label={t('history.detail.totalTime')} />
      )}
      <StatTile value={formatNumber(getLoggedSetCount(session))} label={t('common.field.sets')} />
      {volume > 0 && (
        <StatTile value={formatNumber(volume)} label={t('history.detail.volume', { unit })} />
      )}
    </StatRow>
  );
}

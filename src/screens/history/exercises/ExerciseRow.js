import { memo } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../i18n/useFormat';
import { getProgressPoints } from '../../../training/exerciseProgress';
import { joinDetails } from '../../../utils/text';
import { TrendLine } from './TrendLine';

const TREND_SESSION_COUNT = 12;

export const ExerciseRow = memo(function ExerciseRow({ exercise, sessions, onOpen }) {
  const format = useFormat();
  const points = getProgressPoints(sessions.slice(0, TREND_SESSION_COUNT), exercise);
  const latestPoint = points.at(-1);

  return (
    <ListRow
      title={exercise.name}
      subtitle={joinDetails([
        latestPoint && format.formatSet(latestPoint.topSet, exercise),
        format.formatShortDate((latestPoint?.session ?? sessions[0]).date),
      ])}
      trailing={latestPoint && <TrendLine points={points} exercise={exercise} />}
      onPress={() => onOpen(exercise.id)}
    />
  );
});

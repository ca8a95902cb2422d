import { useTranslation } from 'react-i18next';

import { StatRow } from '../../../components/StatRow';
import { StatTile } from '../../../components/StatTile';
import { useFormat } from '../../../i18n/useFormat';
import { formatTopSet } from './formatTopSet';

const MAX_TILE_COUNT = 3;

function getRecordTile({ progress, exercise, t, format }) {
  const value = formatTopSet(progress.recordPoint.topSet, exercise, format);
  if (progress.metric === 'reps') return { value, label: t('history.progress.mostReps') };
  if (!exercise.isAssisted) return { value, label: t('history.progress.heaviest') };
  return { value, label: t('history.progress.leastAssistance') };
}

/** Returns null for an exercise with imported sessions only: an import does not record jumps. */
function getJumpCountTile({ progress: { sessions, jumpCount }, t, format }) {
  if (sessions.every(({ source }) => source === 'import')) return null;
  const label = t('history.progress.jumps', { count: jumpCount });
  return { value: format.formatNumber(jumpCount), label };
}

function getSessionCountTile({ progress: { sessions }, t, format }) {
  const label = t('history.progress.sessions', { count: sessions.length });
  return { value: format.formatNumber(sessions.length), label };
}

/** Returns null when no jump lies ahead: outside the routine, or with no assistance left. */
function getNextJumpTile({ progress: { nextPlan }, t, format }) {
  if (!nextPlan) return null;
  const { repsToJump, reason } = nextPlan;
  if (repsToJump > 0) {
    const value = t('common.count.reps', { count: repsToJump });
    return { value, label: t('history.progress.toNextJump') };
  }
  if (reason.code === 'jump') {
    const value = format.formatWeight(reason.params.jumpWeight, reason.params.unit);
    return { value, label: t('history.progress.jumpEarned'), color: 'green' };
  }
  return reason.code === 'jumpWithheld'
    ? { value: t('history.progress.onHold'), label: t('history.progress.nextJump') }
    : null;
}

/** `progress` is the result of `getExerciseProgress`, with at least one point. */
export function ProgressStats({ progress, exercise }) {
  const { t } = useTranslation();
  const format = useFormat();
  const context = { progress, exercise, t, format };
  const tiles = [getRecordTile, getJumpCountTile, getNextJumpTile, getSessionCountTile]
    .map((getTile) => getTile(context))
    .filter(Boolean)
    .slice(0, MAX_TILE_COUNT);

  return (
    <StatRow>
      {tiles.map((tile) => (
        <StatTile key={tile.label} {...tile} />
      ))}
    </StatRow>
  );
}

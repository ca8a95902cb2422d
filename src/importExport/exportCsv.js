import { SECOND_MS } from '../utils/time';
import { escapeFormula, formatCsvField } from './csv/formatCsv';
import { formatStartTime } from './sessions/formatStartTime';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const HEADER = [
  'Start Time',
  'Day',
  'Exercise',
  'Set',
  'Kind',
  'Weight',
  'Unit',
  'Reps',
  'Light',
  'Feel',
  'Reduced',
  'State',
  'Duration (sec)',
];

const formatName = (name) => formatCsvField(escapeFormula(name));

function formatDuration({ startedAt, endedAt }) {
  return endedAt ? Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / SECOND_MS) : '';
}

function formatSessionLines(session, exerciseNames, lights) {
  const startTime = formatStartTime(session);
  const dayName = formatName(session.dayName);
  const light = lights.get(session.checkInId) ?? '';
  const state = session.state === 'finished' ? 'finished' : 'unfinished';
  const duration = formatDuration(session);
  return session.exercises.flatMap((entry) =>
    entry.sets.map((set, index) =>
      [
        startTime,
        dayName,
        exerciseNames.get(entry.exerciseId),
        index + 1,
        set.isExtra && set.kind === 'working' ? 'extra' : set.kind,
        set.weight,
        set.unit,
        set.reps,
        light,
        session.feel ?? '',
        entry.isReduced ? 'yes' : 'no',
        state,
        duration,
      ].join(','),
    ),
  );
}

/** Returns the history as CSV text with one row per set, oldest first. */
export function exportCsv({ exercises, checkIns, sessions }) {
  const exerciseNames = new Map(exercises.map(({ id, name }) => [id, formatName(name)]));
  const lights = new Map(checkIns.map(({ id, light }) => [id, light]));
  const lines = [...sessions]
    .reverse()
    .flatMap((session) => formatSessionLines(session, exerciseNames, lights));
  return BYTE_ORDER_MARK + [HEADER.join(','), ...lines].join(LINE_END) + LINE_END;
}

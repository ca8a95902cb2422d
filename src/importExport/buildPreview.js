import { sumBy } from './collections';
import { suggestRoutine } from './routine/suggestRoutine';
import { listDates } from './sessions/sessionQueries';

function countSetsByExerciseId(sessions) {
  const counts = new Map();
  const addEntry = ({ exerciseId, sets }) =>
    counts.set(exerciseId, (counts.get(exerciseId) ?? 0) + sets.length);
  sessions.forEach((session) => session.exercises.forEach(addEntry));
  return counts;
}

/** Sorts the exercises of the file into new ones, matched ones and repaired placeholders. */
function splitExercises({ library, createdExercises, setCounts }) {
  const placeholderIds = new Set(
    library.filter((exercise) => exercise.isPlaceholder).map((exercise) => exercise.id),
  );
  const selectUsed = (exercises) =>
    exercises
      .filter((exercise) => setCounts.has(exercise.id))
      .sort((first, second) => setCounts.get(second.id) - setCounts.get(first.id));
  return {
    newExercises: selectUsed(createdExercises.filter(({ id }) => !placeholderIds.has(id))),
    matchedExercises: selectUsed(library.filter(({ id }) => !placeholderIds.has(id))),
    repairedExercises: createdExercises.filter(({ id }) => placeholderIds.has(id)),
  };
}

/** Describes what an import would add. docs/import.md lists the fields. */
export function buildPreview(input) {
  const { fileSessions, newSessions, library, createdExercises, skippedRows } = input;
  const setCounts = countSetsByExerciseId(newSessions);
  const exercises = splitExercises({ library, createdExercises, setCounts });
  return {
    source: input.source,
    sessionDates: listDates(fileSessions),
    sessions: newSessions,
    setCount: sumBy([...setCounts.values()], (count) => count),
    duplicateSessionCount: fileSessions.length - newSessions.length,
    ...exercises,
    setCountByExerciseId: Object.fromEntries(setCounts),
    ignoredRowCount: input.ignoredRowCount,
    skippedRowCount: sumBy(skippedRows, (entry) => entry.count),
    skippedRows,
    suggestedRoutine: suggestRoutine({
      sessions: fileSessions,
      exercises: [
        ...library.filter((exercise) => !exercise.archived && !exercise.isPlaceholder),
        ...exercises.newExercises,
        ...exercises.repairedExercises,
      ],
      getDayName: input.getDayName,
    }),
  };
}

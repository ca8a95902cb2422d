import { PROGRESS_RANGES, visitInChunks } from '../progress';
import { buildSession } from './buildSession';
import { createSessionId } from './sessionIds';

const CHUNKS = { chunkSize: 100, range: PROGRESS_RANGES.sessions };

/** Returns the Session record of each of `workouts`, with ids that no stored session has. */
export function* buildSessions({ workouts, storedSessions, findFileExercise }) {
  const takenIds = new Set(storedSessions.map((session) => session.id));
  const sessions = [];
  yield* visitInChunks(workouts, CHUNKS, (workout) => {
    const id = createSessionId(workout, takenIds);
    takenIds.add(id);
    sessions.push(buildSession(id, workout, findFileExercise));
  });
  return sessions;
}

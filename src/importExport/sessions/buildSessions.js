import { PROGRESS_RANGES, visitInChunks } from '../progress';
import { buildSession } from './buildSession';
import { excludeStoredSessions } from './excludeStoredSessions';
import { createSessionId } from './sessionIds';

const CHUNKS = { chunkSize: 100, range: PROGRESS_RANGES.records };

/** Returns `{ fileSessions, newSessions }`, both newest first, for `workouts`, oldest first. */
export function* buildSessions({ workouts, storedSessions }) {
  const takenIds = new Set(storedSessions.map((session) => session.id));
  const fileSessions = [];
  yield* visitInChunks(workouts, CHUNKS, (workout) => {
    const id = createSessionId(workout, takenIds);
    takenIds.add(id);
    fileSessions.push(buildSession(id, workout));
  });
  fileSessions.reverse();
  return { fileSessions, newSessions: excludeStoredSessions(fileSessions, storedSessions) };
}

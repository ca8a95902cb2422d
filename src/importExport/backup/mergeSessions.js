import { mapSessionExercises } from '../../training/redirectReferences';
import { isSessionExpired, toAbandonedSession } from '../../training/session/closeSession';
import { getLoggedSetCount } from '../../training/session/progress';
import { indexById } from '../../utils/collections';
import { sortSessions } from '../../utils/sessionRecords';
import { excludeStoredSessions } from '../sessions/excludeStoredSessions';

const isActive = (session) => session.state === 'active';
const isImported = (session) => session.source === 'import';

/** Undoing or deleting the last set also clears these fields; losing a document does not. */
function hasLostSets({ sets, startedAt, status }) {
  return sets.length === 0 && (startedAt !== null || status === 'done');
}

/** Gives `session` back the children that it lost to a corrupt document. */
function repairSession(session, fileSession) {
  if (session.exercises.length === 0 && fileSession.exercises.length > 0) {
    const { exercises } = isActive(fileSession) ? toAbandonedSession(fileSession) : fileSession;
    return { ...session, exercises };
  }
  return mapSessionExercises(session, (sessionExercise) => {
    if (!hasLostSets(sessionExercise)) return sessionExercise;
    const { sets = [] } = fileSession.exercises.find(({ id }) => id === sessionExercise.id) ?? {};
    return sets.length > 0 ? { ...sessionExercise, sets } : sessionExercise;
  });
}

/** A session that went through a CSV has another id than its original. Either may be stored. */
function excludeCsvCopies(fileSessions, storedSessions) {
  const importedSessions = fileSessions.filter(isImported);
  const loggedSessions = fileSessions.filter((session) => !isImported(session));
  return [
    ...excludeStoredSessions(loggedSessions, storedSessions.filter(isImported)),
    ...excludeStoredSessions(importedSessions, storedSessions),
  ];
}

/** Returns the merged `sessions`, the `newSessions` among them and `repairedSessionCount`. */
export function mergeSessions(storedSessions, fileSessions, now) {
  const storedById = indexById(storedSessions);
  const fileById = indexById(fileSessions);
  const keptSessions = storedSessions.map((session) =>
    fileById.has(session.id) ? repairSession(session, fileById.get(session.id)) : session,
  );

  const unknownSessions = excludeCsvCopies(
    fileSessions.filter(({ id }) => !storedById.has(id)),
    storedSessions.filter(({ id }) => !fileById.has(id)),
  );
  const activeSession =
    storedSessions.find(isActive) ??
    unknownSessions.find((session) => isActive(session) && !isSessionExpired(session, now));
  const newSessions = unknownSessions.flatMap((session) => {
    if (!isActive(session) || session === activeSession) return [session];
    return getLoggedSetCount(session) > 0 ? [toAbandonedSession(session)] : [];
  });

  return {
    sessions: sortSessions([...keptSessions, ...newSessions]),
    newSessions,
    repairedSessionCount: keptSessions.filter((session) => session !== storedById.get(session.id))
      .length,
  };
}

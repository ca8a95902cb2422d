import { SECOND_MS, toIsoString } from '../utils/time';
import { updateActiveSession } from './activeSession';

export function skipRest(store) {
  updateActiveSession(store, (session) => ({ ...session, rest: null }));
}

/** Moves the deadline by `seconds`, counted from now once it has passed. Reaching now ends it. */
export function adjustRest(store, seconds) {
  const now = store.services.clock.now();
  updateActiveSession(store, (session) => {
    if (!session.rest) return session;
    const endTime = Math.max(now, Date.parse(session.rest.endsAt)) + seconds * SECOND_MS;
    const rest = endTime > now ? { ...session.rest, endsAt: toIsoString(endTime) } : null;
    return { ...session, rest };
  });
}

import { createCheckIn, SKIPPED_RATINGS } from '../training/readiness';
import { updateById } from '../utils/collections';
import { createId } from '../utils/createId';
import { toIsoString } from '../utils/time';
import { replanActiveSession } from './activeSession';
import { refreshDate } from './sessionActions';
import { selectActiveSession } from './selectors';
import { selectCurrentCheckIn } from './todaySelectors';

/** Replaces the current check-in. An earlier one stays only for a past session that refers to it. */
function replaceCheckIn(store, { ratings, pains, skipped }) {
  refreshDate(store);
  const state = store.getState();
  const date = selectCurrentCheckIn(state)?.date ?? state.today;
  const createdAt = toIsoString(store.services.clock.now());
  const checkIn = createCheckIn({ id: createId(), date, createdAt, ratings, pains, skipped });

  const activeSession = selectActiveSession(state);
  const sessions = activeSession
    ? updateById(state.sessions, activeSession.id, (session) => ({
        ...session,
        checkInId: checkIn.id,
      }))
    : state.sessions;
  const keptCheckIns = state.checkIns.filter(
    (other) => other.date !== date || sessions.some((session) => session.checkInId === other.id),
  );
  store.setState({ checkIns: [...keptCheckIns, checkIn], sessions });
  replanActiveSession(store);
}

/** `ratings` is `{ sleep, energy, muscles, mood }` and `pains` is `[{ zone, kind }]`. */
export function saveCheckIn(store, { ratings, pains }) {
  replaceCheckIn(store, { ratings, pains, skipped: false });
}

/** Skips the ratings. Pain that was already reported today still holds. */
export function skipCheckIn(store) {
  refreshDate(store);
  const pains = selectCurrentCheckIn(store.getState())?.pains ?? [];
  replaceCheckIn(store, { ratings: SKIPPED_RATINGS, pains, skipped: true });
}

/** Replaces the pains of the current check-in and keeps its ratings. */
export function reportPain(store, pains) {
  refreshDate(store);
  const checkIn = selectCurrentCheckIn(store.getState());
  const ratings = checkIn ?? SKIPPED_RATINGS;
  replaceCheckIn(store, { ratings, pains, skipped: checkIn?.skipped ?? true });
}

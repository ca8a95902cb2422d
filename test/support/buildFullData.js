import { selectData } from '../../src/store/selectors';
import { buildCheckIn, buildSession, buildTwoExerciseData } from './builders';
import { logSet, startTraining } from './sessionDriver';

/** Starts a store with an imported, a finished and an active session, which has one set. */
export async function startFullStore() {
  const checkIn = buildCheckIn({ date: '2027-01-07' });
  const sessions = [
    buildSession({ date: '2026-12-20', source: 'import', sets: '57.5×10,10,9' }),
    buildSession({ date: '2027-01-07', checkInId: checkIn.id, sets: '60×12,12,12' }),
  ];
  const store = await startTraining({
    data: buildTwoExerciseData({ checkIns: [checkIn], sessions }),
  });
  logSet(store);
  return store;
}

export async function buildFullData() {
  return selectData((await startFullStore()).getState());
}

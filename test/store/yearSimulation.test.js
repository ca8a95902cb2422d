// A lifter who does what is suggested trains for a year, through every kind of interruption.

import { createRandom } from '../../dev/createRandom';
import { createDemoRoutine } from '../../dev/demoRoutine';
import { ZONES } from '../../src/constants/exercise';
import { reportPain } from '../../src/store/checkInActions';
import { deleteSession, finishSession, startSession } from '../../src/store/sessionActions';
import {
  answerJump,
  showExercise,
  skipExercise,
  swapExercise,
  trainLight,
} from '../../src/store/sessionExerciseActions';
import { selectHistory } from '../../src/store/selectors';
import { selectReadiness } from '../../src/store/todaySelectors';
import { getAlternatives } from '../../src/training/alternatives';
import {
  getLoggedSetCount,
  getPendingRows,
  isJumpPending,
  isTrainable,
} from '../../src/training/session/progress';
import { groupBy } from '../../src/utils/collections';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';
import { buildData } from '../support/builders';
import { getActiveSession, getCard, logSet, saveRatings } from '../support/sessionDriver';
import { restartStore, startStore } from '../support/startStore';

const SESSION_COUNT = 183;

function pickOne(values, random) {
  return values[Math.floor(random() * values.length)];
}

function pickPains(random) {
  return [{ zone: pickOne(ZONES, random), kind: pickOne(['dull', 'sharp'], random) }];
}

function findExercise(store, id) {
  return store.getState().exercises.find((exercise) => exercise.id === id);
}

function swapAtRandom(store, random) {
  const state = store.getState();
  const exercise = findExercise(store, getCard(store).exerciseId);
  const alternatives = getAlternatives({
    exercises: state.exercises,
    history: selectHistory(state),
    exercise,
    pains: selectReadiness(state).pains,
  });
  if (alternatives.length === 0) return;
  swapExercise(store, getCard(store).id, pickOne(alternatives, random).id);
}

/** Takes one decision on the current card. Returns the id of the set that it logged, if any. */
function takeStep(store, random) {
  const card = getCard(store);
  const roll = random();
  if (roll < 0.01) reportPain(store, pickPains(random));
  else if (roll < 0.04) swapAtRandom(store, random);
  else if (roll < 0.06) skipExercise(store, card.id);
  else if (card.status === 'setAside') (roll < 0.5 ? trainLight : skipExercise)(store, card.id);
  else if (isJumpPending(card)) answerJump(store, card.id, true);
  else return logSet(store, { weight: getPendingRows(card)[0].weight ?? 20 }).rowId;
  return null;
}

async function simulateYear(seed) {
  const random = createRandom(seed);
  const routine = createDemoRoutine({ language: 'en', createdAt: '2027-01-01T00:00:00.000Z' });
  let store = await startStore({ data: buildData(routine) });
  const loggedSetIds = [];
  const findOpenCard = () =>
    getActiveSession(store).exercises.find(
      (card) => isTrainable(card) || card.status === 'setAside',
    );

  for (let count = 0; count < SESSION_COUNT; count += 1) {
    saveRatings(store, pickOne([2, 3, 4, 5], random), random() < 0.15 ? pickPains(random) : []);
    startSession(store);
    for (let card = findOpenCard(); card; card = findOpenCard()) {
      showExercise(store, card.id);
      store.services.clock.advance(MINUTE_MS);
      loggedSetIds.push(takeStep(store, random));
      if (random() < 0.02) store = await restartStore(store);
    }
    const session = getActiveSession(store);
    if (getLoggedSetCount(session) === 0) deleteSession(store, session.id);
    finishSession(store, pickOne(['easy', 'right', 'right', 'veryHeavy'], random));
    store.services.clock.advance(2 * DAY_MS);
  }
  return { store: await restartStore(store), loggedSetIds: loggedSetIds.filter(Boolean) };
}

/** Returns one array of performances, oldest first, per routine item and its own exercise. */
function listProgressions(sessions) {
  const performances = [...sessions]
    .reverse()
    .flatMap((session) => session.exercises.map((entry) => ({ ...entry, feel: session.feel })))
    .filter(({ sets, substitutedFromId }) => sets.length > 0 && substitutedFromId === null);
  return [...groupBy(performances, ({ routineItemId }) => routineItemId).values()];
}

describe.each([1, 2, 3])('a year of training with seed %i', (seed) => {
  let store;
  let loggedSetIds;
  let progressions;

  beforeAll(async () => {
    ({ store, loggedSetIds } = await simulateYear(seed));
    progressions = listProgressions(store.getState().sessions);
  });

  test('loses no set', () => {
    const storedSets = store
      .getState()
      .sessions.flatMap(({ exercises }) => exercises.flatMap(({ sets }) => sets));

    expect(loggedSetIds.length).toBeGreaterThan(1500);
    expect(storedSets.map(({ id }) => id).sort()).toEqual([...loggedSetIds].sort());
  });

  test("never lowers a baseline's weight or raises its assistance", () => {
    for (const performances of progressions) {
      const direction = findExercise(store, performances[0].exerciseId).isAssisted ? -1 : 1;
      const loads = performances
        .filter(({ isReduced }) => !isReduced)
        .map(({ sets }) => sets[0].weight * direction);

      expect(loads).toEqual([...loads].sort((a, b) => a - b));
    }
  });

  test('offers a jump only after every planned set reached repMax without feeling very heavy', () => {
    const offers = progressions.flatMap((performances) =>
      performances.flatMap(({ jumpOffered }, index) => {
        const baseline = performances.slice(0, index).findLast(({ isReduced }) => !isReduced);
        return jumpOffered && baseline ? [{ baseline, latest: performances[index - 1] }] : [];
      }),
    );

    expect(offers.length).toBeGreaterThan(20);
    for (const { baseline, latest } of offers) {
      const { plannedSets, item, sets, feel } = baseline;
      expect(sets.map(({ reps }) => reps)).toEqual(Array(plannedSets).fill(item.repMax));
      expect([feel, latest.feel]).not.toContain('veryHeavy');
    }
  });
});

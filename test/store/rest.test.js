import { createStandInClock } from '../../dev/standIns/createStandInClock';
import { createStandInNotifier } from '../../dev/standIns/createStandInNotifier';
import { adjustRest, skipRest } from '../../src/store/restActions';
import { deleteSession, finishSession } from '../../src/store/sessionActions';
import { undoSet, updateRow } from '../../src/store/setActions';
import { deleteAllData } from '../../src/store/storageActions';
import {
  getActiveSession,
  getCard,
  getRowAddress,
  logSet,
  logSets,
  startTraining,
} from '../support/sessionDriver';
import { flushPromises, restartStore } from '../support/startStore';

const NOW = Date.parse('2027-01-11T18:00:00');

async function startRest(initialState) {
  const clock = createStandInClock({ now: NOW });
  const notifier = createStandInNotifier({ clock, initialState });
  const store = await startTraining({ clock, notifier });
  const address = logSet(store);
  await flushPromises();
  return { store, address, clock, notifier };
}

test('a confirmed set schedules a notification at 60 s that names the next set', async () => {
  const { store, notifier } = await startRest();

  expect(notifier.getScheduled()).toMatchObject([
    {
      id: `rest-${getCard(store).id}`,
      fireAt: NOW + 60_000,
      body: 'Bench Press: set 2, 60 kg × 9',
    },
  ]);
});

test('the notification follows a change to the next set', async () => {
  const { store, notifier } = await startRest();

  updateRow(store, getRowAddress(store), { weight: 62.5 });
  await flushPromises();

  expect(notifier.getScheduled()).toMatchObject([{ body: 'Bench Press: set 2, 62.5 kg × 9' }]);
});

test('a set of another exercise replaces the pending notification', async () => {
  const { store, clock, notifier } = await startRest();
  logSets(store, 2);
  await flushPromises();
  clock.advance(20_000);

  logSet(store);
  await flushPromises();

  expect(notifier.getScheduled()).toMatchObject([{ fireAt: NOW + 110_000 }]);
});

test.each([
  [15, 75_000],
  [-15, 45_000],
])('adjusting by %i s reschedules the notification to %i ms', async (seconds, expectedDelay) => {
  const { store, notifier } = await startRest();

  adjustRest(store, seconds);
  await flushPromises();

  expect(notifier.getScheduled()).toMatchObject([{ fireAt: NOW + expectedDelay }]);
});

test('shortening the rest past now ends it', async () => {
  const { store, clock } = await startRest();
  clock.advance(50_000);

  adjustRest(store, -15);

  expect(getActiveSession(store).rest).toBeNull();
});

test.each([
  ['skipping the rest', ({ store }) => skipRest(store)],
  ['undo', ({ store, address }) => undoSet(store, address)],
  ['Finish', ({ store }) => finishSession(store, 'right')],
  ['Discard', ({ store }) => deleteSession(store, getActiveSession(store).id)],
  ['Delete all data', ({ store }) => deleteAllData(store)],
  ['the last set of the session', ({ store }) => logSets(store, 5)],
])('%s cancels the notification', async (_title, runAction) => {
  const context = await startRest();

  runAction(context);
  await flushPromises();

  expect(context.notifier.getScheduled()).toEqual([]);
});

test('a rest that ended while the app was closed alerts once', async () => {
  const { store, clock, notifier } = await startRest();
  clock.advance(90_000);

  await restartStore(store);
  clock.advance(90_000);

  expect(notifier.getDelivered()).toHaveLength(1);
});

test('the first rest requests the permission once and then schedules', async () => {
  const { notifier } = await startRest({ permission: 'undetermined' });

  const methods = notifier.calls.map(({ method }) => method);
  expect(methods.filter((method) => method === 'requestPermission')).toHaveLength(1);
  expect(notifier.getScheduled()).toHaveLength(1);
});

test('the rest runs without permission', async () => {
  const { store } = await startRest({ permission: 'denied' });

  expect(Date.parse(getActiveSession(store).rest.endsAt)).toBe(NOW + 60_000);
  expect(store.getState().notificationStatus.permission).toBe('denied');
});

test('granting permission in the system settings schedules the running rest', async () => {
  const { clock, notifier } = await startRest({ permission: 'denied' });

  notifier.setPermission('granted');
  clock.advance(10_000);
  await flushPromises();

  expect(notifier.getScheduled()).toMatchObject([{ fireAt: NOW + 60_000 }]);
});

test('a scheduling failure is reported in the state', async () => {
  const { store, notifier } = await startRest();
  notifier.setFailing(true);

  logSet(store);
  await flushPromises();

  expect(store.getState().notificationStatus.hasError).toBe(true);
});

import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { DAY_MS } from '../../src/utils/time';

const MONDAY_NOON = new Date(2027, 0, 11, 12).getTime();
const REST = { id: 'rest-1', target: 'session', fireAt: MONDAY_NOON + 60_000 };

const createServices = () => createStandInServices({ now: MONDAY_NOON });

test('delivers a notification at 60 s and not before', async () => {
  const { clock, notifier } = createServices();
  await notifier.schedule(REST);

  clock.advance(59_999);
  expect(notifier.getDelivered()).toEqual([]);
  clock.advance(1);
  expect(notifier.getDelivered()).toEqual([REST]);
});

test('replaces a notification of the same id', async () => {
  const { notifier } = createServices();
  await notifier.schedule(REST);

  await notifier.schedule({ ...REST, fireAt: MONDAY_NOON + 75_000 });

  expect(notifier.getScheduled().map(({ fireAt }) => fireAt)).toEqual([MONDAY_NOON + 75_000]);
});

test('delivers a weekly notification on both Sundays of two weeks', async () => {
  const { clock, notifier } = createServices();
  await notifier.schedule({ id: 'gym', repeat: { hour: 7, minute: 30, weekday: 0 } });

  clock.advance(14 * DAY_MS);

  expect(notifier.getDelivered().map(({ fireAt }) => new Date(fireAt))).toEqual([
    new Date(2027, 0, 17, 7, 30),
    new Date(2027, 0, 24, 7, 30),
  ]);
});

test('delivers nothing while the permission is denied', async () => {
  const { clock, notifier } = createServices();
  notifier.setPermission('denied');
  await notifier.schedule(REST);

  clock.advance(60_000);

  expect(notifier.getDelivered()).toEqual([]);
});

test('rejects a time that has passed, as iOS does', async () => {
  const { notifier } = createServices();

  await expect(notifier.schedule({ ...REST, fireAt: MONDAY_NOON })).rejects.toThrow(RangeError);
});

test('passes the press of a cold start once', () => {
  const { notifier } = createServices();
  const listener = jest.fn();
  notifier.press('checkIn');

  notifier.subscribeToPress(listener)();
  notifier.subscribeToPress(listener);

  expect(listener.mock.calls).toEqual([['checkIn']]);
});

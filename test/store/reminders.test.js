import { execFileSync } from 'node:child_process';

import { format } from 'date-fns/format';

import { exportBackup } from '../../src/importExport/backup/exportBackup';
import {
  setCheckInReminderTime,
  setGymReminderTime,
  setReminderEnabled,
  toggleGymWeekday,
} from '../../src/store/reminderActions';
import { updateSettings } from '../../src/store/settingsActions';
import { DAY_MS } from '../../src/utils/time';
import { buildData } from '../support/builders';
import { restoreText } from '../support/restoreText';
import { flushPromises, restartStore, startStore } from '../support/startStore';

// The clock starts on Monday 11 January 2027 at 18:00.
const REMINDERS = { checkInReminder: '07:30', gymReminder: { time: '19:00', weekdays: [0, 3] } };
const SCHEDULE = ['checkIn Tue 12 07:30', 'today Wed 13 19:00', 'today Sun 17 19:00'];

const startWithReminders = () => startStore({ data: buildData({ settings: REMINDERS }) });
const describeNotification = ({ target, fireAt }) => `${target} ${format(fireAt, 'EEE d HH:mm')}`;

async function getSchedule(store) {
  await flushPromises();
  const scheduled = [...store.services.notifier.getScheduled()];
  return scheduled.sort((a, b) => a.fireAt - b.fireAt).map(describeNotification);
}

async function setPermission(store, permission) {
  store.services.notifier.setPermission(permission);
  store.services.clock.advance(0);
  await flushPromises();
}

function countPermissionRequests(store) {
  return store.services.notifier.calls.filter(({ method }) => method === 'requestPermission')
    .length;
}

test.each([
  ['keeps running', async (store) => store],
  ['is launched every day', restartStore],
])('both reminders fire over two weeks while the app %s', async (_name, getNextStore) => {
  let store = await startWithReminders();

  for (let dayIndex = 0; dayIndex < 14; dayIndex += 1) {
    store.services.clock.advance(DAY_MS);
    store = await getNextStore(store);
  }

  const delivered = store.services.notifier.getDelivered();
  const listTimes = (target, pattern) =>
    delivered.filter((item) => item.target === target).map(({ fireAt }) => format(fireAt, pattern));
  expect(listTimes('checkIn', 'd HH:mm')).toEqual(
    Array.from({ length: 14 }, (_, index) => `${12 + index} 07:30`),
  );
  expect(listTimes('today', 'EEE d HH:mm')).toEqual([
    'Wed 13 19:00',
    'Sun 17 19:00',
    'Wed 20 19:00',
    'Sun 24 19:00',
  ]);
});

/** Jest fixes the time zone of its process, so this runs the store in a child process. */
function listMadridDeliveries(startTime) {
  const script = `
    const { createStandInServices } = require('./dev/standIns/createStandInServices');
    const { createAppStore } = require('./src/store/createAppStore');
    const { startApp } = require('./src/store/lifecycle');
    const { updateSettings } = require('./src/store/settingsActions');
    const { createFakeStorage } = require('./test/support/createFakeStorage');
    const services = createStandInServices({ storage: createFakeStorage(), now: ${Date.parse(startTime)} });
    const store = createAppStore(services);
    startApp(store).then(async (stopApp) => {
      updateSettings(store, { checkInReminder: '07:30' });
      for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
        await new Promise(setImmediate);
        services.clock.advance(${DAY_MS});
      }
      console.log(JSON.stringify(services.notifier.getDelivered().map(({ fireAt }) => new Date(fireAt))));
      stopApp();
    });`;
  const env = { ...process.env, TZ: 'Europe/Madrid' };
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', script], { env }),
  );
}

test.each([
  ['starts', '2027-03-26T12:00Z', ['03-27T07:30+01:00', '03-28T07:30+02:00', '03-29T07:30+02:00']],
  ['ends', '2027-10-29T12:00Z', ['10-30T07:30+02:00', '10-31T07:30+01:00', '11-01T07:30+01:00']],
])('07:30 stays 07:30 in Madrid when daylight saving %s', (_name, startTime, localTimes) => {
  const expected = localTimes.map((time) => new Date(`2027-${time}`).toISOString());

  expect(listMadridDeliveries(startTime)).toEqual(expected);
});

test('new times replace the scheduled ones', async () => {
  const store = await startWithReminders();

  setCheckInReminderTime(store, '18:05');
  setGymReminderTime(store, '06:00');

  expect(await getSchedule(store)).toEqual([
    'checkIn Mon 11 18:05',
    'today Wed 13 06:00',
    'today Sun 17 06:00',
  ]);
});

test('the schedule follows the chosen weekdays', async () => {
  const store = await startWithReminders();

  toggleGymWeekday(store, 0);
  toggleGymWeekday(store, 6);

  expect(await getSchedule(store)).toEqual([SCHEDULE[0], SCHEDULE[1], 'today Sat 16 19:00']);
});

test('the only weekday cannot be removed', async () => {
  const store = await startWithReminders();
  toggleGymWeekday(store, 0);

  expect(toggleGymWeekday(store, 3)).toBe(false);
  expect(store.getState().settings.gymReminder.weekdays).toEqual([3]);
});

test('turning the gym reminder off cancels all its weekdays and nothing else', async () => {
  const store = await startWithReminders();

  setReminderEnabled(store, 'gymReminder', false);

  expect(await getSchedule(store)).toEqual(['checkIn Tue 12 07:30']);
});

test('reminders that are turned on again keep their times, also after a launch', async () => {
  const firstStore = await startWithReminders();
  setCheckInReminderTime(firstStore, '06:10');
  Object.keys(REMINDERS).forEach((name) => setReminderEnabled(firstStore, name, false));
  const store = await restartStore(firstStore);

  Object.keys(REMINDERS).forEach((name) => setReminderEnabled(store, name, true));

  expect(store.getState().settings).toMatchObject({ ...REMINDERS, checkInReminder: '06:10' });
});

test('a language change translates each reminder without duplicates', async () => {
  const store = await startWithReminders();

  updateSettings(store, { language: 'es' });

  expect(await getSchedule(store)).toEqual(SCHEDULE);
  const titles = ['checkIn', 'gym', 'gym'].map((name) =>
    store.i18n.t(`notification.${name}.title`, { lng: 'es' }),
  );
  expect(store.services.notifier.getScheduled().map(({ title }) => title)).toEqual(titles);
});

test('a launch schedules what the system dropped and cancels what is left over', async () => {
  const store = await startWithReminders();
  const { notifier } = store.services;
  await notifier.cancelAll();
  await notifier.schedule({ id: 'reminder-gym-5', repeat: { hour: 9, minute: 0, weekday: 5 } });

  expect(await getSchedule(await restartStore(store))).toEqual(SCHEDULE);
});

test('a failure to schedule is retried on a return to the foreground', async () => {
  const store = await startStore({ data: buildData() });
  store.services.notifier.setFailing(true);
  updateSettings(store, REMINDERS);
  await flushPromises();
  store.services.notifier.setFailing(false);

  store.services.clock.advance(0);

  expect(await getSchedule(store)).toEqual(SCHEDULE);
  expect(store.getState().notificationStatus.hasError).toBe(false);
});

describe('permission', () => {
  test('is requested once, when a reminder is first turned on', async () => {
    const store = await startStore({ data: buildData() });
    await setPermission(store, 'undetermined');
    expect(countPermissionRequests(store)).toBe(0);

    setReminderEnabled(store, 'checkInReminder', true);

    expect(await getSchedule(store)).toEqual(['checkIn Tue 12 07:30']);
    expect(countPermissionRequests(store)).toBe(1);
  });

  test('is not requested by a launch', async () => {
    const store = await startWithReminders();
    await setPermission(store, 'undetermined');

    expect(countPermissionRequests(await restartStore(store))).toBe(0);
  });

  test('is requested when a restore brings reminders to a new phone', async () => {
    const store = await startStore({ data: {} });
    await setPermission(store, 'undetermined');
    const text = exportBackup(buildData({ settings: REMINDERS }), '2027-01-10T12:00:00.000Z');

    await restoreText(store, text);

    expect(await getSchedule(store)).toEqual(SCHEDULE);
  });

  test('that is granted after a denial schedules the reminders', async () => {
    const store = await startStore({ data: buildData() });
    await setPermission(store, 'denied');
    updateSettings(store, REMINDERS);
    expect(await getSchedule(store)).toEqual([]);

    await setPermission(store, 'granted');

    expect(await getSchedule(store)).toEqual(SCHEDULE);
  });
});

import * as Notifications from 'expo-notifications';

import { createNotifier } from '../../src/services/createNotifier';
import { AndroidImportance } from './expoNotificationsMock';

jest.mock('expo-notifications', () => require('./expoNotificationsMock'));

const REST = {
  id: 'rest-1',
  title: 'Rest over',
  body: 'Set 2',
  channel: 'rest',
  target: 'session',
};
const REMINDER = {
  id: 'gym',
  title: 'Gym',
  body: 'Upper A',
  channel: 'reminders',
  target: 'today',
};

async function captureRequest(notification) {
  await createNotifier().schedule(notification);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => jest.resetAllMocks());

describe('scheduling', () => {
  test('schedules the end of a rest as a time-sensitive alarm', async () => {
    const request = await captureRequest({ ...REST, fireAt: 1_800_000_060_000 });

    expect(request).toEqual({
      identifier: 'rest-1',
      content: {
        title: 'Rest over',
        body: 'Set 2',
        sound: true,
        interruptionLevel: 'timeSensitive',
        data: { target: 'session' },
      },
      trigger: { type: 'date', date: 1_800_000_060_000, channelId: 'rest', delivery: 'alarmClock' },
    });
  });

  test('rounds a deadline up to a whole second', async () => {
    const { trigger } = await captureRequest({ ...REST, fireAt: 1_800_000_060_001 });

    expect(trigger.date).toBe(1_800_000_061_000);
  });

  test('schedules a repeat without a weekday as a daily trigger', async () => {
    const { trigger } = await captureRequest({ ...REMINDER, repeat: { hour: 7, minute: 30 } });

    expect(trigger).toEqual({ type: 'daily', hour: 7, minute: 30, channelId: 'reminders' });
  });

  test.each([
    ['Sunday', 0, 1],
    ['Monday', 1, 2],
    ['Saturday', 6, 7],
  ])('converts %s from weekday %i to weekday %i', async (_name, weekday, expectedWeekday) => {
    const { trigger } = await captureRequest({
      ...REMINDER,
      repeat: { hour: 18, minute: 0, weekday },
    });

    expect(trigger).toEqual({
      type: 'weekly',
      weekday: expectedWeekday,
      hour: 18,
      minute: 0,
      channelId: 'reminders',
    });
  });

  test('does not let a reminder interrupt a Focus mode', async () => {
    const { content } = await captureRequest({ ...REMINDER, repeat: { hour: 7, minute: 30 } });

    expect(content.interruptionLevel).toBe('active');
  });

  test('rejects when the library fails to schedule', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Too many alarms'));

    await expect(captureRequest({ ...REST, fireAt: 60_000 })).rejects.toThrow('Too many alarms');
  });

  test('cancels by id', async () => {
    await createNotifier().cancel('rest-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rest-1');
  });

  test('cancels everything', async () => {
    await createNotifier().cancelAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('lists the scheduled ids', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'gym' }]);

    expect(await createNotifier().getScheduledIds()).toEqual(['gym']);
  });
});

describe('presentation', () => {
  test('creates a vibrating high-importance rest channel and a default reminder channel', async () => {
    await createNotifier().createChannels({ rest: 'Descanso', reminders: 'Recordatorios' });

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
      [
        'rest',
        {
          name: 'Descanso',
          importance: AndroidImportance.HIGH,
          enableVibrate: true,
          vibrationPattern: [0, 400, 200, 400],
        },
      ],
      ['reminders', { name: 'Recordatorios', importance: AndroidImportance.DEFAULT }],
    ]);
  });

  test('shows a banner with sound and no badge in the foreground', async () => {
    createNotifier();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

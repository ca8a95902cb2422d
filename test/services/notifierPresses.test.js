import * as Notifications from 'expo-notifications';

import { createNotifier } from '../../src/services/createNotifier';

jest.mock('expo-notifications', () => require('./expoNotificationsMock'));

const removeSubscription = jest.fn();

function buildResponse(target, date = 1000) {
  return { notification: { date, request: { identifier: 'id', content: { data: { target } } } } };
}

function emitResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

function subscribe() {
  const targets = [];
  const unsubscribe = createNotifier().subscribeToPress((target) => targets.push(target));
  return { targets, unsubscribe };
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

test('passes the target of each delivery of a repeating notification', () => {
  const { targets } = subscribe();

  emitResponse(buildResponse('checkIn', 1000));
  emitResponse(buildResponse('checkIn', 2000));

  expect(targets).toEqual(['checkIn', 'checkIn']);
});

test('passes the press of a cold start to the first subscriber only', () => {
  emitResponse(buildResponse('session'));

  expect([subscribe().targets, subscribe().targets]).toEqual([['session'], []]);
});

test('passes the press of a cold start once when its event also arrives', () => {
  emitResponse(buildResponse('session'));
  const { targets } = subscribe();

  emitResponse(buildResponse('session'));

  expect(targets).toEqual(['session']);
});

test('removes its subscription', () => {
  subscribe().unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

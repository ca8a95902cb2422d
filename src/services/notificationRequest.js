import { SchedulableTriggerInputTypes } from 'expo-notifications';

import { SECOND_MS } from '../utils/time';

function createTrigger({ channel: channelId, fireAt, repeat }) {
  if (!repeat) {
    // iOS truncates the date to a whole second, which would fire early or lie in the past.
    const date = Math.ceil(fireAt / SECOND_MS) * SECOND_MS;
    // Some Android builds defer every other kind of alarm by minutes to save battery.
    return { type: SchedulableTriggerInputTypes.DATE, date, channelId, delivery: 'alarmClock' };
  }

  const { hour, minute, weekday } = repeat;
  if (weekday === undefined) {
    return { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId };
  }
  // expo-notifications numbers weekdays from 1 (Sunday).
  return {
    type: SchedulableTriggerInputTypes.WEEKLY,
    weekday: weekday + 1,
    hour,
    minute,
    channelId,
  };
}

/** Converts the argument of `notifier.schedule` to a request of expo-notifications. */
export function createNotificationRequest(notification) {
  const { id, title, body, channel, target } = notification;
  const interruptionLevel = channel === 'rest' ? 'timeSensitive' : 'active';
  return {
    identifier: id,
    content: { title, body, sound: true, interruptionLevel, data: { target } },
    trigger: createTrigger(notification),
  };
}

// A reminder's `name` is its field of the settings: 'checkInReminder' or 'gymReminder'.

import { updateSettings } from './settingsActions';

const DEFAULT_REMINDERS = {
  checkInReminder: '07:30',
  gymReminder: { time: '18:00', weekdays: [1, 3, 5] },
};

export function selectReminderCount({ settings }) {
  return Object.keys(DEFAULT_REMINDERS).filter((name) => settings[name] !== null).length;
}

/** A reminder that is turned on again gets back the time and the weekdays that it had. */
export function setReminderEnabled(store, name, isEnabled) {
  const { [name]: reminder, previousReminders } = store.getState().settings;
  const value = reminder ?? previousReminders?.[name] ?? DEFAULT_REMINDERS[name];
  updateSettings(
    store,
    isEnabled
      ? { [name]: value }
      : { [name]: null, previousReminders: { ...previousReminders, [name]: value } },
  );
}

export function setCheckInReminderTime(store, time) {
  updateSettings(store, { checkInReminder: time });
}

export function setGymReminderTime(store, time) {
  const { gymReminder } = store.getState().settings;
  if (gymReminder) updateSettings(store, { gymReminder: { ...gymReminder, time } });
}

/** Adds or removes `weekday` (0 is Sunday). Returns false, with no change, for the only one left. */
export function toggleGymWeekday(store, weekday) {
  const { time, weekdays: previousWeekdays } = store.getState().settings.gymReminder;
  const weekdays = previousWeekdays.includes(weekday)
    ? previousWeekdays.filter((other) => other !== weekday)
    : [...previousWeekdays, weekday].sort((a, b) => a - b);
  if (weekdays.length === 0) return false;
  updateSettings(store, { gymReminder: { time, weekdays } });
  return true;
}

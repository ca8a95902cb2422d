import { describeJumpOffer } from '../i18n/describeReason';
import { createFormatter } from '../i18n/format';
import { getNextSet, getSetNumber, isJumpPending } from '../training/session/progress';
import { selectActiveSession, selectExercisesById } from './selectors';

function describeNextSet(store, t, session) {
  const nextSet = getNextSet(session);
  if (!nextSet) return t('notification.rest.bodyWithoutSet');

  const state = store.getState();
  const { sessionExercise, row } = nextSet;
  const exercise = selectExercisesById(state).get(sessionExercise.exerciseId);
  const preferences = store.services.locale.getPreferences();
  const format = createFormatter({ t, language: state.settings.language, preferences });
  if (row.kind === 'working' && isJumpPending(sessionExercise)) {
    const offer = describeJumpOffer(sessionExercise.reason, exercise, { t, format });
    return `${exercise.name}: ${offer}`;
  }
  return t(`notification.rest.body.${row.kind}`, {
    name: exercise.name,
    number: getSetNumber(sessionExercise.rows, row),
    set: format.formatSet(row, exercise),
  });
}

function getRestNotifications(store, t) {
  const session = selectActiveSession(store.getState());
  const fireAt = Date.parse(session?.rest?.endsAt);
  if (!(fireAt > store.services.clock.now())) return [];
  return [
    {
      id: `rest-${session.rest.sessionExerciseId}`,
      fireAt,
      title: t('notification.rest.title'),
      body: describeNextSet(store, t, session),
      channel: 'rest',
      target: 'session',
    },
  ];
}

function getReminderNotifications({ checkInReminder, gymReminder }, t) {
  const createReminder = ({ id, name, time, target, ...repeat }) => {
    const [hour, minute] = time.split(':').map(Number);
    const title = t(`notification.${name}.title`);
    const body = t(`notification.${name}.body`);
    return { id, repeat: { hour, minute, ...repeat }, title, body, channel: 'reminders', target };
  };
  const checkInReminders = checkInReminder
    ? [{ id: 'reminder-check-in', name: 'checkIn', time: checkInReminder, target: 'checkIn' }]
    : [];
  const gymReminders = (gymReminder?.weekdays ?? []).map((weekday) => ({
    id: `reminder-gym-${weekday}`,
    name: 'gym',
    time: gymReminder.time,
    target: 'today',
    weekday,
  }));
  return [...checkInReminders, ...gymReminders].map(createReminder);
}

/** Returns every notification that the current state calls for. */
export function getExpectedNotifications(store) {
  const { settings } = store.getState();
  const t = store.i18n.getFixedT(settings.language);
  return [...getRestNotifications(store, t), ...getReminderNotifications(settings, t)];
}

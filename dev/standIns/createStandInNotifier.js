import { getNextFireTime } from '../../src/utils/getNextFireTime';

const DEFAULT_STATE = {
  permission: 'granted',
  exactAlarmPermission: 'granted',
  scheduled: [],
  delivered: [],
};

/**
 * Creates a notifier that fires its notifications as `clock` passes their time. `calls` lists every
 * call as `{ method, args }`. `initialState` overrides fields of DEFAULT_STATE, and `onChange`
 * receives each new state, so that a caller can persist it.
 */
export function createStandInNotifier({ clock, initialState, onChange }) {
  const calls = [];
  const pressListeners = new Set();
  let state = { ...DEFAULT_STATE, ...initialState };
  let permissionAnswer = 'granted';
  let coldStartTarget = null;
  let isFailing = false;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange?.(state);
  }

  function fireDueNotifications() {
    const now = clock.now();
    const findDue = () =>
      state.scheduled.filter(({ fireAt }) => fireAt <= now).sort((a, b) => a.fireAt - b.fireAt)[0];

    for (let due = findDue(); due; due = findDue()) {
      const scheduled = omitScheduled(due.id);
      if (due.repeat) scheduled.push({ ...due, fireAt: getNextFireTime(due.repeat, due.fireAt) });
      const delivered =
        state.permission === 'granted' ? [...state.delivered, due] : state.delivered;
      updateState({ scheduled, delivered });
    }
  }

  function omitScheduled(id) {
    return state.scheduled.filter((notification) => notification.id !== id);
  }

  function schedule(notification) {
    const { id, repeat } = notification;
    if (isFailing) throw new Error(`Simulated failure to schedule id=${id}`);
    const fireAt = repeat ? getNextFireTime(repeat, clock.now()) : notification.fireAt;
    if (!(fireAt > clock.now())) throw new RangeError(`fireAt=${fireAt} is not in the future`);
    updateState({ scheduled: [...omitScheduled(id), { ...notification, fireAt }] });
  }

  function requestPermission() {
    if (state.permission === 'undetermined') updateState({ permission: permissionAnswer });
    return state.permission;
  }

  const asyncMethods = {
    schedule,
    cancel: (id) => updateState({ scheduled: omitScheduled(id) }),
    cancelAll: () => updateState({ scheduled: [] }),
    getScheduledIds: () => state.scheduled.map(({ id }) => id),
    createChannels: () => {},
    getPermission: () => state.permission,
    requestPermission,
    getExactAlarmPermission: () => state.exactAlarmPermission,
    requestExactAlarmPermission: () => state.exactAlarmPermission,
    openSettings: () => {},
  };

  function recordCalls(method) {
    return async (...args) => {
      calls.push({ method, args });
      fireDueNotifications();
      return asyncMethods[method](...args);
    };
  }

  function getState() {
    fireDueNotifications();
    return state;
  }

  return {
    ...Object.fromEntries(Object.keys(asyncMethods).map((name) => [name, recordCalls(name)])),
    subscribeToPress(listener) {
      pressListeners.add(listener);
      const target = coldStartTarget;
      coldStartTarget = null;
      if (target) listener(target);
      return () => pressListeners.delete(listener);
    },

    calls,
    getState,
    /** Returns the pending notifications. `fireAt` of a repeating one is its next time. */
    getScheduled: () => getState().scheduled,
    /** Returns the notifications shown so far, oldest first, each with its `fireAt`. */
    getDelivered: () => getState().delivered,
    clearDelivered: () => updateState({ delivered: [] }),
    setPermission(permission) {
      fireDueNotifications();
      updateState({ permission });
    },
    /** Sets what `requestPermission` gives while the permission is 'undetermined'. */
    setPermissionAnswer(answer) {
      permissionAnswer = answer;
    },
    setExactAlarmPermission: (exactAlarmPermission) => updateState({ exactAlarmPermission }),
    /** While `value` is true, `schedule` rejects. */
    setFailing(value) {
      isFailing = value;
    },
    /** Presses a notification. Before the app subscribes, this is the press of a cold start. */
    press(target) {
      if (pressListeners.size === 0) coldStartTarget = target;
      pressListeners.forEach((listener) => listener(target));
    },
  };
}

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { NotificationList } from './NotificationList';
import { formatTimestamp } from './formatTimestamp';

const CLOCK_STEPS = [
  { label: '+1 minute', durationMs: MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+1 week', durationMs: 7 * DAY_MS },
];

export function DevPanel({ controls, status, onRelaunch }) {
  const loadDemoHistory = (options) => controls.loadDemoHistory(options).then(onRelaunch);
  const toPermission = (isDenied) => (isDenied ? 'denied' : 'granted');

  return (
    <>
      <h1>Dev panel</h1>

      <h2>Data</h2>
      <button onClick={() => controls.startEmpty().then(onRelaunch)}>Start empty</button>
      <button onClick={() => loadDemoHistory({ monthCount: 6 })}>Load 6 months</button>
      <button onClick={() => loadDemoHistory({ setCount: 50_000 })}>Load 50,000 sets</button>
      <button onClick={onRelaunch}>Relaunch app</button>

      <h2>Clock: {formatTimestamp(status.now)}</h2>
      {CLOCK_STEPS.map(({ label, durationMs }) => (
        <button key={label} onClick={() => controls.advanceClock(durationMs)}>
          {label}
        </button>
      ))}

      <h2>Failures</h2>
      <Checkbox
        label="Deny notifications"
        isChecked={status.permission === 'denied'}
        onChange={(isDenied) => controls.setPermission(toPermission(isDenied))}
      />
      <Checkbox
        label="Deny exact alarms"
        isChecked={status.exactAlarmPermission === 'denied'}
        onChange={(isDenied) => controls.setExactAlarmPermission(toPermission(isDenied))}
      />
      <Checkbox
        label="Fail storage writes"
        isChecked={status.isWriteFailing}
        onChange={controls.setWriteFailing}
      />
      <Checkbox
        label="Fail file picking and sharing"
        isChecked={status.isFileAccessFailing}
        onChange={controls.setFileAccessFailing}
      />

      <h2>Due notifications</h2>
      <NotificationList
        notifications={[...status.delivered].reverse()}
        onPress={controls.pressNotification}
      />
      {status.delivered.length > 0 && (
        <button onClick={controls.clearDeliveredNotifications}>Clear</button>
      )}

      <h2>Scheduled notifications</h2>
      <NotificationList notifications={status.scheduled} />
    </>
  );
}

function Checkbox({ label, isChecked, onChange }) {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={() => onChange(!isChecked)} />
      {label}
    </label>
  );
}

import { formatTimestamp } from './formatTimestamp';

/** Lists notifications. With `onPress`, pressing one passes its target. */
export function NotificationList({ notifications, onPress }) {
  if (notifications.length === 0) return <p>None</p>;

  return notifications.map(({ id, title, body, target, fireAt }) => (
    <button
      key={`${id}:${fireAt}`}
      className="notification"
      disabled={!onPress}
      onClick={() => onPress(target)}
    >
      <strong>{title}</strong>
      <span>{body}</span>
      <small>{formatTimestamp(fireAt)}</small>
    </button>
  ));
}

import { MINUTE_MS, SECOND_MS } from '../utils/time';

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function createTimeFormats(t, uses24HourClock) {
  /** A rest or a stopwatch, from seconds: "1:30" or "1:02:05" */
  function formatTimer(totalSeconds) {
    const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
    const hours = Math.floor(wholeSeconds / 3600);
    const minutes = Math.floor(wholeSeconds / 60) % 60;
    const secondsText = padTwoDigits(wholeSeconds % 60);
    return hours > 0
      ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
      : `${minutes}:${secondsText}`;
  }

  /** From milliseconds: "40 s", "52 min", "1 h" or "1 h 12 min" */
  function formatDuration(durationMs) {
    const seconds = Math.max(0, Math.round(durationMs / SECOND_MS));
    if (seconds < 60) return t('common.format.seconds', { seconds });
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.format.minutes', { minutes });
    if (minutes === 0) return t('common.format.hours', { hours });
    return t('common.format.hoursAndMinutes', { hours, minutes });
  }

  function formatHourAndMinute(hour, minute) {
    if (uses24HourClock) return `${hour}:${padTwoDigits(minute)}`;
    const time = `${hour % 12 || 12}:${padTwoDigits(minute)}`;
    return t(hour < 12 ? 'common.format.timeAm' : 'common.format.timePm', { time });
  }

  /** From "HH:mm": "18:00" or "6:00 PM" */
  function formatTime(time) {
    const [hour, minute] = time.split(':').map(Number);
    return formatHourAndMinute(hour, minute);
  }

  /** The local time of day of epoch milliseconds or an ISO timestamp. */
  function formatTimestampTime(timestamp) {
    const date = new Date(timestamp);
    return formatHourAndMinute(date.getHours(), date.getMinutes());
  }

  return { formatTimer, formatDuration, formatTime, formatTimestampTime };
}

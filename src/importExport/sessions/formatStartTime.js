/** Returns `YYYY-MM-DD HH:mm:ss`, or only the date. The date is the one that History shows. */
export function formatStartTime({ date, startedAt, isDateOnly }) {
  if (isDateOnly) return date;
  const start = new Date(startedAt);
  const parts = [start.getHours(), start.getMinutes(), start.getSeconds()];
  return `${date} ${parts.map((part) => String(part).padStart(2, '0')).join(':')}`;
}

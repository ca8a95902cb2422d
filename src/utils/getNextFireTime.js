/** Returns the first timestamp after `afterTimestamp` that matches `repeat` in local time. */
export function getNextFireTime({ hour, minute, weekday }, afterTimestamp) {
  const start = new Date(afterTimestamp);
  for (let dayCount = 0; dayCount <= 7; dayCount += 1) {
    const day = start.getDate() + dayCount;
    const candidate = new Date(start.getFullYear(), start.getMonth(), day, hour, minute);
    const matchesWeekday = weekday === undefined || candidate.getDay() === weekday;
    if (matchesWeekday && candidate.getTime() > afterTimestamp) return candidate.getTime();
  }
  throw new RangeError(`Invalid repeat: hour=${hour}, minute=${minute}, weekday=${weekday}`);
}

/** The same for a reminder at `time` (HH:mm), which is daily unless it has `weekdays`. */
export function getNextReminderTime({ time, weekdays }, afterTimestamp) {
  const [hour, minute] = time.split(':').map(Number);
  const repeats = weekdays?.map((weekday) => ({ hour, minute, weekday })) ?? [{ hour, minute }];
  return Math.min(...repeats.map((repeat) => getNextFireTime(repeat, afterTimestamp)));
}

/**
 * Flattens `months` into list rows: `{ key, session, isFirst, isLast }` for a session, and
 * `{ key, month }` as the heading of each month but the first, which the calendar names.
 */
export function listSessionRows(months) {
  const rows = [];
  for (const { month, sessions } of months) {
    if (rows.length > 0) rows.push({ key: month, month });
    const lastIndex = sessions.length - 1;
    sessions.forEach((session, index) => {
      rows.push({ key: session.id, session, isFirst: index === 0, isLast: index === lastIndex });
    });
  }
  return rows;
}

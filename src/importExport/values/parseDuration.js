import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time';
import { parseDecimal } from './parseNumbers';

const CLOCK = /^(\d+):(\d\d)(?::(\d\d))?$/;
const WITH_UNITS =
  /^(?:(\d+) ?(?:h|std)[a-z]*\.? ?)?(?:(\d+) ?m[a-z]*\.? ?)?(?:(\d+) ?s[a-z]*\.?)?$/;

/** Returns the milliseconds in `1h 12m`, `31min`, `1:12:00` or a number of seconds; else NaN. */
export function parseDuration(cell) {
  const text = cell.toLowerCase().replace(/\s+/g, ' ').trim();
  const match = CLOCK.exec(text) ?? WITH_UNITS.exec(text);
  if (!match) return parseDecimal(text) * SECOND_MS;
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

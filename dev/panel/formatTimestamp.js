import { format } from 'date-fns/format';

export function formatTimestamp(timestamp) {
  return format(timestamp, 'EEE d MMM, HH:mm:ss');
}

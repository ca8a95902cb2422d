import { LIMITS } from '../constants/limits';
import { getNameKey } from '../utils/text';

export function findByName(records, name) {
  const nameKey = getNameKey(name);
  return records.find((record) => getNameKey(record.name) === nameKey);
}

/** Returns 'required', 'tooLong', 'taken' (one of `otherRecords` has it) or null when valid. */
export function validateName(name, otherRecords) {
  const { length } = name.trim();
  if (length < LIMITS.nameLength.min) return 'required';
  if (length > LIMITS.nameLength.max) return 'tooLong';
  return findByName(otherRecords, name) ? 'taken' : null;
}

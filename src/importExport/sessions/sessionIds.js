import { MINUTE_MS } from '../../utils/time';
import { createStableId } from '../createStableId';

const ID_NUMBER_SEPARATOR = '~';

/**
 * Returns the id of an imported workout, numbered when `takenIds` has it. Seconds are left out,
 * because a spreadsheet drops them when it saves the file.
 */
export function createSessionId({ start, nameKey }, takenIds) {
  const baseId = createStableId('s', `${Math.floor(start.wallClock / MINUTE_MS)}|${nameKey}`);
  let id = baseId;
  for (let number = 2; takenIds.has(id); number += 1) id = baseId + ID_NUMBER_SEPARATOR + number;
  return id;
}

/** Returns the id of `session` without its number. */
export function getBaseId(session) {
  return session.id.split(ID_NUMBER_SEPARATOR)[0];
}

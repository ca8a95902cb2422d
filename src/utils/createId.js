let sequence = 0;

/** Returns an id that is unique within this process and unlikely to collide across phones. */
export function createId() {
  sequence += 1;
  const random = Math.random().toString(36).slice(2, 8);
  return `${Date.now().toString(36)}${sequence.toString(36)}${random}`;
}

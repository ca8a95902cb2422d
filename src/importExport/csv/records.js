// A record is `{ prefix, suffix }`: its leading fields and the rest. Records share these arrays.

/** Returns '' for an `index` that is undefined or past the end of the record. */
export function getField({ prefix, suffix }, index) {
  if (index === undefined) return '';
  return (index < prefix.length ? prefix[index] : suffix[index - prefix.length]) ?? '';
}

export function getFields({ prefix, suffix }) {
  return [...prefix, ...suffix];
}

export function isBlankField(field) {
  return field.trim() === '';
}

export function isBlankRecord({ prefix, suffix }) {
  return prefix.every(isBlankField) && suffix.every(isBlankField);
}

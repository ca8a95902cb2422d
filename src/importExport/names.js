import { LIMITS } from '../constants/limits';
import { getNameKey, getSearchKey } from '../utils/text';

const KEPT_TAIL_LENGTH = 20;

export function cleanName(text) {
  return text.replace(/[\s\0\u200b]+/g, ' ').trim();
}

/** Comparison key that ignores case, accents, spaces, dashes, apostrophes and a final period. */
export function getMatchKey(name) {
  return getSearchKey(name.normalize('NFKC')).replace(/[ '‘’–—-]|\.$/g, '');
}

/** Cuts the middle out of a long name: its end usually holds the equipment or the variation. */
export function shortenName(name, maxLength = LIMITS.nameLength.max) {
  if (name.length <= maxLength) return name;
  // A cut must not leave half of a surrogate pair.
  const head = name.slice(0, maxLength - KEPT_TAIL_LENGTH - 1).replace(/[\ud800-\udbff]$/, '');
  const tail = name.slice(-KEPT_TAIL_LENGTH).replace(/^[\udc00-\udfff]/, '');
  return `${head.trimEnd()}…${tail.trimStart()}`;
}

/** Returns a function that shortens a name and numbers it when it is taken: "Row (2)". */
export function createUniqueNamer(takenNames) {
  const takenKeys = new Set(takenNames.map(getNameKey));
  const lastNumbers = new Map();
  return (name) => {
    const shortName = shortenName(name);
    let uniqueName = shortName;
    let number = lastNumbers.get(shortName) ?? 1;
    while (takenKeys.has(getNameKey(uniqueName))) {
      number += 1;
      const suffix = ` (${number})`;
      uniqueName = shortenName(name, LIMITS.nameLength.max - suffix.length) + suffix;
    }
    lastNumbers.set(shortName, number);
    takenKeys.add(getNameKey(uniqueName));
    return uniqueName;
  };
}

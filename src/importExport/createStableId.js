const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MURMUR_MULTIPLIER = 0x5bd1e995;

/** Returns `prefix` and a 52-bit hash of `text`, so that a repeated import gives the same ids. */
export function createStableId(prefix, text) {
  let low = FNV_OFFSET;
  let high = text.length;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, FNV_PRIME);
    high = Math.imul(high ^ code, MURMUR_MULTIPLIER);
    high ^= high >>> 15;
  }
  return prefix + ((high >>> 12) * 2 ** 32 + (low >>> 0)).toString(36);
}

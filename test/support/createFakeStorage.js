/** Android writes a larger value, and then cannot read it back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * Creates an in-memory AsyncStorage over `entries`, a Map from key to text. `calls` lists every
 * call as `{ method, key, byteCount }`.
 *
 * A key matcher is a key, a RegExp, a predicate, or undefined for every key.
 */
export function createFakeStorage(entries = new Map()) {
  const calls = [];
  let isFailingRead = () => false;
  let isFailingWrite = () => false;
  let stopCallNumber = Infinity;

  function runCall({ method, key, byteCount = 0, isFailing = false }, applyCall) {
    calls.push({ method, key, byteCount });
    if (calls.length >= stopCallNumber) return new Promise(() => {});
    if (isFailing) return Promise.reject(new Error(`Simulated failure of ${method}, key=${key}`));
    return Promise.resolve().then(applyCall);
  }

  function readEntry(key) {
    const text = entries.get(key) ?? null;
    if (text !== null && Buffer.byteLength(text) > MAX_READABLE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow, key=${key}`);
    }
    return text;
  }

  return {
    getAllKeys: () => runCall({ method: 'getAllKeys' }, () => [...entries.keys()]),
    getItem: (key) =>
      runCall({ method: 'getItem', key, isFailing: isFailingRead(key) }, () => readEntry(key)),
    setItem(key, text) {
      const byteCount = Buffer.byteLength(text);
      return runCall({ method: 'setItem', key, byteCount, isFailing: isFailingWrite(key) }, () => {
        entries.set(key, text);
      });
    },
    removeItem: (key) =>
      runCall({ method: 'removeItem', key, isFailing: isFailingWrite(key) }, () => {
        entries.delete(key);
      }),

    entries,
    calls,
    getWrittenByteCount: () => calls.reduce((sum, { byteCount }) => sum + byteCount, 0),
    /** Makes `getItem` reject for the keys of `keyMatcher`. */
    failReads(keyMatcher) {
      isFailingRead = createKeyPredicate(keyMatcher);
    },
    /** Makes `setItem` and `removeItem` reject for the keys of `keyMatcher`. */
    failWrites(keyMatcher) {
      isFailingWrite = createKeyPredicate(keyMatcher);
    },
    clearFailures() {
      isFailingRead = () => false;
      isFailingWrite = () => false;
    },
    /**
     * Simulates the end of the process at call `callNumber` from now (1 is the next call). That
     * call and all later ones take no effect and never settle.
     */
    stopAtCall(callNumber) {
      stopCallNumber = calls.length + callNumber;
    },
    isStopped: () => calls.length >= stopCallNumber,
    /** Returns a working storage over a copy of the entries, as the next launch finds them. */
    reopen: () => createFakeStorage(new Map(entries)),
  };
}

function createKeyPredicate(keyMatcher) {
  if (keyMatcher === undefined) return () => true;
  if (keyMatcher instanceof RegExp) return (key) => keyMatcher.test(key);
  if (typeof keyMatcher === 'function') return keyMatcher;
  return (key) => key === keyMatcher;
}

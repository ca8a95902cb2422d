/** Returns a function that gives a repeatable sequence of numbers in [0, 1) for `seed`. */
export function createRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = ((seed + 1) * 7919) % MODULUS;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}

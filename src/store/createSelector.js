/** Returns a selector that calls `compute` with the results of `inputSelectors` when they change. */
export function createSelector(inputSelectors, compute) {
  let lastInputs = null;
  let lastResult;
  return (state) => {
    const inputs = inputSelectors.map((select) => select(state));
    if (!lastInputs || inputs.some((input, index) => input !== lastInputs[index])) {
      lastResult = compute(...inputs);
      lastInputs = inputs;
    }
    return lastResult;
  };
}

import { areSameElements } from '../utils/collections';

/**
 * Returns a selector that calls `compute` with the results of `inputSelectors` when they change.
 * It keeps its previous result when `isEqual` says that the new one is the same.
 */
export function createSelector(inputSelectors, compute, isEqual = Object.is) {
  let lastInputs = null;
  let lastResult;
  return (state) => {
    const inputs = inputSelectors.map((select) => select(state));
    if (lastInputs && areSameElements(inputs, lastInputs)) return lastResult;
    const result = compute(...inputs);
    if (!lastInputs || !isEqual(result, lastResult)) lastResult = result;
    lastInputs = inputs;
    return lastResult;
  };
}

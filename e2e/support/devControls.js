/**
 * Calls a method of dev/browser/createDevControls.js in `page` and returns its result:
 * `await callDevControl(page, 'advanceClock', DAY_MS)`.
 */
export function callDevControl(page, method, ...args) {
  // Playwright serializes a large object far more slowly than one string.
  return page.evaluate(
    ([name, json]) => window.setlightDev[name](...JSON.parse(json)),
    [method, JSON.stringify(args)],
  );
}

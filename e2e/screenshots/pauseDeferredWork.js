/** Drops every later timer without a delay, so the work behind a busy state never starts. */
export function pauseDeferredWork({ page }) {
  return page.evaluate(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimeout, _target, args) {
        return args[1] > 0 ? setTimeout(...args) : 0;
      },
    });
  });
}

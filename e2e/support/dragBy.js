const DRAG_STEP_COUNT = 12;
const DRAG_STEP_INTERVAL_MS = 25;

/** Drags a finger from the centre of `locator` by `deltaX` and `deltaY` points. */
export async function dragBy(locator, { deltaX = 0, deltaY = 0 }) {
  const page = locator.page();
  // A trial tap waits until the element has stopped moving.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const client = await page.context().newCDPSession(page);
  const getPoint = (fraction) => ({
    x: box.x + box.width / 2 + deltaX * fraction,
    y: box.y + box.height / 2 + deltaY * fraction,
  });

  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const type = step === 0 ? 'touchStart' : 'touchMove';
    const touchPoints = [getPoint(step / DRAG_STEP_COUNT)];
    await client.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.waitForTimeout(DRAG_STEP_INTERVAL_MS);
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await client.detach();
}

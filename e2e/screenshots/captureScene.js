import { createTranslator } from '../support/createTranslator';
import { openAppPage, VIEWPORTS } from '../support/openAppPage';

const SETTLE_INTERVAL_MS = 250;
const MAX_SETTLE_COUNT = 6;

/** Returns the first screenshot that equals the one before it, so that animations have ended. */
async function takeSettledScreenshot(page) {
  let previousImage = null;
  for (let count = 0; count < MAX_SETTLE_COUNT; count += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (previousImage?.equals(image)) break;
    previousImage = image;
  }
  return previousImage;
}

/**
 * Runs `scene` once and returns `{ images, viewport, problems }`, with an image for each theme of
 * `variant`. If a step fails, they show the screen at that moment and `problems` holds the error.
 */
export async function captureScene({ browser, url, deviceScaleFactor }, scene, variant) {
  const { size, language, themes } = variant;
  const viewport = VIEWPORTS[size];
  const problems = [];
  const page = await openAppPage(
    { browser, url, problems },
    { ...scene, language, theme: themes[0], viewport, deviceScaleFactor },
  );

  try {
    await page.getByRole('button').or(page.getByRole('heading')).first().waitFor();
    await scene.runSteps?.({ page, language, t: createTranslator(language) });
  } catch (error) {
    problems.push(error.message);
  }

  const images = [];
  for (const colorScheme of themes) {
    await page.emulateMedia({ colorScheme });
    images.push(await takeSettledScreenshot(page));
  }
  await page.context().close();
  return { images, viewport, problems };
}

import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { launchChromium } from '../../dev/launchChromium';
import { ROOT_DIRECTORY } from '../../dev/runExpo';
import { openAppPage } from './openAppPage';

const FAILURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots/failures');

/**
 * Declares a test that calls `runSteps({ openApp })`, where `openApp(options)` gives a page (see
 * openAppPage for the options). A console error or warning in any page fails the test.
 */
export function testJourney(name, runSteps) {
  test(name, async (context) => {
    const url = process.env.SETLIGHT_URL;
    assert.ok(url, 'SETLIGHT_URL is not set. Run journeys with `npm run test:e2e`.');
    const browser = await launchChromium();
    const problems = [];

    try {
      await runSteps({ openApp: (options) => openAppPage({ browser, url, problems }, options) });
      assert.deepEqual(problems, []);
    } catch (error) {
      problems.forEach((problem) => context.diagnostic(problem));
      const screenshotPath = path.join(FAILURE_DIRECTORY, `${name.replace(/\W+/g, '-')}.png`);
      await browser.contexts().at(-1)?.pages()[0]?.screenshot({ path: screenshotPath });
      context.diagnostic(`Screenshot: ${screenshotPath}`);
      throw error;
    } finally {
      await browser.close();
    }
  });
}

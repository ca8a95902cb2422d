import '../../dev/node20Polyfills';
import { callDevControl } from './devControls';

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

/** Monday 11 January 2027, 18:00 UTC. */
export const DEFAULT_NOW = Date.UTC(2027, 0, 11, 18);

const LOCALES = { en: 'en-GB', es: 'es-ES' };
const ACTION_TIMEOUT_MS = 20_000;
const NAVIGATION_TIMEOUT_MS = 180_000;

/**
 * Opens the app at `url` in a new touch-screen context of `browser`, and returns its page.
 * Console errors, console warnings and uncaught errors are appended to `problems`.
 *
 * Without `data` or `demoHistory` the app is a new install.
 * - `data`: store data, or a function from `{ now, language }` to store data. Omitted collections
 *   are empty, and onboarding is complete.
 * - `demoHistory`: `{ monthCount }` or `{ setCount }`, with an optional `seed`.
 * - `now`: where the running clock starts, in epoch milliseconds or as ISO 8601 text.
 * - `beforeLaunch(page)`: runs once before the first render, for calls to `callDevControl`.
 */
export async function openAppPage({ browser, url, problems }, options = {}) {
  const { language = 'en', theme = 'dark', viewport = VIEWPORTS.regular } = options;
  const { timezone = 'UTC', deviceScaleFactor = 1 } = options;
  const context = await browser.newContext({
    viewport,
    locale: LOCALES[language],
    deviceScaleFactor,
    timezoneId: timezone,
    colorScheme: theme,
    hasTouch: true,
    isMobile: true,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

  const page = await context.newPage();
  page.on('pageerror', (error) => problems.push(`uncaught: ${error.stack}`));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });

  const preparation = Promise.withResolvers();
  await page.exposeFunction('prepareSetlight', () => preparation.promise);
  await page.goto(url);
  await prepareApp(page, { ...options, language });
  preparation.resolve();
  await page.locator('#root *').first().waitFor({ state: 'attached' });
  return page;
}

async function prepareApp(page, { data, demoHistory, language, beforeLaunch, ...options }) {
  const now = new Date(options.now ?? DEFAULT_NOW).getTime();
  await callDevControl(page, 'setClock', now);
  if (demoHistory) await callDevControl(page, 'loadDemoHistory', demoHistory);
  if (data) {
    const storeData = typeof data === 'function' ? data({ now, language }) : data;
    await callDevControl(page, 'seedData', storeData);
  }
  await beforeLaunch?.(page);
}

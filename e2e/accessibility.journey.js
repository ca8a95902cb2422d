import assert from 'node:assert/strict';

import { DARK_THEME } from '../src/theme/themes';
import { loadScenes } from './screenshots/loadScenes';
import { createTranslator } from './support/createTranslator';
import { VIEWPORTS } from './support/openAppPage';
import { testJourney } from './support/testJourney';

/** The screenshot scenes to check, as `<area>/<name>`: the main screens and kinds of sheet. */
const SCENE_PATHS = [
  'onboarding/welcome',
  'today/no-routine',
  'today/red',
  'checkIn/pain-marked',
  'checkIn/rated',
  'session/resting',
  'session/overview',
  'summary/progress',
  'routine/days',
  'routine/day-name-error',
  'routine/item',
  'library/picker',
  'library/editor',
  'history/list-sessions',
  'history/detail',
  'history/progress',
  'settings/reminders',
  'settings/delete',
  'import/preview',
];

const SETTLE_DURATION_MS = 300;

const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[tabindex="0"]',
  ...['button', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join();

/** Runs in the page. The offset size ignores the transform of a running animation. */
function describeControls(selector) {
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => ({
      role: element.getAttribute('role') ?? element.type,
      name: element.getAttribute('aria-label'),
      width: element.offsetWidth,
      height: element.offsetHeight,
    }));
}

function isAccessible({ role, name, width, height }) {
  return Boolean(role && name) && Math.min(width, height) >= DARK_THEME.minTargetSize;
}

function findScene(path) {
  const scene = loadScenes([path]).find(({ area, name }) => `${area}/${name}` === path);
  assert.ok(scene, `No screenshot scene has path=${path}`);
  return scene;
}

async function listControls(openApp, scene, viewport) {
  const page = await openApp({ ...scene, viewport });
  await page.getByRole('button').first().waitFor();
  await scene.runSteps?.({ page, language: 'en', t: createTranslator('en') });
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const controls = await page.evaluate(describeControls, CONTROL_SELECTOR);
  await page.context().close();
  return controls;
}

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  testJourney(`${size} phone: controls have a role, a name and 44 points`, async ({ openApp }) => {
    const faults = [];
    for (const path of SCENE_PATHS) {
      const controls = await listControls(openApp, findScene(path), viewport);
      assert.notEqual(controls.length, 0, `No control is visible in scene=${path}`);
      const faultyControls = controls.filter((control) => !isAccessible(control));
      faults.push(...faultyControls.map((control) => ({ path, ...control })));
    }

    assert.deepEqual(faults, []);
  });
}

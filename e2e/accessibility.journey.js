import assert from 'node:assert/strict';

import { DARK_THEME } from '../src/theme/themes';
import { loadScenes } from './screenshots/loadScenes';
import { createTranslator } from './support/createTranslator';
import { VIEWPORTS } from './support/openAppPage';
import { testJourney } from './support/testJourney';

/** The screenshot scenes to check: one for each screen and sheet, and for each set of controls. */
const SCENE_NAMES_BY_AREA = {
  onboarding: ['welcome'],
  today: [
    'no-routine',
    'preview',
    'red',
    'change-day',
    'reason-extra-rep',
    'active',
    'done',
    'unsaved-session',
  ],
  checkIn: ['rated', 'pain-marked'],
  rules: ['score'],
  session: [
    'jump',
    'resting',
    'next-exercise',
    'set-aside',
    'zone-question',
    'skip',
    'skipped',
    'menu',
    'note',
    'overview',
    'edit-set',
    'finish',
    'discard',
    'notifications-denied',
    'complete',
  ],
  summary: ['progress'],
  routine: [
    'empty',
    'create',
    'days',
    'day-order',
    'day-name-error',
    'day-deleted',
    'bulk-edit',
    'item',
  ],
  library: ['list', 'picker', 'picker-filter', 'picker-swap', 'editor', 'editor-restore', 'merge'],
  history: [
    'list-sessions',
    'list-day-choice',
    'list-month-choice',
    'list-exercises',
    'detail',
    'detail-edit-set',
    'detail-feel',
    'detail-missing',
    'progress',
  ],
  settings: ['reminders', 'language', 'export', 'delete'],
  storage: ['corrupt', 'unreadable-settings', 'corrupt-settings'],
  import: [
    'start',
    'question-date',
    'error-columns',
    'preview',
    'preview-exercises',
    'result',
    'review',
  ],
};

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

/** Opens the scene at `path`, and returns its inaccessible controls at each phone size. */
async function listFaults(openApp, path) {
  const scene = findScene(path);
  const page = await openApp(scene);
  await page.getByRole('button').first().waitFor();
  await scene.runSteps?.({ page, language: 'en', t: createTranslator('en') });

  const faults = [];
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    const controls = await page.evaluate(describeControls, CONTROL_SELECTOR);
    assert.notEqual(controls.length, 0, `No control is visible in scene=${path}`);
    const faultyControls = controls.filter((control) => !isAccessible(control));
    faults.push(...faultyControls.map((control) => ({ path, size, ...control })));
  }
  await page.context().close();
  return faults;
}

for (const [area, sceneNames] of Object.entries(SCENE_NAMES_BY_AREA)) {
  testJourney(`${area}: controls have a role, a name and 44 points`, async ({ openApp }) => {
    const faults = [];
    for (const name of sceneNames) faults.push(...(await listFaults(openApp, `${area}/${name}`)));

    assert.deepEqual(faults, []);
  });
}

import { readFileSync } from 'node:fs';

import { generateDemoHistory } from '../../../dev/demoHistory';
import { DEFAULT_SETTINGS } from '../../../src/constants/records';
import { exportBackup } from '../../../src/importExport/backup/exportBackup';
import { exportCsv } from '../../../src/importExport/exportCsv';
import { importCsv } from '../../../src/importExport/importCsv';
import { toIsoString } from '../../../src/utils/time';
import { chooseImportFile, SAMPLE_FILE_PATH } from '../../support/chooseImportFile';
import { getButton, openTab } from '../../support/controls';
import { callDevControl } from '../../support/devControls';
import { DEFAULT_NOW } from '../../support/openAppPage';
import { pauseDeferredWork } from '../pauseDeferredWork';

const SAMPLE_TEXT = readFileSync(SAMPLE_FILE_PATH, 'utf8');
const IRREGULAR_TEXT = `${SAMPLE_TEXT}${[
  '2025-09-06 10:00:00,Extra,40m,The blue one by the window (second floor),1,35,12',
  '2025-09-06 10:00:00,Extra,40m,Big Bertha,1,80,10',
  '2025-09-13 10:00:00,Extra,40m,Big Bertha,1,85,10',
  '2025-09-13 10:00:00,Extra,40m,Big Bertha,2,4274,10',
  ...Array(6).fill('2025-09-13 10:00:00,Extra,40m,Treadmill,1,0,0'),
].join('\n')}`;
const AMBIGUOUS_TEXT = 'Date,Exercise,Weight,Reps\n03/09/2025,Bench Press (Barbell),135,8';

function buildBackupText(language) {
  const data = generateDemoHistory({ now: DEFAULT_NOW, monthCount: 14, language });
  const settings = { ...DEFAULT_SETTINGS, language };
  return exportBackup({ ...data, settings }, toIsoString(DEFAULT_NOW));
}

function buildImportedData({ now }) {
  const { newExercises, sessions } = importCsv({ text: SAMPLE_TEXT, now }).preview;
  return { exercises: newExercises, sessions };
}

function createTapStep(key, params) {
  return ({ page, t }) => getButton(page, t(key, params)).last().tap();
}

function createWaitStep(key) {
  return ({ page, t }) => page.getByText(t(key)).last().waitFor();
}

async function scrollToEnd({ page }) {
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, 2000);
}

/** `content` is the file's text, or a function from the language to it. */
function createPickStep(content, name = 'workouts.csv') {
  return async (context) => {
    const { page, t, language } = context;
    const text = typeof content === 'function' ? content(language) : content;
    await openTab(context, 'settings');
    await page.getByText(t('settings.data.title'), { exact: true }).waitFor();
    await chooseImportFile(context, { name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  };
}

const pickBackup = createPickStep(buildBackupText, 'setlight-backup-2027-01-11.json');
const waitForPreview = createWaitStep('import.chooseAnotherFile');
const previewSteps = [createPickStep(IRREGULAR_TEXT), waitForPreview];
const applySteps = [createTapStep('import.preview.import'), createWaitStep('import.result.title')];
const resultSteps = [...previewSteps, ...applySteps];
const reviewSteps = [...resultSteps, createTapStep('import.review.count', { count: 2 })];

/** Holds the progress on screen: past 30%, the timer of the next slice never runs. */
async function pauseProgress({ page }) {
  await page.evaluate(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimeout, _target, args) {
        const progress = Number(document.querySelector('[role=progressbar]')?.ariaValueNow);
        return args[1] === 0 && progress > 30 ? 0 : setTimeout(...args);
      },
    });
  });
}

async function reviewFirstExercise({ page, t }) {
  await page
    .getByRole('button', { name: /^(Big Bertha|The blue)/ })
    .first()
    .tap();
  await page.getByRole('radio', { name: t('common.muscle.quads') }).tap();
  await page.getByRole('button', { name: t('common.action.save') }).tap();
}

const buildLargeCsv = () => exportCsv(generateDemoHistory({ now: DEFAULT_NOW, setCount: 50_000 }));

export const scenes = [
  { name: 'start', steps: [createTapStep('import.title')] },
  {
    name: 'progress',
    steps: [
      pauseProgress,
      createPickStep(buildLargeCsv),
      createWaitStep('import.progress.reading.title'),
    ],
  },
  { name: 'question-date', steps: [createPickStep(AMBIGUOUS_TEXT)] },
  {
    name: 'question-unit',
    steps: [createPickStep(AMBIGUOUS_TEXT), createTapStep('import.question.dateOrder.dayFirst')],
  },
  { name: 'error-columns', steps: [createPickStep('Date,Exercise\n2025-09-03,Squat')] },
  {
    name: 'error-no-sets',
    steps: [createPickStep('Date,Exercise,Weight,Reps\n2025-09-03,Run,0,0')],
  },
  { name: 'error-backup', steps: [createPickStep('{"app":"setlight","formatVers', 'backup.json')] },
  { name: 'preview', steps: previewSteps },
  { name: 'preview-end', data: buildImportedData, steps: [...previewSteps, scrollToEnd] },
  {
    name: 'preview-exercises',
    steps: [...previewSteps, createTapStep('import.exercises.newExercises.title')],
  },
  {
    name: 'preview-nothing-new',
    data: buildImportedData,
    steps: [createPickStep(SAMPLE_TEXT), waitForPreview],
  },
  { name: 'preview-backup', steps: [pickBackup, waitForPreview] },
  {
    name: 'saving',
    steps: [
      ...previewSteps,
      pauseDeferredWork,
      createTapStep('import.preview.import'),
      createWaitStep('import.progress.saving.title'),
    ],
  },
  { name: 'result', steps: resultSteps },
  { name: 'result-end', steps: [...resultSteps, scrollToEnd] },
  { name: 'result-undo', steps: [...resultSteps, createTapStep('common.action.undo')] },
  {
    name: 'result-unsaved',
    steps: [
      ...previewSteps,
      ({ page }) => callDevControl(page, 'setWriteFailing', true),
      ...applySteps,
    ],
  },
  {
    name: 'result-no-routine',
    steps: [
      createPickStep('Date,Exercise,Weight (kg),Reps\n2025-09-03,Squat,100,5'),
      waitForPreview,
      ...applySteps,
    ],
  },
  {
    name: 'result-backup',
    steps: [
      pickBackup,
      createTapStep('import.preview.restore'),
      createWaitStep('import.result.backup'),
    ],
  },
  { name: 'review', steps: reviewSteps },
  { name: 'review-done', steps: [...reviewSteps, reviewFirstExercise, reviewFirstExercise] },
].map(({ steps, ...scene }) => ({
  data: {},
  ...scene,
  async runSteps(context) {
    for (const runStep of steps) await runStep(context);
  },
}));

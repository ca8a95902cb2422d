import { readFileSync } from 'node:fs';

import { generateDemoHistory } from '../../../dev/demoHistory';
import { DEFAULT_SETTINGS } from '../../../src/constants/records';
import { exportBackup } from '../../../src/importExport/backup/exportBackup';
import { exportCsv } from '../../../src/importExport/exportCsv';
import { importCsv } from '../../../src/importExport/importCsv';
import { toIsoString } from '../../../src/utils/time';
import { chooseImportFile, SAMPLE_FILE_PATH } from '../../support/chooseImportFile';
import { callDevControl } from '../../support/devControls';
import { DEFAULT_NOW } from '../../support/openAppPage';

const SAMPLE_TEXT = readFileSync(SAMPLE_FILE_PATH, 'utf8');
const UNTIDY_TEXT = `${SAMPLE_TEXT}${[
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

const tapButton =
  (key, params) =>
  ({ page, t }) =>
    page
      .getByRole('button', { name: t(key, params) })
      .last()
      .tap();
const waitForText =
  (key, params) =>
  ({ page, t }) =>
    page.getByText(t(key, params)).last().waitFor();
const scrollToEnd = async ({ page }) => {
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, 2000);
};

/** `content` is the file's text, or a function from the language to it. */
function pickFile(content, name = 'workouts.csv') {
  return async (context) => {
    const { page, t, language } = context;
    const text = typeof content === 'function' ? content(language) : content;
    await page.getByRole('tab', { name: t('common.tab.settings') }).tap();
    await page.getByText(t('settings.data.title'), { exact: true }).waitFor();
    await chooseImportFile(context, { name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  };
}

const pickBackup = pickFile(buildBackupText, 'setlight-backup-2027-01-11.json');
const waitForPreview = waitForText('import.chooseAnotherFile');
const previewSteps = [pickFile(UNTIDY_TEXT), waitForPreview];
const applySteps = [tapButton('import.preview.import'), waitForText('import.result.title')];
const resultSteps = [...previewSteps, ...applySteps];
const reviewSteps = [...resultSteps, tapButton('import.review.count', { count: 2 })];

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

async function settleFirstExercise({ page, t }) {
  await page
    .getByRole('button', { name: /^(Big Bertha|The blue)/ })
    .first()
    .tap();
  await page.getByRole('radio', { name: t('common.muscle.quads') }).tap();
  await page.getByRole('button', { name: t('common.action.save') }).tap();
}

const buildLargeCsv = () => exportCsv(generateDemoHistory({ now: DEFAULT_NOW, setCount: 50_000 }));

export const scenes = [
  { name: 'start', steps: [tapButton('import.title')] },
  {
    name: 'progress',
    steps: [pauseProgress, pickFile(buildLargeCsv), waitForText('import.progress.reading.title')],
  },
  { name: 'question-date', steps: [pickFile(AMBIGUOUS_TEXT)] },
  {
    name: 'question-unit',
    steps: [pickFile(AMBIGUOUS_TEXT), tapButton('import.question.dateOrder.dayFirst')],
  },
  { name: 'error-columns', steps: [pickFile('Date,Exercise\n2025-09-03,Squat')] },
  { name: 'error-no-sets', steps: [pickFile('Date,Exercise,Weight,Reps\n2025-09-03,Run,0,0')] },
  { name: 'error-backup', steps: [pickFile('{"app":"setlight","formatVers', 'backup.json')] },
  { name: 'preview', steps: previewSteps },
  { name: 'preview-end', data: buildImportedData, steps: [...previewSteps, scrollToEnd] },
  {
    name: 'preview-exercises',
    steps: [...previewSteps, tapButton('import.exercises.newExercises.title')],
  },
  {
    name: 'preview-nothing-new',
    data: buildImportedData,
    steps: [pickFile(SAMPLE_TEXT), waitForPreview],
  },
  { name: 'preview-backup', steps: [pickBackup, waitForPreview] },
  { name: 'result', steps: resultSteps },
  { name: 'result-end', steps: [...resultSteps, scrollToEnd] },
  { name: 'result-undo', steps: [...resultSteps, tapButton('common.action.undo')] },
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
      pickFile('Date,Exercise,Weight (kg),Reps\n2025-09-03,Squat,100,5'),
      waitForPreview,
      ...applySteps,
    ],
  },
  {
    name: 'result-backup',
    steps: [pickBackup, tapButton('import.preview.restore'), waitForText('import.result.backup')],
  },
  { name: 'review', steps: reviewSteps },
  { name: 'review-done', steps: [...reviewSteps, settleFirstExercise, settleFirstExercise] },
].map(({ steps, ...scene }) => ({
  data: {},
  ...scene,
  async runSteps(context) {
    for (const runStep of steps) await runStep(context);
  },
}));

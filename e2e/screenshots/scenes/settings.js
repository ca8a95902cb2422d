import { generateDemoHistory } from '../../../dev/demoHistory';
import { getButton, openTab } from '../../support/controls';
import { callDevControl } from '../../support/devControls';
import { pauseDeferredWork } from '../pauseDeferredWork';

const REMINDER_SETTINGS = {
  checkInReminder: '07:30',
  gymReminder: { time: '18:00', weekdays: [1, 2, 4, 6] },
  lastExportedAt: '2027-01-03T10:00:00.000Z',
};

function generateData({ now, language }) {
  const data = generateDemoHistory({ now, language, monthCount: 2 });
  return { ...data, settings: { ...data.settings, ...REMINDER_SETTINGS } };
}

const openSettings = (context) => openTab(context, 'settings');

function createTapStep(key) {
  return ({ page, t }) => getButton(page, t(key)).first().tap();
}

function createScrollStep(key) {
  return ({ page, t }) =>
    page
      .getByText(t(key), { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
}

function createScene(name, steps, { permission = 'granted', ...options } = {}) {
  return {
    name,
    data: generateData,
    beforeLaunch: (page) => callDevControl(page, 'setPermission', permission),
    async runSteps(context) {
      for (const runStep of [openSettings, ...steps]) await runStep(context);
    },
    ...options,
  };
}

const showReminders = createScrollStep('settings.reminders.title');

export const scenes = [
  createScene('overview', []),
  createScene('new-install', [], { data: {} }),
  createScene('reminders', [showReminders]),
  createScene('about', [createScrollStep('common.disclaimer')]),
  createScene('permission-denied', [showReminders], { permission: 'denied' }),
  createScene('permission-needed', [showReminders], { permission: 'undetermined' }),
  createScene(
    'last-weekday',
    [({ page }) => page.getByRole('checkbox', { checked: true }).tap(), showReminders],
    { data: { settings: { gymReminder: { time: '06:45', weekdays: [0] } } } },
  ),
  createScene('language', [createTapStep('settings.language')]),
  createScene('unit', [createTapStep('settings.defaultUnit')]),
  createScene('appearance', [createTapStep('settings.appearance')]),
  createScene('export', [createTapStep('settings.export.title')]),
  createScene('export-busy', [
    createTapStep('settings.export.title'),
    pauseDeferredWork,
    createTapStep('settings.export.json.title'),
  ]),
  createScene('export-failed', [
    ({ page }) => callDevControl(page, 'setFileAccessFailing', true),
    createTapStep('settings.export.title'),
    createTapStep('settings.export.json.title'),
  ]),
  createScene('delete', [createTapStep('settings.delete.title')]),
  createScene('delete-confirmed', [
    createTapStep('settings.delete.title'),
    ({ page, t }) =>
      page.getByLabel(t('settings.delete.prompt', { word: 'DELETE' })).fill('DELETE'),
  ]),
];

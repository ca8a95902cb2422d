import { generateDemoHistory } from '../../../dev/demoHistory';
import { callDevControl } from '../../support/devControls';

const REMINDER_SETTINGS = {
  checkInReminder: '07:30',
  gymReminder: { time: '18:00', weekdays: [1, 2, 4, 6] },
  lastExportedAt: '2027-01-03T10:00:00.000Z',
};

function generateData({ now, language }) {
  const data = generateDemoHistory({ now, language, monthCount: 2 });
  return { ...data, settings: { ...data.settings, ...REMINDER_SETTINGS } };
}

const openSettings = ({ page, t }) =>
  page.getByRole('tab', { name: t('common.tab.settings') }).tap();
const tapButton =
  (key) =>
  ({ page, t }) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .tap();
const scrollTo =
  (key) =>
  ({ page, t }) =>
    page
      .getByText(t(key), { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());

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

const showReminders = scrollTo('settings.reminders.title');

export const scenes = [
  createScene('overview', []),
  createScene('new-install', [], { data: {} }),
  createScene('reminders', [showReminders]),
  createScene('about', [scrollTo('common.disclaimer')]),
  createScene('permission-denied', [showReminders], { permission: 'denied' }),
  createScene('permission-needed', [showReminders], { permission: 'undetermined' }),
  createScene(
    'last-weekday',
    [({ page }) => page.getByRole('checkbox', { checked: true }).tap(), showReminders],
    { data: { settings: { gymReminder: { time: '06:45', weekdays: [0] } } } },
  ),
  createScene('language', [tapButton('settings.language')]),
  createScene('unit', [tapButton('settings.defaultUnit')]),
  createScene('appearance', [tapButton('settings.appearance')]),
  createScene('export', [tapButton('settings.export.title')]),
  createScene('export-failed', [
    ({ page }) => callDevControl(page, 'setFileAccessFailing', true),
    tapButton('settings.export.title'),
    tapButton('settings.export.json.title'),
  ]),
  createScene('delete', [tapButton('settings.delete.title')]),
  createScene('delete-confirmed', [
    tapButton('settings.delete.title'),
    ({ page, t }) =>
      page.getByLabel(t('settings.delete.prompt', { word: 'DELETE' })).fill('DELETE'),
  ]),
];

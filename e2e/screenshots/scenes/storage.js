import { openTab } from '../../support/controls';
import { callDevControl } from '../../support/devControls';

const demoHistory = { monthCount: 2 };

const openSettings = (context) => openTab(context, 'settings');
const failReads = (keys) => (page) => callDevControl(page, 'setFailingReadKeys', keys);
const overwriteKeys = (keys, text) => (page) =>
  Promise.all(keys.map((key) => callDevControl(page, 'writeStorageKey', key, text)));

async function failTwoWrites({ page, t }) {
  await openSettings({ page, t });
  await callDevControl(page, 'setWriteFailing', true);
  await page.getByRole('button', { name: t('settings.defaultUnit') }).tap();
  await page.getByRole('radio', { name: t('common.unitName.lb') }).tap();
  await callDevControl(page, 'advanceClock', 0);
  await page.locator('[role=alert][aria-hidden=true]').waitFor({ state: 'attached' });
}

export const scenes = [
  {
    name: 'corrupt',
    beforeLaunch: overwriteKeys(['routineDays', 'sessions:2026-12'], '{'),
    runSteps: openSettings,
  },
  { name: 'unreadable', beforeLaunch: failReads(['setLogs:2027-01']), runSteps: openSettings },
  { name: 'failing-writes', runSteps: failTwoWrites },
  { name: 'unreadable-settings', beforeLaunch: failReads(['settings']) },
  { name: 'corrupt-settings', beforeLaunch: overwriteKeys(['settings'], '{') },
  { name: 'newer-format', beforeLaunch: overwriteKeys(['settings'], '{"formatVersion":99}') },
].map((scene) => ({ demoHistory, ...scene }));

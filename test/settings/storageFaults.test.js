import { act, screen } from '@testing-library/react-native';

import { seedStorage } from '../../dev/seedStorage';
import { buildData, buildSession } from '../support/builders';
import { pressControl } from '../support/controls';
import { createFakeStorage } from '../support/createFakeStorage';
import { getRouteName, renderApp } from '../support/renderApp';
import { advanceTimers } from '../support/renderWithServices';
import { renderSettings } from './settingsDriver';

/** Launches on a history of two months, after `damageStorage(storage)`. */
async function renderDamagedApp(damageStorage) {
  const storage = createFakeStorage();
  const sessions = [buildSession({ date: '2026-12-28' }), buildSession({ date: '2027-01-07' })];
  await seedStorage(storage, buildData({ sessions }));
  damageStorage(storage);
  return renderApp({ services: { storage } });
}

async function renderDamagedSettings(damageStorage) {
  const services = await renderDamagedApp(damageStorage);
  await pressControl('Settings', 'tab');
  return services;
}

const corruptKeys =
  (...keys) =>
  (storage) =>
    keys.forEach((key) => storage.entries.set(key, '{'));

describe('corrupt documents', () => {
  test.each([
    [['routineDays'], 'your routine'],
    [['sessions:2026-12', 'setLogs:2026-12'], 'sessions from December 2026'],
    [
      ['exercises', 'setLogs:2026-12', 'setLogs:2027-01'],
      'the names and details of your exercises, sessions from 2 months',
    ],
  ])('%j are described as "%s"', async (keys, description) => {
    await renderDamagedSettings(corruptKeys(...keys));

    expect(screen.getByText(`Lost: ${description}.`, { exact: false })).toBeOnTheScreen();
  });

  test('lead to a restore', async () => {
    await renderDamagedSettings(corruptKeys('routineDays'));

    await pressControl('Restore a backup');

    expect(getRouteName()).toBe('Import');
  });

  test('have a notice that can be dismissed', async () => {
    await renderDamagedSettings(corruptKeys('routineDays'));

    await pressControl('Dismiss');

    expect(screen.queryByText('Some data was damaged')).not.toBeOnTheScreen();
  });

  test('of settings are explained before onboarding', async () => {
    await renderDamagedApp(corruptKeys('settings'));
    expect(screen.getByText(/Your routine and your history are still here/)).toBeOnTheScreen();

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Accept and start' })).toBeOnTheScreen();
  });
});

describe('an unreadable month', () => {
  const failMonth = (storage) => storage.failReads('setLogs:2026-12');

  test('shows a banner until a retry reads it', async () => {
    const { storage } = await renderDamagedSettings(failMonth);
    storage.clearFailures();

    await pressControl('Try again');

    expect(screen.queryByText('Some data did not load')).not.toBeOnTheScreen();
  });

  test('reports a retry that fails', async () => {
    await renderDamagedSettings(failMonth);

    await pressControl('Try again');

    expect(await screen.findByText(/It still did not load/)).toBeOnTheScreen();
  });

  test('warns that an export lacks it', async () => {
    await renderDamagedSettings(failMonth);

    await pressControl('Export, No backup');

    expect(screen.getByText(/will be missing from an export/)).toBeOnTheScreen();
  });

  test('is named beside the export that comes before Delete all data', async () => {
    await renderDamagedSettings(failMonth);

    await pressControl('Delete all data');

    expect(screen.getByText(/will be missing from an export/)).toBeOnTheScreen();
  });
});

describe('unreadable settings', () => {
  const failSettings = (storage) => storage.failReads('settings');

  test('say that nothing was deleted, instead of showing onboarding', async () => {
    await renderDamagedApp(failSettings);

    expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept and start' })).not.toBeOnTheScreen();
  });

  test('open the app once a retry reads them', async () => {
    const { storage } = await renderDamagedApp(failSettings);
    storage.clearFailures();

    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('do not lock the lifter out', async () => {
    await renderDamagedApp(failSettings);

    await pressControl('Continue without it for now');
    await pressControl('Accept and start');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

describe('writes that keep failing', () => {
  async function retryWrites({ clock }) {
    await act(() => clock.advance(0));
    await advanceTimers(100);
  }

  async function failTwoWrites() {
    const services = await renderSettings();
    services.storage.failWrites();
    await pressControl('Check-in reminder', 'switch');
    await retryWrites(services);
    return services;
  }

  test('offer an export of the unsaved data', async () => {
    const { files } = await failTwoWrites();

    await pressControl('Export now');

    expect(JSON.parse(files.sharedFiles[0].text).settings.checkInReminder).toBe('07:30');
  });

  test('show no banner after a write succeeds', async () => {
    const services = await failTwoWrites();
    services.storage.clearFailures();

    await retryWrites(services);

    expect(screen.queryByText('Your changes are not being saved')).not.toBeOnTheScreen();
  });
});

test('data in a newer format blocks the app', async () => {
  await renderDamagedApp((storage) => storage.entries.set('routineDays', '{"formatVersion":2}'));

  expect(screen.getByRole('heading', { name: 'Update Setlight to continue' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

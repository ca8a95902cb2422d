import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/utils/time';
import { pressControl } from '../support/controls';
import { advanceTimers, createTestServices } from '../support/renderWithServices';
import { renderSettings } from './settingsDriver';

// The clock starts on Monday 11 January 2027 at 18:00.
const SUNDAY_SETTINGS = { gymReminder: { time: '10:00', weekdays: [0] } };

async function changePermission({ notifier, clock }, permission) {
  notifier.setPermission(permission);
  await act(() => clock.advance(0));
  await advanceTimers(100);
}

test('turning on the check-in reminder shows that it fires tomorrow at 7:30', async () => {
  await renderSettings();

  await pressControl('Check-in reminder', 'switch');

  expect(screen.getByText('Next: tomorrow at 7:30')).toBeOnTheScreen();
});

test('a picked time of 21:15 is scheduled for today', async () => {
  const { notifier } = await renderSettings({ settings: { checkInReminder: '07:30' } });

  await fireEvent.changeText(screen.getByLabelText('Check-in reminder time'), '21:15');

  expect(await screen.findByText('Next: today at 21:15')).toBeOnTheScreen();
  expect(notifier.getScheduled()).toMatchObject([{ repeat: { hour: 21, minute: 15 } }]);
});

test('the next time moves on once the reminder has fired', async () => {
  const { clock } = await renderSettings({ settings: { checkInReminder: '18:30' } });

  await act(() => clock.advance(HOUR_MS));

  expect(screen.getByText('Next: tomorrow at 18:30')).toBeOnTheScreen();
});

test('adding Thursday brings a Sunday reminder forward', async () => {
  await renderSettings({ settings: SUNDAY_SETTINGS });
  expect(screen.getByText('Next: Sunday at 10:00')).toBeOnTheScreen();

  await pressControl('Thursday', 'checkbox');

  expect(screen.getByText('Next: Thursday at 10:00')).toBeOnTheScreen();
});

test('the only weekday stays checked, with an explanation', async () => {
  await renderSettings({ settings: SUNDAY_SETTINGS });

  await pressControl('Sunday', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
  expect(screen.getByText(/Keep at least one day/)).toBeOnTheScreen();
});

test('a denial shows a banner that leads to the system settings', async () => {
  const services = createTestServices();
  services.notifier.setPermission('undetermined');
  services.notifier.setPermissionAnswer('denied');
  await renderSettings({ services });

  await pressControl('Gym reminder', 'switch');
  await pressControl('Open settings');

  expect(services.notifier.calls).toContainEqual({ method: 'openSettings', args: [] });
  expect(screen.queryByText(/^Next:/)).not.toBeOnTheScreen();
});

test('the banner clears once permission is granted', async () => {
  const services = await renderSettings({ settings: SUNDAY_SETTINGS });
  await changePermission(services, 'denied');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  await changePermission(services, 'granted');

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('a denial shows no banner while both reminders are off', async () => {
  await changePermission(await renderSettings(), 'denied');

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('a scheduling error shows a banner', async () => {
  const { notifier } = await renderSettings();
  notifier.setFailing(true);

  await pressControl('Check-in reminder', 'switch');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a reminder that is on without an answer to the permission offers to ask', async () => {
  const services = createTestServices();
  services.notifier.setPermission('undetermined');
  await renderSettings({ settings: SUNDAY_SETTINGS, services });

  await pressControl('Allow notifications');

  expect(services.notifier.getScheduled()).toHaveLength(1);
});

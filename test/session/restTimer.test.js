import { act, screen } from '@testing-library/react-native';

import { buildTwoExerciseData } from '../support/builders';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { advanceTimers } from '../support/renderWithServices';
import { confirmSets, openSession } from '../support/sessionScreen';

async function startRest() {
  const services = await openSession({ data: buildTwoExerciseData() });
  await confirmSets(1);
  return { ...services, playAlert: jest.spyOn(services.haptics, 'playAlert') };
}

test('+15 lengthens the rest', async () => {
  await startRest();

  await pressControl('Extend the rest by 15 seconds');

  expect(screen.getByText('1:15')).toBeOnTheScreen();
});

test('a rest that ends in the foreground vibrates once', async () => {
  const { clock, playAlert } = await startRest();

  await act(() => clock.advance(60_000));
  await advanceTimers(5000);

  expect(playAlert).toHaveBeenCalledTimes(1);
});

test('a rest that ended in the background shows as over, with no second alert', async () => {
  const { clock, playAlert } = await startRest();

  await act(() => clock.advance(90_000));

  expect(screen.getByText('Rest over')).toBeOnTheScreen();
  expect(playAlert).not.toHaveBeenCalled();
});

test('a relaunch resumes the same set and the same deadline', async () => {
  const services = await startRest();
  await screen.unmount();
  services.clock.advance(20_000);

  await renderApp({ services });
  await pressControl('Rest 0:40. Go to the session');

  expect(screen.getByText('Set 2')).toBeOnTheScreen();
});

test('the timer leads back to the session from another tab', async () => {
  await startRest();
  await pressControl('History', 'tab');

  await pressControl(/Go to the session$/);

  expect(screen.getByRole('button', { name: 'Confirm set' })).toBeOnTheScreen();
});

test('a denied permission shows a banner that opens the system settings', async () => {
  const { clock, notifier } = await startRest();
  notifier.setPermission('denied');
  await act(() => clock.advance(0));

  await pressControl('Open settings');

  expect(notifier.calls).toContainEqual({ method: 'openSettings', args: [] });
  expect(screen.getByText('1:00')).toBeOnTheScreen();
});

test('the exact-alarm banner clears once the permission is granted', async () => {
  const { clock, notifier } = await startRest();
  notifier.setExactAlarmPermission('denied');
  await act(() => clock.advance(0));
  expect(await screen.findByText('Alerts may arrive late')).toBeOnTheScreen();

  notifier.setExactAlarmPermission('granted');
  await pressControl('Allow alarms');

  expect(screen.queryByText('Alerts may arrive late')).toBeNull();
});

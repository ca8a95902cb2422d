import { act, screen } from '@testing-library/react-native';

import { createStandInClock } from '../../dev/standIns/createStandInClock';
import { DEFAULT_NOW } from '../../dev/standIns/createStandInServices';
import { navigationRef } from '../../src/components/navigationRef';
import { DAY_MS } from '../../src/utils/time';
import { buildCheckIn, buildData } from '../support/builders';
import { buildFullData } from '../support/buildFullData';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/renderWithServices';
import { renderSettings } from './settingsDriver';

const buildCheckedInData = () => buildData({ checkIns: [buildCheckIn()] });

function getTodayRouteNames() {
  const [todayTab] = navigationRef.getRootState().routes;
  return todayTab.state.routes.map(({ name }) => name);
}

describe.each([
  ['checkIn', 'before the check-in', buildData, ['Today', 'CheckIn']],
  ['checkIn', 'after the check-in', buildCheckedInData, ['Today']],
  ['today', 'during a session', buildFullData, ['Today']],
  ['session', 'during a session', buildFullData, ['Today', 'Session']],
  ['session', 'without a session', buildData, ['Today']],
])('a %s notification %s', (target, _situation, createData, routeNames) => {
  test(`opens ${routeNames.at(-1)} once when pressed twice from another tab`, async () => {
    const { notifier } = await renderSettings({ data: await createData() });

    await act(() => notifier.press(target));
    await act(() => notifier.press(target));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(getTodayRouteNames()).toEqual(routeNames);
  });

  test(`opens ${routeNames.at(-1)} from a cold start`, async () => {
    const services = createTestServices();
    services.notifier.press(target);

    await renderApp({ data: await createData(), services });

    expect(getTodayRouteNames()).toEqual(routeNames);
  });
});

test('a gym reminder returns to Today from a screen above it', async () => {
  const { notifier } = await renderApp({ data: buildData() });
  await act(() => notifier.press('checkIn'));

  await act(() => notifier.press('today'));

  expect(getTodayRouteNames()).toEqual(['Today']);
});

test('a screen that was left does not reopen on a return to the Today tab', async () => {
  const { notifier } = await renderApp({ data: buildData() });
  await act(() => notifier.press('checkIn'));
  await pressControl('Back');

  await pressControl('Settings', 'tab');
  await pressControl('Today', 'tab');

  expect(getTodayRouteNames()).toEqual(['Today']);
});

test("yesterday's check-in does not count when the press precedes the foreground event", async () => {
  const clock = createStandInClock({ now: DEFAULT_NOW });
  const services = { clock: { now: clock.now, subscribeToForeground: () => () => {} } };
  const { notifier } = await renderApp({ data: buildCheckedInData(), services });
  clock.advance(DAY_MS);

  await act(() => notifier.press('checkIn'));

  expect(getTodayRouteNames()).toEqual(['Today', 'CheckIn']);
});

test('a press during onboarding is discarded', async () => {
  const { notifier } = await renderApp();
  await act(() => notifier.press('checkIn'));

  await pressControl('Accept and start');

  expect(getTodayRouteNames()).toEqual(['Today']);
});

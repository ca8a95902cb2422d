import { act, render, waitFor } from '@testing-library/react-native';

import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { StandInTimePicker } from '../../dev/standIns/StandInTimePicker';
import { createFakeStorage } from './createFakeStorage';

const LAUNCH_TIMEOUT_MS = 10_000;

/** `options` are those of `createStandInServices`. */
export function createTestServices(options) {
  return createStandInServices({
    storage: createFakeStorage(),
    TimePicker: StandInTimePicker,
    ...options,
  });
}

/**
 * Renders `element` and waits until it hides the splash screen. Timers are fake from here on, so
 * animations, toasts and ticks advance only in `findBy*`, `waitFor` and `advanceTimers`.
 */
export async function renderWithServices(element, services) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const hideSplashScreen = jest.spyOn(services.splashScreen, 'hide').mockClear();
  await render(element);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled(), { timeout: LAUNCH_TIMEOUT_MS });
}

/** Runs the timers of the next `durationMs`. It does not move `services.clock`. */
export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// Finds and operates rendered controls by their accessible names.

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/screens/session/DoubleTapGuard';
import { advanceTimers } from './renderWithServices';

const FRAME_DURATION_MS = 17;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/**
 * Waits for the control with `name`, presses it, and runs the timers until the next press counts.
 * `fireEvent.press` would hang on a handler that awaits a dialog or a fake timer.
 */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(DOUBLE_TAP_TIMEOUT_MS);
}

export function typeInField(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

export function readField(label) {
  return screen.getByLabelText(label).props.value;
}

/** Types `query`, and waits for the next frame, which shows its results. */
export async function searchExercises(query) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTimers(FRAME_DURATION_MS);
}

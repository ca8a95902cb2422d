import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/components/navigationRef';
import { buildCheckIn, buildData, buildTwoExerciseData } from '../support/builders';
import { pressControl } from '../support/controls';
import { getRouteName, renderApp } from '../support/renderApp';
import { getFace, markPain, pressFaces } from './todayDriver';

const SHARP_BACK = { zone: 'lowerBack', kind: 'sharp' };

async function openCheckIn() {
  await renderApp({ data: buildTwoExerciseData() });
  await pressControl('Check in');
}

async function openPainStep() {
  await openCheckIn();
  await pressFaces([4, 4, 4, 4]);
  await pressControl('Something hurts');
}

function renderCheckedIn(options) {
  return renderApp({ data: buildTwoExerciseData({ checkIns: [buildCheckIn(options)] }) });
}

test('takes six taps from Today to the light', async () => {
  await renderApp({ data: buildData() });

  await pressControl('Check in');
  await pressFaces([3, 4, 3, 3]);
  await pressControl('No pain, done');

  expect(screen.getByText('Yellow: follow the plan')).toBeOnTheScreen();
});

test('cannot be saved with three of the four ratings', async () => {
  await openCheckIn();

  await pressFaces([4, 4, 4]);

  expect(screen.getByRole('button', { name: 'No pain, done' })).toBeDisabled();
});

test('names the chosen face with a word', async () => {
  await openCheckIn();

  await fireEvent.press(getFace('Muscles', 3));

  expect(screen.getByText('A bit sore')).toBeOnTheScreen();
});

test('a skipped check-in is yellow and shows no score or rating', async () => {
  await openCheckIn();

  await pressControl('Skip');

  expect(screen.getByText('Yellow: follow the plan')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Readiness score|Sleep: /)).not.toBeOnTheScreen();
});

test('a redo starts from the saved ratings', async () => {
  await renderCheckedIn({ rating: 2 });

  await pressControl('Redo check-in');

  expect(getFace('Energy', 2)).toBeChecked();
});

test('a check-in after a skipped one starts without ratings', async () => {
  await renderCheckedIn({ rating: 3, skipped: true });

  await pressControl('Check in');

  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});

test('a redo starts from the saved pains', async () => {
  await renderCheckedIn({ pains: [SHARP_BACK] });

  await pressControl('Redo check-in');
  await pressControl('It still hurts');

  expect(screen.getByRole('radio', { name: 'Lower back: Sharp / joint' })).toBeChecked();
});

test('a redo can clear the pain', async () => {
  await renderCheckedIn({ pains: [SHARP_BACK] });

  await pressControl('Redo check-in');
  await pressControl('Pain is gone');

  expect(screen.getByText('Green: push harder')).toBeOnTheScreen();
});

test('a marker of the body map selects the chip of its zone', async () => {
  await openPainStep();

  await pressControl('Body map: Upper back');

  expect(screen.getByRole('checkbox', { name: 'Upper back' })).toBeChecked();
});

test('a second tap on a marker clears its zone', async () => {
  await openPainStep();

  await pressControl('Body map: Neck');
  await pressControl('Body map: Neck');

  expect(screen.getByRole('checkbox', { name: 'Neck' })).not.toBeChecked();
});

test('each zone keeps its own kind of pain', async () => {
  await openPainStep();

  await markPain('Lower back', 'Sharp / joint');
  await markPain('Elbow', 'Dull');
  await pressControl("See today's plan");

  expect(screen.getByText('Lower back: this area is not trained today')).toBeOnTheScreen();
  expect(screen.getByText('Elbow: dull pain, stop if it gets worse')).toBeOnTheScreen();
});

test('pain reported after the check-in keeps its score', async () => {
  await renderCheckedIn({ rating: 5 });

  await pressControl('Something hurts?');
  await markPain('Knee', 'Sharp / joint');
  await pressControl("Update today's plan");

  expect(screen.getByLabelText('Readiness score: 20 of 20')).toBeOnTheScreen();
  expect(screen.getByText('Sharp pain caps the light at yellow.')).toBeOnTheScreen();
});

test('pain reported during a session returns to the session', async () => {
  await renderCheckedIn();
  await pressControl('Start session');

  await act(() => navigationRef.navigate('Pain'));
  await markPain('Knee', 'Dull');
  await pressControl("Update today's plan");

  expect(getRouteName()).toBe('Session');
});

test('a check-in without a routine shows its light on Today', async () => {
  await renderApp({ data: buildData({ routineDays: [] }) });

  await act(() => navigationRef.navigate('CheckIn'));
  await pressFaces([5, 5, 4, 4]);
  await pressControl('No pain, done');

  expect(screen.getByText('Green: push harder')).toBeOnTheScreen();
});

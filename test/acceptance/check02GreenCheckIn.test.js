import { screen } from '@testing-library/react-native';

import { buildData, buildSession } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { submitCheckIn } from '../today/todayDriver';

beforeEach(async () => {
  await renderApp({ data: buildData({ sessions: [buildSession({ sets: '60×10,10,10' })] }) });
  await submitCheckIn([4, 4, 4, 4]);
});

test('ratings of 4, 4, 4, 4 score 16 and show a green light', () => {
  expect(screen.getByLabelText('Readiness score: 16 of 20')).toBeOnTheScreen();
  expect(screen.getByText('Green: push harder')).toBeOnTheScreen();
});

test('a green day targets 11 reps after 10', () => {
  expect(screen.getByText('3 × 11 · 60 kg')).toBeOnTheScreen();
  expect(screen.getByText('Green day: one more rep than last time')).toBeOnTheScreen();
});

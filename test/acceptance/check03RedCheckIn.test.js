import { screen } from '@testing-library/react-native';

import { buildData, buildSession } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { submitCheckIn } from '../today/todayDriver';

beforeEach(async () => {
  await renderApp({ data: buildData({ sessions: [buildSession({ sets: '100×10,10,10' })] }) });
  await submitCheckIn([2, 2, 2, 2]);
});

test('ratings of 2, 2, 2, 2 show a red light', () => {
  expect(screen.getByText('Red: go easy')).toBeOnTheScreen();
});

test('a red day turns 3 sets at 100 kg into 2 sets at 90 kg, with a reason line', () => {
  expect(screen.getByText('2 × 10 · 90 kg')).toBeOnTheScreen();
  expect(screen.getByText('Red day: one set fewer, lighter load')).toBeOnTheScreen();
});

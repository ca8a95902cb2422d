import { AppState } from 'react-native';

import { clock } from '../../src/services/clock';

test('reports only the return to the foreground', () => {
  const listener = jest.fn();
  clock.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes its subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  clock.subscribeToForeground(() => {})();

  expect(remove).toHaveBeenCalledTimes(1);
});

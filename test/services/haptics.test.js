import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

describe.each([
  ['playConfirm', impactAsync, ['medium']],
  ['playSelection', selectionAsync, []],
  ['playAlert', notificationAsync, ['warning']],
])('%s', (method, libraryFunction, expectedArgs) => {
  test('plays its feedback', async () => {
    libraryFunction.mockResolvedValue();

    await haptics[method]();

    expect(libraryFunction).toHaveBeenLastCalledWith(...expectedArgs);
  });

  test('resolves on a device without haptics', async () => {
    libraryFunction.mockRejectedValue(new Error('Unavailable'));

    await expect(haptics[method]()).resolves.toBeUndefined();
  });
});

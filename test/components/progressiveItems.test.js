import { renderHook } from '@testing-library/react-native';

import { useProgressiveItems } from '../../src/components/useProgressiveItems';
import { advanceTimers } from '../support/renderWithServices';

const ITEMS = ['a', 'b', 'c'];

beforeEach(() => jest.useFakeTimers());

test('the first frame has the first 2 of 3 items', async () => {
  const { result } = await renderHook(() => useProgressiveItems(ITEMS, 2));

  expect(result.current).toEqual(['a', 'b']);
});

test('the next frame has all 3 items', async () => {
  const { result } = await renderHook(() => useProgressiveItems(ITEMS, 2));

  await advanceTimers(17);

  expect(result.current).toEqual(ITEMS);
});

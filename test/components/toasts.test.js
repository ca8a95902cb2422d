import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../src/components/Button';
import { useUndoToast } from '../../src/components/useUndoToast';
import { showToast } from '../../src/store/toastActions';
import { advanceTimers } from '../support/renderWithServices';
import { renderComponent } from '../support/renderComponent';

const TOAST = { type: 'success', messageKey: 'common.count.sets', params: { count: 3 } };

function DeleteButton({ onUndo }) {
  const showUndoToast = useUndoToast();
  return <Button label="Delete" onPress={() => showUndoToast({ message: 'Deleted', onUndo })} />;
}

test("shows the translation of the store's toast", async () => {
  const store = await renderComponent(null);

  await act(() => showToast(store, TOAST));

  expect(screen.getByText('3 sets')).toBeOnTheScreen();
});

test('hides a success toast after 3 seconds', async () => {
  const store = await renderComponent(null);
  await act(() => showToast(store, TOAST));

  await advanceTimers(3000);

  expect(screen.queryByText('3 sets')).not.toBeOnTheScreen();
});

test('offers an undo only once', async () => {
  const onUndo = jest.fn();
  await renderComponent(<DeleteButton onUndo={onUndo} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

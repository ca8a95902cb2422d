import { fireEvent, screen } from '@testing-library/react-native';

import { buildData, buildTwoExerciseData } from '../support/builders';
import { pressControl, typeInField } from '../support/controls';
import {
  chooseMenuAction,
  confirmSets,
  openSession,
  readCurrentSet,
} from '../support/sessionScreen';

const data = buildTwoExerciseData();

test('a double tap logs one set, with one haptic', async () => {
  const { haptics } = await openSession({ data });
  const playConfirm = jest.spyOn(haptics, 'playConfirm');

  await fireEvent.press(screen.getByRole('button', { name: 'Confirm set' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Confirm set' }));

  expect(screen.getByText('Set 2')).toBeOnTheScreen();
  expect(playConfirm).toHaveBeenCalledTimes(1);
});

test('a tap on a later row confirms that row', async () => {
  await openSession({ data });

  await pressControl('Confirm Set 3, 60 kg × 8');

  expect(screen.getByRole('button', { name: 'Set 3 done, 60 kg × 8. Edit' })).toBeOnTheScreen();
});

test('the weight stepper moves by the increment and carries to the later rows', async () => {
  await openSession({ data });

  await pressControl('Increase Weight');

  expect(readCurrentSet()).toEqual(['62.5', '10']);
  expect(screen.getByText('62.5 kg × 9')).toBeOnTheScreen();
});

test('confirming with the keypad open takes one tap and accepts a decimal comma', async () => {
  await openSession({ data });
  await fireEvent(screen.getByLabelText('Weight'), 'focus');
  await typeInField('Weight', '61,5');

  await confirmSets(1);

  expect(screen.getByRole('button', { name: 'Set 1 done, 61.5 kg × 10. Edit' })).toBeOnTheScreen();
});

test.each([
  ['6,5,5', 'That is not a number'],
  ['1001', 'Use 0 to 1000'],
  ['', 'Enter a number'],
])('the weight %j is kept in its field with the message "%s"', async (text, message) => {
  await openSession({ data });

  await typeInField('Weight', text);
  await confirmSets(1);

  expect(readCurrentSet()).toEqual([text, '10']);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a confirmed set can be corrected', async () => {
  await openSession({ data });
  await confirmSets(1);

  await pressControl(/^Set 1 done/);
  await typeInField('Reps', '7');
  await pressControl('Save');

  expect(screen.getByText('60 kg × 7')).toBeOnTheScreen();
});

test('a corrected weight carries to the current set', async () => {
  await openSession({ data });
  await confirmSets(1);

  await pressControl(/^Set 1 done/);
  await typeInField('Weight', '62.5');
  await pressControl('Save');

  expect(readCurrentSet()).toEqual(['62.5', '9']);
});

test('the first step up from an empty barbell weight is the 20 kg bar', async () => {
  await openSession({ data: buildData() });

  await pressControl('Increase Weight');

  expect(readCurrentSet()).toEqual(['20', '8']);
});

test('the light version on offer halves the 24 kg typed on a first day', async () => {
  await openSession({ data: buildData() });
  await typeInField('Weight', '24');

  await chooseMenuAction('Something hurts');
  await pressControl('Shoulder', 'checkbox');
  await pressControl(/^Shoulder: Sharp/, 'radio');
  await pressControl("Update today's plan");

  expect(screen.getByText(/3 × 12 · 12.5 kg/)).toBeOnTheScreen();
});

test('closing a changed set asks before the change is lost', async () => {
  await openSession({ data });
  await confirmSets(1);
  await pressControl(/^Set 1 done/);
  await typeInField('Reps', '7');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the last set of an exercise can be undone from the next card', async () => {
  await openSession({ data });
  await confirmSets(3);
  expect(screen.getByRole('heading', { name: 'Barbell Row' })).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText('Set 3')).toBeOnTheScreen();
  expect(readCurrentSet()).toEqual(['60', '8']);
});

test('a warm-up set becomes the current set', async () => {
  await openSession({ data });

  await chooseMenuAction('Add a warm-up set');

  expect(screen.getByText('Warm-up 1')).toBeOnTheScreen();
});

test('a note stays on the exercise', async () => {
  const { storage } = await openSession({ data });

  await chooseMenuAction('Add a note');
  await typeInField('Note', 'Rack pin 7');
  await pressControl('Done');

  expect(screen.getByText('Rack pin 7')).toBeOnTheScreen();
  expect(storage.entries.get('exercises')).toContain('Rack pin 7');
});

test('a weight that standard plates cannot make says so', async () => {
  await openSession({ data });

  await typeInField('Weight', '61');

  expect(screen.getByText('Standard plates cannot make 61 kg')).toBeOnTheScreen();
});

test('the screen stays awake only while the session is in view', async () => {
  const { keepAwake } = await openSession({ data });

  await pressControl('Settings', 'tab');

  expect(keepAwake.calls.map(({ method }) => method)).toEqual(['activate', 'deactivate']);
});

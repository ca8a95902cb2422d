import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/utils/time';
import { openExerciseEditor, openRoutine } from '../routine/routineDriver';
import { buildTwoExerciseData } from '../support/builders';
import { pressControl, readField, typeInField } from '../support/controls';
import { getRouteName } from '../support/renderApp';
import { chooseMenuAction, confirmSets, openSession } from '../support/sessionScreen';

/** An open overlay hides the tabs from the accessibility tree. */
const isOverlayOpen = () => screen.queryAllByRole('tab').length === 0;

async function openEditedSheet() {
  const services = await openRoutine();
  await pressControl('Add day');
  await typeInField('Name', 'Arms');
  return services;
}

describe('a notification press that opens another screen', () => {
  test('closes a sheet', async () => {
    const { notifier } = await openRoutine();
    await pressControl('Add day');

    await act(() => notifier.press('checkIn'));

    expect(getRouteName()).toBe('CheckIn');
    expect(isOverlayOpen()).toBe(false);
  });

  test('cancels a dialog', async () => {
    const { notifier } = await openExerciseEditor('Bench Press');
    await pressControl('Delete exercise');

    await act(() => notifier.press('today'));

    expect(isOverlayOpen()).toBe(false);
    await pressControl('Routine', 'tab');
    expect(readField('Name')).toBe('Bench Press');
  });

  test('asks before it closes an edited sheet', async () => {
    const { notifier } = await openEditedSheet();

    await act(() => notifier.press('today'));
    await pressControl('Discard');

    expect(isOverlayOpen()).toBe(false);
  });

  test('keeps asking when the question about an edited sheet is already open', async () => {
    const { notifier } = await openEditedSheet();
    await pressControl('Close');

    await act(() => notifier.press('today'));
    await pressControl('Discard');

    expect(isOverlayOpen()).toBe(false);
  });

  test('asks before it closes an edited screen', async () => {
    const { notifier } = await openSession({ data: buildTwoExerciseData() });
    await chooseMenuAction('Edit the exercise');
    await typeInField('Name', 'Paused Bench Press');

    await act(() => notifier.press('session'));
    await pressControl('Keep editing');

    expect(readField('Name')).toBe('Paused Bench Press');
  });
});

test('the rest timer asks before it closes an edited screen', async () => {
  await openSession({ data: buildTwoExerciseData() });
  await confirmSets(1);
  await chooseMenuAction('Edit the exercise');
  await typeInField('Name', 'Paused Bench Press');

  await pressControl(/^Rest /);
  await pressControl('Discard');

  expect(getRouteName()).toBe('Session');
});

test('a session that is abandoned closes its dialog', async () => {
  const { clock } = await openSession({ data: buildTwoExerciseData() });
  await pressControl('Finish');

  await act(() => clock.advance(DAY_MS));

  expect(getRouteName()).toBe('Today');
  expect(isOverlayOpen()).toBe(false);
});

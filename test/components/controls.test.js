import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { ChipGroup } from '../../src/components/ChipGroup';
import { ProgressRing } from '../../src/components/ProgressRing';
import { SwitchRow } from '../../src/components/SwitchRow';
import { useNow } from '../../src/components/useNow';
import { renderComponent } from '../support/renderComponent';

test('ignores a press on a busy button', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isBusy onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['Hip', ['knee', 'hip']],
  ['Knee', []],
])('toggles %s in a multiple chip group that holds knee', async (name, expectedValue) => {
  const onChange = jest.fn();
  const options = [
    { value: 'knee', label: 'Knee' },
    { value: 'hip', label: 'Hip' },
  ];
  await renderComponent(
    <ChipGroup label="Zones" isMultiple options={options} value={['knee']} onChange={onChange} />,
  );

  await fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('turns on a switch that is off', async () => {
  const onChange = jest.fn();
  await renderComponent(<SwitchRow title="Gym" value={false} onChange={onChange} />);

  await fireEvent.press(screen.getByRole('switch', { name: 'Gym', checked: false }));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('exposes the progress of a ring as a percentage', async () => {
  await renderComponent(<ProgressRing label="Score" progress={16 / 20} />);

  expect(screen.getByRole('progressbar', { name: 'Score' })).toHaveAccessibilityValue({ now: 80 });
});

test('updates useNow on return to the foreground, before its next tick', async () => {
  function CurrentTime() {
    return <AppText>{useNow(60_000)}</AppText>;
  }
  const store = await renderComponent(<CurrentTime />, { now: 1000 });

  await act(() => store.services.clock.advance(500));

  expect(screen.getByText('1500')).toBeOnTheScreen();
});

test('recovers from a render error with Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn(() => {
    throw new Error('Simulated render error');
  });
  function FailingText() {
    return <AppText>{getText()}</AppText>;
  }
  await renderComponent(<FailingText />);
  getText.mockReturnValue('Recovered');

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

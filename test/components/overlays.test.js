import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { ActionSheet } from '../../src/components/ActionSheet';
import { Button } from '../../src/components/Button';
import { OptionSheet } from '../../src/components/OptionSheet';
import { useConfirm } from '../../src/components/useConfirm';
import { pressControl } from '../support/controls';
import { renderComponent } from '../support/renderComponent';

function DayMenu({ onAnswer }) {
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(false);
  const deleteDay = async () => onAnswer(await confirm({ title: 'Delete Upper A?' }));

  return (
    <>
      <Button label="Menu" onPress={() => setIsVisible(true)} />
      <ActionSheet
        isVisible={isVisible}
        title="Upper A"
        actions={[{ label: 'Delete', onPress: deleteDay }]}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

async function openMenu(onAnswer) {
  await renderComponent(<DayMenu onAnswer={onAnswer} />);
  await pressControl('Menu');
}

test('hides the screen from screen readers while a sheet is open', async () => {
  await openMenu();

  expect(screen.queryByRole('button', { name: 'Menu' })).not.toBeOnTheScreen();
});

test('announces the title of a sheet that opens', async () => {
  await openMenu();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Upper A');
});

test('closes a sheet when its backdrop is pressed', async () => {
  await openMenu();

  await fireEvent.press(screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }));

  expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

test("closes a sheet with the platform's back action", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const triggerBack = Platform.select({
    android: () => act(() => addEventListener.mock.lastCall[1]()),
    ios: () => act(screen.getByLabelText('Upper A').props.onAccessibilityEscape),
  });
  await openMenu();

  await triggerBack();

  expect(screen.queryByText('Upper A')).not.toBeOnTheScreen();
});

test.each([
  ['Confirm', true],
  ['Cancel', false],
])('resolves a dialog opened from a menu: %s gives %s', async (buttonName, expectedAnswer) => {
  const onAnswer = jest.fn();
  await openMenu(onAnswer);
  await pressControl('Delete');

  await pressControl(buttonName);

  expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
  expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

test('reports the option that is picked', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'kg', label: 'Kilograms' },
    { value: 'lb', label: 'Pounds' },
  ];
  await renderComponent(
    <OptionSheet
      title="Unit"
      options={options}
      value="kg"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  await fireEvent.press(screen.getByRole('radio', { name: 'Pounds', checked: false }));

  expect(onChange).toHaveBeenCalledWith('lb');
});

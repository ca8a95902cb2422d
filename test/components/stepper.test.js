import { fireEvent, screen } from '@testing-library/react-native';

import { Stepper } from '../../src/components/Stepper';
import { useNumberField } from '../../src/components/useNumberField';
import { LIMITS } from '../../src/constants/limits';
import { renderComponent } from '../support/renderComponent';

function WeightStepper({ initialValue = 60, onChange }) {
  const field = useNumberField({ initialValue, limit: LIMITS.weight, onChange });
  return <Stepper label="Weight" caption="kg" {...field.stepperProps} />;
}

test.each([
  ['6,5,5', 'That is not a number'],
  ['1001', 'Use 0 to 1000'],
])('keeps the invalid text %s beside its error', async (text, expectedError) => {
  const onChange = jest.fn();
  await renderComponent(<WeightStepper onChange={onChange} />);

  await fireEvent.changeText(screen.getByLabelText('Weight'), text);

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(onChange).not.toHaveBeenCalled();
});

test('reports 62,5 as 62.5', async () => {
  const onChange = jest.fn();
  await renderComponent(<WeightStepper onChange={onChange} />);

  await fireEvent.changeText(screen.getByLabelText('Weight'), '62,5');

  expect(onChange).toHaveBeenCalledWith(62.5);
});

test.each([
  [60, 'Increase Weight', '61'],
  [0, 'Decrease Weight', '0'],
  [1000, 'Increase Weight', '1000'],
])('steps within the limit: from %s, "%s" gives %s', async (initialValue, name, expectedText) => {
  await renderComponent(<WeightStepper initialValue={initialValue} />);

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue(expectedText);
});

test('reports an emptied field only after it loses focus', async () => {
  await renderComponent(<WeightStepper />);

  await fireEvent.changeText(screen.getByLabelText('Weight'), '');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

  await fireEvent(screen.getByLabelText('Weight'), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
});

test("labels the button above the iOS keypad in the app's language", async () => {
  await renderComponent(<WeightStepper />, { preferences: { language: 'es' } });

  expect(screen.getByLabelText('Weight')).toHaveProp('inputAccessoryViewButtonLabel', 'Listo');
});

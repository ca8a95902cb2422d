import { useState } from 'react';

import { clampToLimit } from '../constants/limits';
import { useFormat } from '../i18n/useFormat';
import { parseNumber, validateNumber } from '../utils/parseNumber';

function stepByOne(value, direction) {
  return Math.round(value) + direction;
}

/**
 * Holds the text of a Stepper: `<Stepper label={…} {...field.stepperProps} />`.
 * `value` is null while the text is invalid or empty. `onChange(value)` gets valid values only.
 * `getSteppedValue(value, direction)` computes a press of − or +, which is then kept in `limit`.
 * An empty required field shows its error after it loses focus or after `validate()`.
 */
export function useNumberField({
  initialValue,
  limit,
  isInteger = false,
  isOptional = false,
  getSteppedValue = stepByOne,
  onChange,
}) {
  const { formatNumberInput, formatNumberError } = useFormat();
  const [text, setText] = useState(() => formatNumberInput(initialValue));
  const [isEmptyErrorVisible, setIsEmptyErrorVisible] = useState(false);

  const validateText = (typedText) => validateNumber(typedText, limit, { isInteger, isOptional });
  const { value, error } = validateText(text);
  const isErrorVisible = error !== null && (text !== '' || isEmptyErrorVisible);

  function changeText(nextText) {
    setText(nextText);
    setIsEmptyErrorVisible(false);
    const result = validateText(nextText);
    if (result.error === null) onChange?.(result.value);
  }

  function stepValue(direction) {
    const startValue = parseNumber(text) ?? initialValue ?? 0;
    changeText(formatNumberInput(clampToLimit(getSteppedValue(startValue, direction), limit)));
  }

  function validateField() {
    setIsEmptyErrorVisible(true);
    return error === null;
  }

  return {
    value,
    isValid: error === null,
    validate: validateField,
    setValue: (nextValue) => setText(formatNumberInput(nextValue)),
    stepperProps: {
      value: text,
      error: isErrorVisible ? formatNumberError(error) : undefined,
      isInteger,
      onChangeText: changeText,
      onStep: stepValue,
      onBlur: validateField,
    },
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { StepperInput } from './StepperInput';
import { useInputFocus } from './useInputFocus';

const BUTTON_SIZE = 44;
const INITIAL_WIDTH = 146;

/** In a narrower frame the buttons go beneath the number, which keeps both at full size. */
const INLINE_MIN_WIDTH = 136;

/**
 * − value +. `value` is text, so invalid input stays in view beside its `error`. `onStep` receives
 * -1 or 1. `size` is 'compact' (forms, shows `label`) or 'large' (the current set, hides it).
 * `useNumberField` supplies the state; other props go to the TextInput.
 */
export function Stepper({
  label,
  hint,
  error,
  size = 'compact',
  isLabelVisible = size === 'compact',
  onStep,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isFocused, focusProps } = useInputFocus(inputProps);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const isInline = width >= INLINE_MIN_WIDTH;

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  const buttonProps = {
    variant: 'plain',
    color: 'actionText',
    style: !isInline && styles.stackedButton,
  };

  return (
    <Field label={isLabelVisible && label} hint={hint} error={error} style={style}>
      <InputFrame
        isFocused={isFocused}
        hasError={Boolean(error)}
        style={size === 'large' && styles.largeFrame}
        onLayout={handleLayout}
      >
        <StepperInput
          label={label}
          size={size}
          frameWidth={width}
          sideMargin={isInline ? BUTTON_SIZE : 0}
          {...inputProps}
          {...focusProps}
        />
        <View style={[styles.buttons, isInline ? styles.inlineButtons : styles.stackedButtons]}>
          <IconButton
            icon="remove"
            label={t('common.stepper.decrease', { label })}
            onPress={() => onStep(-1)}
            {...buttonProps}
          />
          <IconButton
            icon="add"
            label={t('common.stepper.increase', { label })}
            onPress={() => onStep(1)}
            {...buttonProps}
          />
        </View>
      </InputFrame>
    </Field>
  );
}

function createStyles({ colors }) {
  return {
    largeFrame: { borderColor: colors.background, backgroundColor: colors.background },
    buttons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
    inlineButtons: { position: 'absolute', top: 0, bottom: 0, left: -1, right: -1 },
    stackedButtons: { borderTopWidth: 1, borderColor: colors.outline },
    stackedButton: { flex: 1 },
  };
}

import { useStyles } from '../theme/ThemeContext';
import { AppTextInput } from './AppTextInput';
import { Field } from './Field';
import { InputFrame } from './InputFrame';
import { useInputFocus } from './useInputFocus';

/** A labelled text input. Other props, `ref` included, go to the TextInput. */
export function TextField({ label, hint, error, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { isFocused, focusProps } = useInputFocus(inputProps);

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        <AppTextInput
          label={label}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
          {...focusProps}
        />
      </InputFrame>
    </Field>
  );
}

function createStyles({ spacing }) {
  return {
    input: { minHeight: 48, paddingHorizontal: 14 },
    multiline: {
      minHeight: 88,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      textAlignVertical: 'top',
    },
  };
}

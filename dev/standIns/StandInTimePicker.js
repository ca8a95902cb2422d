import { useState } from 'react';
import { TextInput } from 'react-native';

import { useStyles } from '../../src/theme/ThemeContext';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Replaces the native picker with a text field that reports each complete HH:mm value. */
export function StandInTimePicker({ value, onChange, label, displayText }) {
  const styles = useStyles(createStyles);
  const [draft, setDraft] = useState(null);

  function handleChangeText(text) {
    setDraft(text);
    if (TIME_PATTERN.test(text)) onChange(text);
  }

  return (
    <TextInput
      accessibilityLabel={label}
      value={draft ?? displayText}
      onFocus={() => setDraft(value)}
      onBlur={() => setDraft(null)}
      onChangeText={handleChangeText}
      style={styles.input}
    />
  );
}

function createStyles({ colors, minTargetSize, radius, typography }) {
  return {
    input: {
      ...typography.rowTitle,
      width: 80,
      minHeight: minTargetSize,
      borderRadius: radius.row,
      backgroundColor: colors.surfaceRaised,
      color: colors.text,
      textAlign: 'center',
    },
  };
}

import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Replaces the native picker with a text field that reports each complete HH:mm value. */
export function StandInTimePicker({ value, onChange, label, displayText }) {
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

const styles = StyleSheet.create({
  input: { width: 88, minHeight: 44, textAlign: 'center' },
});

import { ScrollView, View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { Chip } from './Chip';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/**
 * Chips for `options`, each `{ value, label, accessibilityLabel, icon }`. With `isMultiple`,
 * `value` is an array. `isScrollable` keeps one line that scrolls through the page padding.
 */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  isMultiple = false,
  isScrollable = false,
}) {
  const styles = useStyles(createStyles);

  const group = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          icon={option.icon}
          isSelected={isMultiple ? value.includes(option.value) : value === option.value}
          onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

function createStyles({ spacing }) {
  return {
    group: { flexDirection: 'row', gap: 6 },
    wrapping: { flexWrap: 'wrap' },
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
    scrollContent: { paddingHorizontal: spacing.lg },
  };
}

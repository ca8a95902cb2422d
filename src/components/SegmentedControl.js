import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../theme/typography';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/**
 * Picks one of `options`, each `{ value, label, accessibilityLabel }`. `label` names the group.
 * Segments are equally wide, or with `isProportional` as wide as their labels need.
 */
export function SegmentedControl({ label, options, value, onChange, isProportional, style }) {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            style={[styles.target, isProportional ? styles.proportional : styles.equal]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                align="center"
                color={isSelected ? 'onAction' : 'textSubtle'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    track: {
      flexDirection: 'row',
      borderRadius: radius.button,
      backgroundColor: colors.surfaceRaised,
    },
    target: { minHeight: 46, padding: 3 },
    equal: { flex: 1 },
    proportional: { flexGrow: 1, flexShrink: 1 },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radius.button - 3,
    },
    selected: { backgroundColor: colors.action },
  };
}

import { View } from 'react-native';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { AppPressable } from './AppPressable';
import { DividedList } from './DividedList';

const BORDER_ALPHA_HEX = '99';

/**
 * `tone`, a key of `theme.tones`, colours the border. `isList` puts dividers between the children.
 * With `onPress` the card is a button and needs a `label`.
 */
export function Card({ tone, isList = false, style, children, ...props }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const Container = props.onPress ? AppPressable : View;
  const toneStyle = tone && { borderColor: `${tones[tone].fill}${BORDER_ALPHA_HEX}` };

  return (
    <Container style={[styles.card, isList && styles.list, toneStyle, style]} {...props}>
      {isList ? <DividedList>{children}</DividedList> : children}
    </Container>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    list: { paddingVertical: 0 },
  };
}

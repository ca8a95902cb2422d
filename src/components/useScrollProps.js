import { Platform } from 'react-native';

import { useStyles } from '../theme/ThemeContext';

// iOS has no back button to close the keyboard, so a drag closes it.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';

/** Returns the props of a screen's scroll view: page padding, a gap and keyboard behaviour. */
export function useScrollProps({ hasGap = true } = {}) {
  const styles = useStyles(createStyles);
  return {
    contentContainerStyle: hasGap ? styles.contentWithGap : styles.content,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: KEYBOARD_DISMISS_MODE,
  };
}

function createStyles({ spacing }) {
  const content = { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md };
  return { content, contentWithGap: { ...content, gap: spacing.md } };
}

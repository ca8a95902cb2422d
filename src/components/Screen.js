import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../theme/ThemeContext';
import { useScrollProps } from './useScrollProps';

/**
 * A pinned `header`, a scrolling body and a pinned `footer` for the main action.
 * With `isScrollable={false}` the child is a ScreenList, or a scroll view given `useScrollProps()`.
 * `hasBottomInset` is for screens without the tab bar, which otherwise covers that inset.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasBottomInset,
  scrollRef,
  children,
}) {
  const styles = useStyles(createStyles);
  const scrollProps = useScrollProps();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      {Boolean(header) && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollView ref={scrollRef} style={styles.body} {...scrollProps}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    body: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.sm,
    },
  };
}

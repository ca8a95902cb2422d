import { Platform, View } from 'react-native';

import { openInTab } from '../components/navigationRef';
import { useKeyboardVisibility } from '../components/useKeyboardVisibility';
import { RestDock } from '../screens/session/RestDock';
import { useStyles, useTheme } from '../theme/ThemeContext';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

// iOS has no trait for `tab` or `tablist`, and Android throws on `tabbar`.
const BAR_ROLE_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The dock and the bar are laid out in flow beneath the screens, so they cover nothing. */
export function FloatingTabBar({ state, navigation, insets }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useKeyboardVisibility();
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  function handlePress(route, isSelected) {
    // The selected tab's stack listens to `tabPress` and returns to its root.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { paddingBottom }, isKeyboardVisible && styles.hidden]}>
      <RestDock onOpenSession={() => openInTab('TodayTab', 'Session')} />
      <View {...BAR_ROLE_PROPS} collapsable={false} style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tab={TABS[route.name]}
            isSelected={index === state.index}
            onPress={() => handlePress(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

function createStyles({ colors, floatingShadow, radius, spacing, tabBarHeight }) {
  return {
    container: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
    hidden: { display: 'none' },
    bar: {
      flexDirection: 'row',
      height: tabBarHeight,
      padding: 6,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: floatingShadow,
    },
  };
}

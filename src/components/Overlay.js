import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../theme/ThemeContext';
import { Portal } from './Portal';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useAnnouncement } from './useAnnouncement';

const ENTER_DURATION_MS = 200;
const ENTER_OFFSET = 48;

/**
 * A modal layer, open while mounted. `onClose` is called by the backdrop, by Android's back button
 * and when its screen loses the focus, as after a notification press.
 */
export function Overlay(props) {
  const navigation = useContext(NavigationContext);
  const closeOverlay = useEffectEvent(() => props.onClose());

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useAnnouncement(props.label);

  useEffect(() => navigation?.addListener('blur', () => closeOverlay()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <OverlayLayer {...props} />
    </Portal>
  );
}

function OverlayLayer({ label, role = 'dialog', placement, panelStyle, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const progress = useAnimatedNumber(1, { initialValue: 0, durationMs: ENTER_DURATION_MS });
  const backdropMotion = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelMotion = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * ENTER_OFFSET }],
  }));

  return (
    <View style={[styles.layer, styles[placement], { paddingTop: insets.top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropMotion]}>
        <Pressable
          testID="overlay-backdrop"
          accessible={false}
          tabIndex={-1}
          importantForAccessibility="no"
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </Animated.View>
      {/* VoiceOver's escape gesture needs a native view, and the layer is flattened away. */}
      <Animated.View
        role={role}
        aria-label={label}
        aria-modal
        style={[styles.panel, panelStyle, panelMotion]}
        onAccessibilityEscape={onClose}
      >
        {children}
      </Animated.View>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    layer: { flex: 1 },
    bottom: { justifyContent: 'flex-end' },
    center: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
    backdrop: { backgroundColor: colors.backdrop },
    panel: { flexShrink: 1, marginTop: spacing.lg, backgroundColor: colors.surface },
  };
}

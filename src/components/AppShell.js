import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { useAppStore, useSelector } from '../store/StoreContext';
import { useStyles, useTheme } from '../theme/ThemeContext';
import { useAppFonts } from '../theme/useAppFonts';
import { ConfirmProvider } from './ConfirmProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { OverlayHost } from './OverlayHost';
import { ToastHost } from './ToastHost';

/**
 * Renders `children` once fonts and data are loaded, under the overlays and toasts.
 * Edge-to-edge Android, like iOS, does not resize the window for the keyboard, so the one
 * KeyboardAvoidingView here does it for every screen and sheet.
 */
export function AppShell({ children }) {
  const { splashScreen, systemUi } = useAppStore().services;
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const areFontsLoaded = useAppFonts();
  const isDataLoaded = useSelector((state) => state.isLoaded);
  const themePreference = useSelector((state) => state.settings.theme);
  const isReady = areFontsLoaded && isDataLoaded;

  useEffect(() => {
    systemUi.setTheme(themePreference);
  }, [systemUi, themePreference]);

  useEffect(() => {
    systemUi.setBackgroundColor(theme.colors.background);
  }, [systemUi, theme]);

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  if (!isReady) return null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ErrorBoundary>
        <OverlayHost>
          <ConfirmProvider>{children}</ConfirmProvider>
        </OverlayHost>
      </ErrorBoundary>
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

function createStyles({ colors }) {
  return { root: { flex: 1, backgroundColor: colors.background } };
}

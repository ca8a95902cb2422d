import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createFormatter } from '../i18n/format';
import { FormatContext } from '../i18n/useFormat';
import { StoreContext } from '../store/StoreContext';
import { ThemeContext } from '../theme/ThemeContext';
import { resolveTheme } from '../theme/themes';

/** Provides gestures, safe areas, the store, translations, the formatter and the theme. */
export function AppProviders({ store, children }) {
  const language = useStore(store, (state) => state.settings.language);
  const themePreference = useStore(store, (state) => state.settings.theme);
  const today = useStore(store, (state) => state.today);
  const theme = resolveTheme(themePreference, useColorScheme());

  const formatter = useMemo(() => {
    const preferences = store.services.locale.getPreferences();
    return createFormatter({ t: store.i18n.getFixedT(language), language, preferences, today });
  }, [store, language, today]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreContext value={store}>
          <I18nextProvider i18n={store.i18n}>
            <FormatContext value={formatter}>
              <ThemeContext value={theme}>{children}</ThemeContext>
            </FormatContext>
          </I18nextProvider>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

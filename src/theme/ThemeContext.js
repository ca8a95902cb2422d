import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME } from './themes';

export const ThemeContext = createContext(DARK_THEME);

const stylesByFactory = new WeakMap();

function getStyles(createStyles, theme) {
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, {});
  const stylesByThemeName = stylesByFactory.get(createStyles);
  stylesByThemeName[theme.name] ??= StyleSheet.create(createStyles(theme));
  return stylesByThemeName[theme.name];
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns the style sheet of `createStyles(theme)`, built once per factory and theme. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const ThemeContext = createContext(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

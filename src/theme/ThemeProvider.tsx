import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { ColorSchemeSetting } from '../types/device';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './ThemeContext';

interface Props {
  colorScheme: ColorSchemeSetting;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: Props): ReactNode {
  const deviceScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? deviceScheme : colorScheme) !== 'light';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useTheme } from '../theme';
import type { TerminalAppearance } from '../types/terminalTheme';
import { useServices } from './useServices';
import { useResolvedTheme } from './useTerminalThemes';

/** Returns the same object until the theme or a terminal setting changes. */
export function useTerminalAppearance(serverId?: string): TerminalAppearance {
  const theme = useResolvedTheme(useTheme().isDark ? 'dark' : 'light', serverId);
  const settings = useStore(useServices().terminalSettings.store);
  return useMemo(() => ({ ...settings, theme }), [settings, theme]);
}

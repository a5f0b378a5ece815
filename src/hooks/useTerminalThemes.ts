import { useMemo } from 'react';
import { BUILT_IN_THEMES, type AppAppearance } from '../services/terminalThemes/builtInThemes';
import type { CreditedTheme } from '../services/terminalThemes/palette';
import type { TerminalTheme } from '../types/terminalTheme';
import { useRecord, useRecords } from './useRecords';
import { useServices } from './useServices';

/** Returns the user's themes, then the built-in ones. */
export function useTerminalThemes(): TerminalTheme[] {
  const customThemes = useRecords(useServices().terminalThemes.customThemes);
  return useMemo(() => [...customThemes, ...BUILT_IN_THEMES], [customThemes]);
}

export function useResolvedTheme(appearance: AppAppearance, serverId?: string): CreditedTheme {
  const { terminalThemes, servers } = useServices();
  // Subscribes to the records that resolveTheme reads.
  useRecords(terminalThemes.customThemes);
  useRecords(terminalThemes.choices);
  useRecord(servers, serverId);
  return terminalThemes.resolveTheme(appearance, serverId);
}

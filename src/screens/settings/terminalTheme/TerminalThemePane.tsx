import type { ReactNode } from 'react';

export function useTerminalThemeSummary(): string {
  return '';
}

export function TerminalThemePane(): ReactNode {
  return null;
}

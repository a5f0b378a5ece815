import type { ReactNode } from 'react';

export function useAppLockSummary(): string {
  return '';
}

export function AppLockPane(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function useSyncSummary(): string {
  return '';
}

export function SyncPane(): ReactNode {
  return null;
}

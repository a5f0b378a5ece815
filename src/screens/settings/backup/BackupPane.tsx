import type { ReactNode } from 'react';

export function useBackupSummary(): string {
  return '';
}

export function BackupPane(): ReactNode {
  return null;
}

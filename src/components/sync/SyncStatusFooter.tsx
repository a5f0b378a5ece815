import type { ReactNode } from 'react';

export function SyncStatusFooter(_props: { isCompact: boolean }): ReactNode {
  return null;
}

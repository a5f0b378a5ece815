import type { ReactNode } from 'react';

export function MetricsTab(_props: { serverId: string }): ReactNode {
  return null;
}

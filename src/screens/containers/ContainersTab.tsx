import type { ReactNode } from 'react';

export function ContainersTab(_props: { serverId: string }): ReactNode {
  return null;
}

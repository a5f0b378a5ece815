import type { ReactNode } from 'react';

export function TerminalTab(_props: { serverId: string }): ReactNode {
  return null;
}

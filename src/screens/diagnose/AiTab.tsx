import type { ReactNode } from 'react';

export function AiTab(_props: { serverId: string }): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function FilesTab(_props: { serverId: string }): ReactNode {
  return null;
}

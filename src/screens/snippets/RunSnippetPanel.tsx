import type { ReactNode } from 'react';

export function RunSnippetPanel(_props: {
  serverId: string;
  target: unknown;
  onClose(): void;
}): ReactNode {
  return null;
}

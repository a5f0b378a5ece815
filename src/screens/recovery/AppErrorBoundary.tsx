import type { ReactNode } from 'react';

export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}

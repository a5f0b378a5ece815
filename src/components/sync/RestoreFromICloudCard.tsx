import type { ReactNode } from 'react';

export function RestoreFromICloudCard(): ReactNode {
  return null;
}

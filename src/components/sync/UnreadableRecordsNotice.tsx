import type { ReactNode } from 'react';

export function UnreadableRecordsNotice(_props: { collection: unknown }): ReactNode {
  return null;
}

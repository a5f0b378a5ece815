import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';

export function BatchRunScreen(_props: ScreenProps<'BatchRun'>): ReactNode {
  return null;
}

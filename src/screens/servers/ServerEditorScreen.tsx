import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';

export function ServerEditorScreen(_props: ScreenProps<'ServerEditor'>): ReactNode {
  return null;
}

import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';

export function KeysScreen(_props: ScreenProps<'Keys'>): ReactNode {
  return null;
}

import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';

export function SnippetsScreen(_props: ScreenProps<'Snippets'>): ReactNode {
  return null;
}

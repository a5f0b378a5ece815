import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/routes';

export function ThemeEditorScreen(_props: ScreenProps<'ThemeEditor'>): ReactNode {
  return null;
}

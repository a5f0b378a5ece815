import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';

export function SnippetEditorScreen(_props: ScreenProps<'SnippetEditor'>): ReactNode {
  return null;
}

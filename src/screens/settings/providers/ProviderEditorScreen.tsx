import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/routes';

export function ProviderEditorScreen(_props: ScreenProps<'ProviderEditor'>): ReactNode {
  return null;
}

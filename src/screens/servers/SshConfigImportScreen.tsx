import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';

export function SshConfigImportScreen(_props: ScreenProps<'SshConfigImport'>): ReactNode {
  return null;
}

import type { ReactNode } from 'react';
import type { TerminalInputProps } from '../../src/types/nativeViews';

export function TextareaTerminalInput(_props: TerminalInputProps): ReactNode {
  return null;
}

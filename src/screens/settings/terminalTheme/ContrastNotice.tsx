import Contrast from 'lucide-react-native/icons/contrast';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import { getColorName, listLowContrastColors } from '../../../services/terminalThemes/themeColors';
import type { TerminalTheme } from '../../../types/terminalTheme';

export function ContrastNotice({ theme }: { theme: TerminalTheme }): ReactNode {
  const colorNames = listLowContrastColors(theme).map(getColorName);
  if (colorNames.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Contrast}
      title="Low contrast"
      message={`Hard to read on this background: ${colorNames.join(', ')}.`}
    />
  );
}

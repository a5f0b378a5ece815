import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { SegmentedControl, type Segment } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { useTerminalAppearance } from '../../../hooks/useTerminalAppearance';
import { useResolvedTheme } from '../../../hooks/useTerminalThemes';
import type { AppAppearance } from '../../../services/terminalThemes/builtInThemes';
import { useTheme } from '../../../theme';
import { PreviewScrollView } from './PreviewScrollView';
import { ThemeGallery } from './ThemeGallery';
import { ThemePreview } from './ThemePreview';

const APPEARANCE_SEGMENTS: Segment<AppAppearance>[] = [
  { value: 'dark', label: 'In dark mode', icon: Moon },
  { value: 'light', label: 'In light mode', icon: Sun },
];

export function useTerminalThemeSummary(): string {
  const { theme, fontSize } = useTerminalAppearance();
  return `${theme.name} · ${fontSize} pt`;
}

export function TerminalThemePane(): ReactNode {
  const { terminalThemes } = useServices();
  const currentAppearance = useTheme().isDark ? 'dark' : 'light';
  const [selectedAppearance, setSelectedAppearance] = useState<AppAppearance | null>(null);
  const appearance = selectedAppearance ?? currentAppearance;
  const theme = useResolvedTheme(appearance);
  return (
    <PreviewScrollView preview={<ThemePreview theme={theme} />}>
      <SegmentedControl
        accessibilityLabel="Choose the theme for"
        segments={APPEARANCE_SEGMENTS}
        value={appearance}
        onChange={setSelectedAppearance}
        isStretched
      />
      <ThemeGallery
        selectedThemeId={theme.id}
        chooseTheme={themeId => terminalThemes.chooseTheme(appearance, themeId)}
      />
    </PreviewScrollView>
  );
}

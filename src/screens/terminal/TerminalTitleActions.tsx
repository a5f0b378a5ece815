import Braces from 'lucide-react-native/icons/braces';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Palette from 'lucide-react-native/icons/palette';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import type { TerminalSession } from '../../services/terminal/TerminalSession';
import type { MenuItem } from '../../stores/Dialogs';
import { ServerTitleActions } from '../serverDetail/titleBarSlots';
import { TerminalThemeSheet } from '../settings/terminalTheme/TerminalThemeSheet';
import type { PanelName } from './TerminalPanel';
import { TabCountButton } from './TerminalTabStrip';
import { useClipboardActions } from './useClipboardActions';
import type { TerminalFocus } from './useTerminalFocus';

interface Props {
  serverId: string;
  session: TerminalSession;
  focus: TerminalFocus;
  isSearching: boolean;
  onTogglePanel(panelName: PanelName): void;
}

export function TerminalTitleActions({
  serverId,
  session,
  focus,
  isSearching,
  onTogglePanel,
}: Props): ReactNode {
  const { isCompact } = useLayout();
  const { pasteClipboard } = useClipboardActions(session);
  const [isThemeSheetOpen, setIsThemeSheetOpen] = useState(false);

  const compactItems: MenuItem[] = [
    { label: 'Run snippet', icon: Braces, onSelect: () => onTogglePanel('snippets') },
    { label: 'Find', icon: Search, onSelect: () => onTogglePanel('search') },
    { label: 'Terminal theme', icon: Palette, onSelect: () => setIsThemeSheetOpen(true) },
  ];
  const menuItems: MenuItem[] = [
    ...(isCompact ? compactItems : []),
    { label: 'Paste', icon: ClipboardPaste, onSelect: pasteClipboard },
    {
      label: 'Clear scrollback',
      icon: Eraser,
      onSelect: () => session.model.input.clearScrollback(),
    },
  ];

  return (
    <>
      <ServerTitleActions serverId={serverId} menuItems={menuItems}>
        {/* An iPad's keyboard has a key of its own for this. */}
        {isCompact && focus.isFocused && (
          <IconButton
            icon={KeyboardOff}
            accessibilityLabel="Hide keyboard"
            onPress={() => focus.setFocusRequested(false)}
          />
        )}
        {isCompact ? (
          <TabCountButton serverId={serverId} activeTabId={session.id} />
        ) : (
          <>
            <IconButton
              icon={Search}
              accessibilityLabel="Find"
              isSelected={isSearching}
              onPress={() => onTogglePanel('search')}
            />
            <IconButton
              icon={Palette}
              accessibilityLabel="Terminal theme"
              isSelected={isThemeSheetOpen}
              onPress={() => setIsThemeSheetOpen(!isThemeSheetOpen)}
            />
          </>
        )}
      </ServerTitleActions>
      {isThemeSheetOpen && (
        <TerminalThemeSheet serverId={serverId} onClose={() => setIsThemeSheetOpen(false)} />
      )}
    </>
  );
}

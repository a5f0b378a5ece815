import { useServices } from '../../hooks/useServices';
import type { Shortcut, ShortcutName } from '../../services/terminal/input/hardwareKeys';
import type { TerminalSession } from '../../services/terminal/TerminalSession';
import type { PanelName } from './TerminalPanel';
import { useClipboardActions } from './useClipboardActions';
import { useFontSize } from './useFontSize';
import { useTabActions } from './useTabActions';

/** Returns the function that performs a Cmd shortcut. */
export function useShortcutHandler(
  serverId: string,
  session: TerminalSession,
  togglePanel: (panelName: PanelName) => void,
): (shortcut: Shortcut) => void {
  const terminals = useServices().terminals.getServerTerminals(serverId);
  const { copySelection, pasteClipboard, selectAll } = useClipboardActions(session);
  const { openTab, closeTab } = useTabActions(serverId);
  const { getFontSize, setFontSize } = useFontSize();

  const handlers: Record<ShortcutName, () => void> = {
    copy: copySelection,
    paste: pasteClipboard,
    selectAll,
    clear: () => session.model.input.clearScrollback(),
    find: () => togglePanel('search'),
    askAi: () => togglePanel('askAi'),
    runSnippet: () => togglePanel('snippets'),
    newTab: openTab,
    closeTab: () => closeTab(session.id),
    previousTab: () => terminals.selectAdjacentTab(-1),
    nextTab: () => terminals.selectAdjacentTab(1),
    increaseFontSize: () => setFontSize(getFontSize() + 1),
    decreaseFontSize: () => setFontSize(getFontSize() - 1),
  };

  return shortcut => {
    if ('name' in shortcut) {
      handlers[shortcut.name]();
    } else if (shortcut.tabIndex < terminals.sessions.length) {
      terminals.selectTab(terminals.sessions[shortcut.tabIndex].id);
    }
  };
}

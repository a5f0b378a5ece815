import { useMemo, useState, type ReactNode } from 'react';
import { AnswerSheet } from '../../components/ai/AnswerSheet';
import { Fill } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useTerminalCommandTarget } from '../../hooks/useTerminalCommandTarget';
import { TerminalKeyboard } from '../../services/terminal/input/TerminalKeyboard';
import type { TerminalSession } from '../../services/terminal/TerminalSession';
import type { CommandTarget } from '../../types/commandTarget';
import { KeyAccessoryBar } from './KeyAccessoryBar';
import { SessionNotice } from './SessionNotice';
import { TerminalPanel, type PanelName } from './TerminalPanel';
import { TerminalTabStrip } from './TerminalTabStrip';
import { TerminalTitleActions } from './TerminalTitleActions';
import { TerminalView } from './TerminalView';
import { useClipboardActions } from './useClipboardActions';
import { useShortcutHandler } from './useShortcutHandler';
import { useTerminalFocus, type TerminalFocus } from './useTerminalFocus';

/** The terminal takes the keyboard after a command, or a sudo password would be typed into Ask AI. */
function useFocusingTarget(serverId: string, { setFocusRequested }: TerminalFocus): CommandTarget {
  const target = useTerminalCommandTarget(serverId);
  return useMemo(() => {
    function focusIfSent(wasSent: boolean): boolean {
      if (wasSent) {
        setFocusRequested(true);
      }
      return wasSent;
    }
    return {
      ...target,
      runCommand: command => target.runCommand(command).then(focusIfSent),
      insertCommand: command => target.insertCommand(command).then(focusIfSent),
    };
  }, [setFocusRequested, target]);
}

/** The active terminal with its tabs, panels and key bar. It stays mounted when the tab changes. */
export function TerminalWorkspace({
  serverId,
  session,
}: {
  serverId: string;
  session: TerminalSession;
}): ReactNode {
  const { isCompact } = useLayout();
  const focus = useTerminalFocus();
  const target = useFocusingTarget(serverId, focus);
  const keyboard = useMemo(() => new TerminalKeyboard(session.model.input), [session]);
  const [panelName, setPanelName] = useState<PanelName | null>(null);
  const [textToExplain, setTextToExplain] = useState<string | null>(null);
  const { pasteClipboard } = useClipboardActions(session);
  const handleShortcut = useShortcutHandler(serverId, session, togglePanel);

  function showPanel(name: PanelName | null): void {
    setPanelName(name);
    focus.setFocusRequested(name === null);
  }

  function togglePanel(name: PanelName): void {
    showPanel(name === panelName ? null : name);
  }

  function explainText(text: string): void {
    setTextToExplain(text);
    focus.setFocusRequested(false);
  }

  return (
    <Fill>
      <TerminalTitleActions
        serverId={serverId}
        session={session}
        focus={focus}
        isSearching={panelName === 'search'}
        onTogglePanel={togglePanel}
      />
      {!isCompact && <TerminalTabStrip serverId={serverId} activeTabId={session.id} />}
      <SessionNotice serverId={serverId} session={session} />
      <TerminalView
        serverId={serverId}
        session={session}
        keyboard={keyboard}
        focus={focus}
        onShortcut={handleShortcut}
        onExplain={explainText}
      />
      {panelName && (
        <TerminalPanel
          name={panelName}
          serverId={serverId}
          model={session.model}
          target={target}
          onClose={() => showPanel(null)}
        />
      )}
      <KeyAccessoryBar
        keyboard={keyboard}
        onShowKeyboard={() => focus.setFocusRequested(true)}
        onPaste={pasteClipboard}
        onTogglePanel={togglePanel}
      />
      {textToExplain !== null && (
        <AnswerSheet
          key={textToExplain}
          serverId={serverId}
          purpose="explain"
          title="Explain"
          question="Explain this terminal output."
          attachment={textToExplain}
          target={target}
          onClose={() => setTextToExplain(null)}
        />
      )}
    </Fill>
  );
}

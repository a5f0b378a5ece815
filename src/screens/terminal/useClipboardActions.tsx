import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { CodeBlock } from '../../components/code/CodeBlock';
import { useCopyText } from '../../hooks/useCopyText';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { findContentRange } from '../../services/terminal/display/textRanges';
import { sanitizePaste } from '../../services/terminal/input/pasteEncoding';
import { assertShellIsOpen } from '../../services/terminal/ShellChannel';
import type { TerminalSession } from '../../services/terminal/TerminalSession';
import { formatCount } from '../../utils/format';

const PREVIEW_LINE_COUNT = 6;
const PREVIEW_LINE_LENGTH = 200;

interface ClipboardActions {
  copySelection(): void;
  shareSelection(): void;
  selectAll(): void;
  pasteClipboard(): void;
}

function renderPreview(lines: string[]): ReactNode {
  const shownLines = lines
    .slice(0, PREVIEW_LINE_COUNT)
    .map(line =>
      line.length > PREVIEW_LINE_LENGTH ? `${line.slice(0, PREVIEW_LINE_LENGTH)}…` : line,
    );
  const hiddenCount = lines.length - shownLines.length;
  const suffix = hiddenCount > 0 ? `\n… and ${formatCount(hiddenCount, 'more line')}` : '';
  return <CodeBlock code={shownLines.join('\n') + suffix} language="text" />;
}

export function useClipboardActions(session: TerminalSession): ClipboardActions {
  const { clipboard, system } = useServices().platform;
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const { viewport, input } = session.model;

  function confirmPaste(text: string): Promise<boolean> {
    const lines = text.replace(/\n$/, '').split('\n');
    return dialogs.confirmAction({
      icon: ClipboardPaste,
      title: `Paste ${formatCount(lines.length, 'line')}?`,
      message: 'A shell may run each line as soon as it arrives.',
      details: renderPreview(lines),
      confirmLabel: 'Paste',
    });
  }

  async function pasteClipboard(): Promise<void> {
    const { shell } = session;
    const text = sanitizePaste(await clipboard.getText());
    if (text === '') {
      dialogs.showToast('The clipboard has no text');
    } else if (!input.canPasteExecute(text) || (await confirmPaste(text))) {
      assertShellIsOpen(shell);
      input.sendPaste(text);
    }
  }

  function copySelection(): void {
    if (viewport.getSelection()) {
      copyText(viewport.getSelectedText());
      viewport.setSelection(null);
    }
  }

  return {
    copySelection,
    shareSelection: () => system.shareText(viewport.getSelectedText()).catch(dialogs.showError),
    selectAll: () => viewport.setSelection(findContentRange(viewport.buffer)),
    pasteClipboard: () => pasteClipboard().catch(dialogs.showError),
  };
}

import { AppError } from '../../utils/errors/AppError';
import { encodePaste, normalizeFileText } from './input/pasteEncoding';

/** Controls (but tab and line feed), and the bidirectional, zero-width, filler and tag characters. */
const HIDDEN_CHARACTER_PATTERN =
  /[\x00-\x08\x0b-\x1f\x7f-\x9f\xad\u061c\u115f\u1160\u180e\u200b-\u200f\u2028-\u202e\u2060-\u206f\u3164\ufeff\uffa0\ufff9-\ufffb]|\u034f|\udb40/;

/** Ctrl+V makes a POSIX line editor insert a tab instead of completing a word. */
const QUOTED_TAB = '\x16\t';

export interface CommandContext {
  /** The name of the shell at the prompt, or null if no prompt was recognised. */
  shellName: string | null;
  isBracketedPasteOn: boolean;
  hasTrustedBracketedPaste: boolean;
}

function normalizeCommand(command: string): string {
  const lines = normalizeFileText(command).split('\n');
  while (lines.length > 1 && lines[lines.length - 1].trim() === '') {
    lines.pop();
  }
  return lines.join('\n');
}

/** Throws unless the user can see every character of `command`. */
export function assertCommandIsVisible(command: string): void {
  const index = normalizeCommand(command).search(HIDDEN_CHARACTER_PATTERN);
  if (index >= 0) {
    throw new AppError('terminalCommandHidden', `command has a hidden character at index ${index}`);
  }
}

/** Outside a bracketed paste, a line feed executes and a tab completes. */
export function canInsertCommand(command: string, hasTrustedBracketedPaste: boolean): boolean {
  return hasTrustedBracketedPaste || !/[\n\t]/.test(normalizeCommand(command));
}

/** Returns the input that types `command` without executing it, or null if there is none. */
export function encodeInsertion(command: string, context: CommandContext): string | null {
  return canInsertCommand(command, context.hasTrustedBracketedPaste)
    ? encodePaste(normalizeCommand(command), context.isBracketedPasteOn)
    : null;
}

/**
 * Returns the input that executes `command`. Where several lines cannot be pasted, they are typed as
 * one block. Otherwise a program in the first line, such as sudo, would read the others as its input.
 */
export function encodeExecution(command: string, context: CommandContext): string {
  const text = normalizeCommand(command);
  const { shellName, isBracketedPasteOn, hasTrustedBracketedPaste } = context;
  const hasSeveralLines = text.includes('\n');
  if (!canInsertCommand(text, hasTrustedBracketedPaste)) {
    if (/^(ba|da|a|z|m?k)?sh$/.test(shellName ?? '')) {
      const block = hasSeveralLines ? `{\n${text}\n}` : text;
      return `${encodePaste(block.replace(/\t/g, QUOTED_TAB), false)}\r`;
    }
    if (/^(powershell|pwsh)/i.test(shellName ?? '')) {
      const block = hasSeveralLines ? `. {\n${text}\n}` : text;
      return `${encodePaste(block.replace(/\t/g, ' '), false)}\r`;
    }
  }
  return `${encodePaste(text, isBracketedPasteOn)}\r`;
}

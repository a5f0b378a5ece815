import { encodeUtf8 } from '../../utils/bytes';
import { AppError } from '../../utils/errors/AppError';
import { removeHiddenCharacters } from '../ai/hiddenCharacters';
import { quoteShellArgument } from '../remote/shellQuoting';
import { encodePaste, normalizeFileText } from './input/pasteEncoding';

/** Ctrl+V makes a POSIX line editor insert a tab instead of completing a word. */
const QUOTED_TAB = '\x16\t';

/** An escaped character, a quoted string or a comment. */
const QUOTED_TEXT_PATTERN = /\\[^]|'[^']*'|"(?:\\[^]|[^"\\])*"|(?:^|\s)#.*/g;
const HISTORY_REFERENCE_PATTERN = /![^\s=]|^\^/m;
const COMMENT_PATTERN = /(^|[\s;])#/;

/** An escaped character, or a `!` that csh expands, which it does even inside single quotes. */
const CSH_HISTORY_PATTERN = /\\.|!(?![\s=(~])/g;

/** BusyBox silently drops a line's input after about 1 KB, and dash's tty after 4 KB. */
const MAX_MINIMAL_SHELL_LINE_BYTES = 1000;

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

/**
 * At a prompt, bash, zsh and csh replace `!x` with an earlier command, zsh passes a comment on as
 * arguments, and fish drops tabs. `eval` reads the text as a script does, which is how it was reviewed.
 */
function preventPromptExpansion(text: string, shellName: string | null): string {
  if (shellName === 'csh' || shellName === 'tcsh') {
    return text.replace(CSH_HISTORY_PATTERN, match => (match === '!' ? '\\!' : match));
  }
  if (shellName === 'fish' && text.includes('\t')) {
    return `eval '${text.replace(/['\\]/g, '\\$&').replace(/\t/g, "'\\t'")}'`;
  }
  if (shellName !== 'bash' && shellName !== 'zsh') {
    return text;
  }
  const expandableText = text.replace(QUOTED_TEXT_PATTERN, match =>
    match.startsWith('"') ? match : '_',
  );
  const isAltered =
    HISTORY_REFERENCE_PATTERN.test(expandableText) ||
    (shellName === 'zsh' && COMMENT_PATTERN.test(text));
  return isAltered ? `eval ${quoteShellArgument(text)}` : text;
}

/** Throws unless the user can see every character of `command`. */
export function assertCommandIsVisible(command: string): void {
  const text = normalizeCommand(command);
  if (removeHiddenCharacters(text) !== text) {
    throw new AppError('terminalCommandHidden', 'command has a control or invisible character');
  }
}

/** Throws if the shell could cut a line of `command` short, and then execute what is left. */
export function assertCommandFitsShell(command: string, context: CommandContext): void {
  const isMinimalShell =
    /^(da|a)?sh$/.test(context.shellName ?? '') && !context.hasTrustedBracketedPaste;
  const isTooLong = (line: string): boolean =>
    encodeUtf8(line).length > MAX_MINIMAL_SHELL_LINE_BYTES;
  if (isMinimalShell && command.split('\n').some(isTooLong)) {
    throw new AppError(
      'terminalCommandTooLong',
      `command has a line above ${MAX_MINIMAL_SHELL_LINE_BYTES} bytes, and shellName is ${context.shellName}`,
    );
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
  const { shellName, isBracketedPasteOn, hasTrustedBracketedPaste } = context;
  const text = preventPromptExpansion(normalizeCommand(command), shellName);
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

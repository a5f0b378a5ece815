import type { SnippetLanguage } from '../../types/snippet';
import { findFirstStatement, startsWithPrompt } from '../ai/reply/shellText';
import { isShellLanguage } from './interpreter';

/** A shell would read the fences as backticks, and run the script's output as a command. */
const MARKDOWN_CODE_BLOCK = /^\s*```[\w-]*[ \t]*\n([^]*)\n[ \t]*```\s*$/;

/** Python refuses an indented script, and a shell does not find an indented heredoc terminator. */
function removeCommonIndentation(script: string): string {
  const lines = script.split('\n');
  const codeLines = lines.filter(line => line.trim() !== '');
  const indentation = /^[ \t]+/.exec(codeLines[0] ?? '')?.[0];
  return indentation && codeLines.every(line => line.startsWith(indentation))
    ? lines.map(line => line.slice(indentation.length)).join('\n')
    : script;
}

/** Removes what copying from a chat or a document adds around a script. */
export function unwrapPastedScript(body: string): string {
  return removeCommonIndentation(MARKDOWN_CODE_BLOCK.exec(body)?.[1] ?? body);
}

/** In a copied terminal session, each line of output would run as a command. */
export function isTerminalTranscript(script: string, language: SnippetLanguage): boolean {
  const hasPrompts = isShellLanguage(language) || language === 'powershell';
  return hasPrompts && startsWithPrompt(findFirstStatement(script) ?? '');
}

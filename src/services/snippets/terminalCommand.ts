import type { OsFamily } from '../../types/server';
import type { SnippetLanguage } from '../../types/snippet';
import { encodeBase64, encodeUtf8 } from '../../utils/bytes';
import { AppError } from '../../utils/errors/AppError';
import {
  assertRunsOnWindows,
  isShellLanguage,
  needsScriptFile,
  resolveInterpreter,
  type Interpreter,
} from './interpreter';
import { SNIPPET_LANGUAGES } from './languages';
import { buildScriptFileCommand } from './scriptFile';

/** The longest command line of cmd. */
const MAX_WINDOWS_COMMAND_LENGTH = 8191;

/** Inside single quotes, fish interprets a backslash and tcsh a `!`. A C locale drops non-ASCII keys. */
const NON_PORTABLE_CHARACTERS = /[\\!]|[^\t\n -~]+/g;

/** One script line, or a part that stays below the 1,024 characters of BusyBox's line editor. */
const PRINTF_ARGUMENT = /(?:\\0\d{3}|\\t|[^\\]){1,150}(?:\\n)?|\\n/g;

/** Every shell keeps the backslash of printf's `\n`, `\t` and `\0` inside either kind of quotes. */
const NEEDS_SINGLE_QUOTES = /["$`!]|\\(?![nt0])/;
const NEEDS_ESCAPE_OUTSIDE_QUOTES = /['!]|\\(?![nt0])/g;

/** Quotes `word` so that POSIX shells, fish and tcsh all read the same text. */
function quotePortably(word: string): string {
  if (/^[\w./-]+$/.test(word)) {
    return word;
  }
  if (word.includes("'") && !NEEDS_SINGLE_QUOTES.test(word)) {
    return `"${word}"`;
  }
  return `'${word.replace(NEEDS_ESCAPE_OUTSIDE_QUOTES, "'\\$&'")}'`;
}

/** Returns the arguments from which `printf %b` prints `script`. */
function encodePrintfArguments(script: string): string[] {
  const escapedScript = script
    .replace(NON_PORTABLE_CHARACTERS, text =>
      Array.from(encodeUtf8(text), byte => `\\0${byte.toString(8).padStart(3, '0')}`).join(''),
    )
    .replaceAll('\t', '\\t')
    .replaceAll('\n', '\\n');
  return escapedScript.match(PRINTF_ARGUMENT) ?? [];
}

function buildWindowsCommand(script: string): string {
  const codeUnits = Uint16Array.from({ length: script.length }, (_, index) =>
    script.charCodeAt(index),
  );
  const command = `powershell -NoProfile -EncodedCommand ${encodeBase64(new Uint8Array(codeUnits.buffer))}`;
  if (command.length > MAX_WINDOWS_COMMAND_LENGTH) {
    throw new AppError(
      'snippetTooLongForTerminal',
      `command length ${command.length} exceeds ${MAX_WINDOWS_COMMAND_LENGTH}`,
    );
  }
  return command;
}

/** Returns a command that takes the script as its next argument, or null if the script must be a file. */
function buildInlineCommand({ commandWords, language, hasShebang }: Interpreter): string | null {
  // A shell script with a shebang was written as a file, and may compare `$0` with `BASH_SOURCE`.
  if (language === null || (hasShebang && isShellLanguage(language))) {
    return null;
  }
  return [...commandWords, SNIPPET_LANGUAGES[language].inlineOption].map(quotePortably).join(' ');
}

/** Returns a command that runs the output of `printCommand`, which receives the arguments that follow. */
function buildLauncher(interpreter: Interpreter, printCommand: string): string {
  const inlineCommand = buildInlineCommand(interpreter);
  const program = interpreter.commandWords.map(quotePortably).join(' ');
  const launcher = inlineCommand
    ? `${inlineCommand} "$(${printCommand})"`
    : `{ (${printCommand}) | ${program} /dev/fd/3 3<&0 <&4 4<&-; } 4<&0`;
  return `sh -c ${quotePortably(launcher)} sh`;
}

/**
 * Returns the text to type at any login shell's prompt to run `script`. It runs in a child process,
 * so `exit` and `set -e` leave the user's shell alone, and its stdin is the terminal.
 */
export function buildTerminalCommand(
  script: string,
  language: SnippetLanguage,
  osFamily: OsFamily,
): string {
  const interpreter = resolveInterpreter(script, language);
  if (osFamily === 'windows') {
    assertRunsOnWindows(interpreter);
    return buildWindowsCommand(script);
  }
  const inlineCommand = buildInlineCommand(interpreter);
  const printfArguments = encodePrintfArguments(script);
  if (inlineCommand && printfArguments[0] === script) {
    return `${inlineCommand} ${quotePortably(script)}`;
  }
  return [buildLauncher(interpreter, 'printf %b "$@"'), ...printfArguments.map(quotePortably)].join(
    ' \\\n',
  );
}

/** Like `buildTerminalCommand`, for a script in a temporary file, which the command deletes. */
export function buildStagedCommand(
  script: string,
  language: SnippetLanguage,
  path: string,
): string {
  const interpreter = resolveInterpreter(script, language);
  const program = interpreter.commandWords.map(quotePortably).join(' ');
  const launcher = needsScriptFile(script, interpreter)
    ? `sh -c ${quotePortably(buildScriptFileCommand(program))} sh`
    : buildLauncher(interpreter, 'cat "$1" && rm "$1"');
  return `${launcher} ${quotePortably(path)}`;
}

import { snippetLanguageSchema, type SnippetLanguage } from '../../types/snippet';
import { AppError } from '../../utils/errors/AppError';
import { SNIPPET_LANGUAGES } from './languages';

const SHEBANG = /^\s*#![ \t]*(\S.*)/;
/** `env` itself, its options and its assignments. */
const ENV_WORD = /(^|\/)env$|^-|=/;

/** `exec sudo "$0" "$@"` or `bash "${BASH_SOURCE[0]}"`. A `$0` in single quotes belongs to awk. */
const SELF_INVOCATION =
  /\b(?:exec|sudo|doas|flock|nohup|bash|zsh|sh) [^\n|']{0,200}\$\{?(?:0|BASH_SOURCE)\b/;

export interface Interpreter {
  commandWords: string[];
  programName: string;
  /** Null if the shebang names a program that the app does not know. */
  language: SnippetLanguage | null;
  hasShebang: boolean;
}

/** Returns the program that runs `script`. A shebang takes precedence over `language`. */
export function resolveInterpreter(script: string, language: SnippetLanguage): Interpreter {
  const shebangWords = SHEBANG.exec(script)?.[1].trim().split(/\s+/);
  const commandWords = shebangWords ?? SNIPPET_LANGUAGES[language].commandWords;
  const programPath = commandWords.find(word => !ENV_WORD.test(word)) ?? commandWords[0];
  const programName = programPath.slice(programPath.lastIndexOf('/') + 1);
  const programLanguage = snippetLanguageSchema.options.find(candidate =>
    SNIPPET_LANGUAGES[candidate].programPattern.test(programName),
  );
  return {
    commandWords,
    programName,
    language: programLanguage ?? null,
    hasShebang: shebangWords !== undefined,
  };
}

export function isShellLanguage(language: SnippetLanguage | null): boolean {
  return language !== null && SNIPPET_LANGUAGES[language].syntax === 'shell';
}

/** A script that starts itself again needs a file, because a pipe can be read only once. */
export function needsScriptFile(script: string, { language }: Interpreter): boolean {
  return isShellLanguage(language) && SELF_INVOCATION.test(script);
}

export function assertRunsOnWindows({ language, programName }: Interpreter): void {
  if (language !== 'powershell') {
    throw new AppError('snippetLanguageUnsupported', `${programName} is not supported on Windows`);
  }
}

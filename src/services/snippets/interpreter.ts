import { snippetLanguageSchema, type SnippetLanguage } from '../../types/snippet';
import { AppError } from '../../utils/errors/AppError';
import { SNIPPET_LANGUAGES } from './languages';

const SHEBANG = /^\s*#![ \t]*(\S.*)/;
/** `env` itself, its options and its assignments. */
const ENV_WORD = /(^|\/)env$|^-|=/;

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

export function assertRunsOnWindows({ language, programName }: Interpreter): void {
  if (language !== 'powershell') {
    throw new AppError('snippetLanguageUnsupported', `${programName} is not supported on Windows`);
  }
}

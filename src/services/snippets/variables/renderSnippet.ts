import type { SnippetContent } from '../../../types/snippet';
import { removeHiddenCharacters } from '../../ai/hiddenCharacters';
import { resolveInterpreter, type Interpreter } from '../interpreter';
import { SNIPPET_LANGUAGES } from '../languages';
import { analyzeLiterals } from './literalContexts';
import {
  findPlaceholders,
  listVariables,
  unescapePlaceholders,
  type Placeholder,
} from './placeholders';
import {
  MASK_CHARACTER,
  UNKNOWN_CONTEXT,
  type ContextFinder,
  type QuotingContext,
  type ValueRestriction,
} from './quotingContext';
import { analyzeShellScript } from './shellContexts';

/** Fits an RSA public key or a long token. */
const MAX_VALUE_LENGTH = 4096;

/** A negative number and a lone dash are not options. */
const OPTION_START = /^--?[A-Za-z]/;

const RESTRICTIONS: Record<ValueRestriction, { pattern: RegExp; message: string }> = {
  plainWord: {
    pattern: /^[\w.,:/@+=-]*$/,
    message:
      'The script could read this value as code. Use only letters, digits and . , : / @ + = _ -',
  },
  integer: { pattern: /^-?\d+$/, message: 'Enter a whole number.' },
};

/** What the user has entered, by variable name. A missing name takes its default. */
export type VariableValues = ReadonlyMap<string, string>;

export interface RenderedSnippet {
  /** The text that is reviewed, classified and run. Null while a value is refused. */
  script: string | null;
  errorMessagesByName: ReadonlyMap<string, string>;
}

function createContextFinder(
  body: string,
  placeholders: Placeholder[],
  { language }: Interpreter,
): ContextFinder {
  if (language === null || placeholders.length === 0) {
    return () => UNKNOWN_CONTEXT;
  }
  const characters = body.split('');
  placeholders.forEach(({ start, end }) => characters.fill(MASK_CHARACTER, start, end));
  const { syntax } = SNIPPET_LANGUAGES[language];
  return syntax === 'shell'
    ? analyzeShellScript(characters.join(''))
    : analyzeLiterals(characters.join(''), syntax);
}

function findValueError(
  value: string,
  defaultValue: string | null,
  { restriction, isOperand }: QuotingContext,
): string | null {
  if (value === '' && defaultValue !== '') {
    return 'Enter a value.';
  }
  if (value.includes('\n') || value.length > MAX_VALUE_LENGTH) {
    return 'Enter one line of at most 4,096 characters.';
  }
  if (isOperand && OPTION_START.test(value) && !defaultValue?.startsWith('-')) {
    return 'The command would read this as an option. For text, put -- before the variable in the script.';
  }
  const rule = restriction && RESTRICTIONS[restriction];
  return rule && !rule.pattern.test(value) ? rule.message : null;
}

function getLineAt(text: string, index: number): string {
  const lineEnd = text.indexOf('\n', index);
  return text.slice(text.lastIndexOf('\n', index - 1) + 1, lineEnd < 0 ? undefined : lineEnd);
}

/**
 * Replaces each placeholder with its value, quoted for the position at which it stands. Where no
 * quoting can keep a value data, the value is refused.
 */
export function renderSnippet(
  snippet: Pick<SnippetContent, 'body' | 'language'>,
  values: VariableValues,
): RenderedSnippet {
  const body = removeHiddenCharacters(snippet.body).trim();
  const placeholders = findPlaceholders(body);
  const defaultsByName = new Map(
    listVariables(body).map(({ name, defaultValue }) => [name, defaultValue]),
  );
  const interpreter = resolveInterpreter(body, snippet.language);
  const shebangLength = interpreter.hasShebang ? getLineAt(body, 0).length : 0;
  const findContext = createContextFinder(body, placeholders, interpreter);
  const errorMessagesByName = new Map<string, string>();
  const insertions: { name: string; index: number; context: QuotingContext }[] = [];
  let script = '';
  let copiedLength = 0;

  for (const { name, start, end } of placeholders) {
    const defaultValue = defaultsByName.get(name) ?? null;
    const value = removeHiddenCharacters(values.get(name) ?? defaultValue ?? '').trim();
    const context = start < shebangLength ? UNKNOWN_CONTEXT : findContext(start);
    const errorMessage = findValueError(value, defaultValue, context);
    if (errorMessage) {
      errorMessagesByName.set(name, errorMessage);
    }
    script += unescapePlaceholders(body.slice(copiedLength, start));
    insertions.push({ name, index: script.length, context });
    script += context.quoteValue(value);
    copiedLength = end;
  }
  script += unescapePlaceholders(body.slice(copiedLength));

  for (const { name, index, context } of insertions) {
    if (context.isTerminatorLine?.(getLineAt(script, index))) {
      errorMessagesByName.set(name, 'This value would end the script’s here-document.');
    }
  }
  return { script: errorMessagesByName.size === 0 ? script : null, errorMessagesByName };
}

/** These parsers run in the page, which has a JIT. On Hermes they would block the app for seconds. */
import { parse } from '@humanwhocodes/momoa';
import { isScalar, parseAllDocuments, visit } from 'yaml';
import type { Document } from 'yaml';
import type { CheckedLanguageId, SyntaxProblem } from '../src/types/editorProtocol';

interface ParseError {
  offset: number;
  reason: string;
}

/** Names the usual mistakes. The parser reports only the token that it did not expect. */
function describeJsonError(text: string, offset: number): ParseError {
  const precedingText = text.slice(0, offset).trimEnd();
  const character = text.charAt(offset);
  if (precedingText.endsWith(',') && /[\]}]/.test(character)) {
    return { offset: precedingText.length, reason: 'The last item can’t end with a comma' };
  }
  if (character === '"' && !/[,:[{]$/.test(precedingText.slice(-1))) {
    return { offset: precedingText.length, reason: 'A comma or colon is missing' };
  }
  if (character === '\n') {
    return { offset, reason: 'A closing quote is missing' };
  }
  return { offset, reason: `Unexpected ${character === '\t' ? 'tab' : `“${character}”`}` };
}

function findJsonErrorOffset(text: string, mode: 'json' | 'jsonc'): number | undefined {
  try {
    parse(text, { mode, allowTrailingCommas: mode === 'jsonc' });
    return undefined;
  } catch (error) {
    return (error as { offset?: number }).offset;
  }
}

function findJsonError(text: string, mode: 'json' | 'jsonc'): ParseError | undefined {
  const offset = findJsonErrorOffset(text, mode);
  if (offset === undefined) {
    return undefined;
  }
  // The parser blames an early end on the last token. Only then does more text move the error.
  return findJsonErrorOffset(`${text}\n?`, mode) === offset
    ? describeJsonError(text, offset)
    : { offset: text.trimEnd().length, reason: 'The text ends before the JSON is complete' };
}

/** The parser's own check is quadratic in the number of keys. */
function findDuplicateKey(yamlDocument: Document): ParseError | undefined {
  let error: ParseError | undefined;
  visit(yamlDocument, {
    Map(_, { items }) {
      const keyValues = new Set<unknown>();
      for (const key of items.map(pair => pair.key).filter(isScalar)) {
        if (keyValues.has(key.value)) {
          error ??= { offset: key.range?.[0] ?? 0, reason: 'This key is used twice' };
        }
        keyValues.add(key.value);
      }
    },
  });
  return error;
}

function findYamlError(text: string): ParseError | undefined {
  const documents = parseAllDocuments(text, { prettyErrors: false, uniqueKeys: false });
  const [error] = documents.flatMap(({ errors }) => errors);
  return error
    ? { offset: error.pos[0], reason: error.message }
    : documents.map(findDuplicateKey).find(Boolean);
}

export function findSyntaxProblem(
  text: string,
  languageId: CheckedLanguageId,
): SyntaxProblem | null {
  const error = languageId === 'yaml' ? findYamlError(text) : findJsonError(text, languageId);
  return error
    ? { lineNumber: text.slice(0, error.offset).split('\n').length, reason: error.reason }
    : null;
}

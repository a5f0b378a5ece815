import type { LanguageId } from '../../../types/editorProtocol';

/** Enough lines to see a file's convention, and few enough to read at once. */
const SAMPLE_LENGTH = 32_000;
/** A step of one space is usually alignment, as inside a block comment. */
const MIN_INDENT_SPACES = 2;
const MAX_INDENT_SPACES = 8;

const DEFAULT_INDENT_UNITS: Partial<Record<LanguageId, string>> = { go: '\t', python: '    ' };

/** Returns one level of the indentation that `text` uses most: a tab, or 2 to 8 spaces. */
export function detectIndentUnit(text: string, languageId: LanguageId): string {
  if (languageId === 'makefile') {
    return '\t';
  }
  const stepCounts = new Map<string, number>();
  let previousLength = 0;
  for (const line of text.slice(0, SAMPLE_LENGTH).split('\n')) {
    const indentLength = line.search(/[^ \t]/);
    if (indentLength === -1) {
      continue;
    }
    const step = line.slice(previousLength, indentLength);
    const unit = step.includes('\t') ? '\t' : step;
    if (unit === '\t' || (unit.length >= MIN_INDENT_SPACES && unit.length <= MAX_INDENT_SPACES)) {
      stepCounts.set(unit, (stepCounts.get(unit) ?? 0) + 1);
    }
    previousLength = indentLength;
  }
  const [mostFrequent] = [...stepCounts].sort((left, right) => right[1] - left[1]);
  return mostFrequent?.[0] ?? DEFAULT_INDENT_UNITS[languageId] ?? '  ';
}

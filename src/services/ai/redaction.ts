import { findSecrets } from './secretPatterns/findSecrets';
import { findWrappedSecrets } from './secretPatterns/hardWraps';
import type { Span } from './secretPatterns/types';
import { REDACTION_PLACEHOLDER } from './secretPatterns/values';

export { REDACTION_PLACEHOLDER };

export interface RedactionResult {
  text: string;
  redactionCount: number;
}

/**
 * A replacement changes the length of its line, and with it which lines look wrapped, so passes repeat
 * until one finds nothing. Real text needs two; the limit keeps the time linear for any text.
 */
const MAX_PASS_COUNT = 4;

function replaceSpans(text: string, spans: Span[]): RedactionResult {
  const keptParts: string[] = [];
  let keptStart = 0;
  for (const { start, end } of spans.sort((left, right) => left.start - right.start)) {
    if (start > keptStart || keptParts.length === 0) {
      keptParts.push(text.slice(keptStart, start));
    }
    keptStart = Math.max(keptStart, end);
  }
  keptParts.push(text.slice(keptStart));
  return { text: keptParts.join(REDACTION_PLACEHOLDER), redactionCount: keptParts.length - 1 };
}

/** Replaces passwords, tokens and private keys in `text`, which must be free of escape sequences. */
export function redactSecrets(text: string): RedactionResult {
  let result: RedactionResult = { text, redactionCount: 0 };
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const pass = replaceSpans(result.text, [
      ...findSecrets(result.text),
      ...findWrappedSecrets(result.text),
    ]);
    if (pass.text === result.text) {
      break;
    }
    result = { text: pass.text, redactionCount: result.redactionCount + pass.redactionCount };
  }
  return result;
}

/** Also recognizes what models rewrite the placeholder to, such as `<REDACTED_TOKEN>` or `'REDACTED'`. */
export function containsRedactionPlaceholder(text: string): boolean {
  const hasBrackets = /[[<]redacted[\w :-]{0,40}\\?[\]>]|%5Bredacted%5D/i.test(text);
  return hasBrackets || /(["'=:]|-p)REDACTED\b/.test(text);
}

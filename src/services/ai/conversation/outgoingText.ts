import stripAnsi from 'strip-ansi';
import { removeHiddenCharacters } from '../hiddenCharacters';
import { redactSecrets } from '../redaction';

export const MAX_OUTGOING_LENGTH = 12_000;
/**
 * Redaction reads this many characters beyond those that are sent, half at each edge of the omitted
 * part, so that it sees the whole of a secret there. Reading megabytes would block Hermes for seconds.
 */
const REDACTION_MARGIN_LENGTH = 8000;
const OMISSION_MARKER = '\n[… middle omitted …]\n';

export interface OutgoingText {
  text: string;
  redactionCount: number;
  isTruncated: boolean;
}

/** Returns at most `maxLength` characters: the start and the end of `text`, around a marker. */
export function truncateMiddle(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const keptLength = Math.max(0, maxLength - OMISSION_MARKER.length);
  const headLength = Math.floor(keptLength / 2);
  // Neither part may keep half of a surrogate pair.
  const head = text.slice(0, headLength).replace(/[\ud800-\udbff]$/, '');
  const tail = text.slice(text.length - (keptLength - headLength)).replace(/^[\udc00-\udfff]/, '');
  return `${head}${OMISSION_MARKER}${tail}`.slice(0, maxLength);
}

/** Strips escape sequences, redacts secrets and truncates, in that order: a cut secret would not match. */
export function prepareOutgoingText(
  rawText: string,
  maxLength = MAX_OUTGOING_LENGTH,
): OutgoingText {
  const plainText = removeHiddenCharacters(stripAnsi(rawText));
  const scannedText = truncateMiddle(plainText, maxLength + REDACTION_MARGIN_LENGTH);
  const { text, redactionCount } = redactSecrets(scannedText);
  return {
    text: truncateMiddle(text, maxLength),
    redactionCount,
    isTruncated: text.length > maxLength || scannedText !== plainText,
  };
}

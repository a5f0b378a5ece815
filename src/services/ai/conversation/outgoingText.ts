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
/** Stands for the part that redaction does not read. `removeHiddenCharacters` leaves no other NUL. */
const UNSCANNED_MARKER = '\n\0\n';
/** Within this distance of the unscanned part, a secret may have lost the name that identifies it. */
const UNSAFE_EDGE_LENGTH = 1000;
/** The rest of a longer secret, such as a Base64-encoded private key. */
const TOKEN_REMAINDER = /^[\w+/=.-]{1,2900}/;

export interface OutgoingText {
  text: string;
  redactionCount: number;
  isTruncated: boolean;
}

/** Drops the half of a surrogate pair that a cut has left in `head` or `tail`. */
function joinParts(head: string, marker: string, tail: string): string {
  return head.replace(/[\ud800-\udbff]$/, '') + marker + tail.replace(/^[\udc00-\udfff]/, '');
}

/** Returns at most `maxLength` characters: the start and the end of `text`, around `marker`. */
export function truncateMiddle(text: string, maxLength: number, marker = OMISSION_MARKER): string {
  if (text.length <= maxLength) {
    return text;
  }
  const keptLength = Math.max(0, maxLength - marker.length);
  const headLength = Math.floor(keptLength / 2);
  const tail = text.slice(text.length - (keptLength - headLength));
  return joinParts(text.slice(0, headLength), marker, tail).slice(0, maxLength);
}

function measureUnsafeEdge(part: string): number {
  return Math.min(UNSAFE_EDGE_LENGTH, Math.ceil(part.length / 2));
}

/** Truncation alone would keep these edges where redaction has shortened the text by more than the margin. */
function removeUnsafeEdges(redactedText: string): string {
  const [head, tail] = redactedText.split('\0');
  if (tail === undefined) {
    return head;
  }
  const safeHead = head.slice(0, head.length - measureUnsafeEdge(head));
  const safeTail = tail.slice(measureUnsafeEdge(tail)).replace(TOKEN_REMAINDER, '');
  return joinParts(safeHead, OMISSION_MARKER, safeTail);
}

/** Strips escape sequences, redacts secrets and truncates, in that order: a cut secret would not match. */
export function prepareOutgoingText(
  rawText: string,
  maxLength = MAX_OUTGOING_LENGTH,
): OutgoingText {
  const plainText = removeHiddenCharacters(stripAnsi(rawText));
  const scannedText = truncateMiddle(
    plainText,
    maxLength + REDACTION_MARGIN_LENGTH,
    UNSCANNED_MARKER,
  );
  const { text, redactionCount } = redactSecrets(scannedText);
  return {
    text: truncateMiddle(removeUnsafeEdges(text), maxLength),
    redactionCount,
    isTruncated: text.length > maxLength || scannedText !== plainText,
  };
}

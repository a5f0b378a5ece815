import type { Line } from './lines';
import type { Span } from './types';
import { looksGenerated } from './values';

const PRIVATE_MARKER =
  /-{4,5} ?(BEGIN|END) (?:[A-Z\d ]{0,24}PRIVATE KEY(?: BLOCK)?|OpenVPN [\w -]{1,32}?) ?-{4,5}/g;
const PRIVATE_HEADER = /BEGIN [A-Z\d ]{0,24}PRIVATE KEY|BEGIN OpenVPN|^Private-Lines:|^DEK-Info:/;
const PRIVATE_FOOTER = /END [A-Z\d ]{0,24}PRIVATE KEY|END OpenVPN|^Private-MAC:/;
const PUBLIC_CONTEXT =
  /-(BEGIN|END) |^(Public|Private)-Lines:|AAAA[BCE][23]|(ssh-rsa|ssh-ed25519|nistp\d{3})\b|certificate[\w-]{0,20}:/;

const ENCODED_RUN = /[A-Za-z\d+/]{16}/;
/** Base64 that fills a line, after the prefix that a log, `grep`, `diff` or `cat -n` adds. */
const ENCODED_LINE = /^(\s*|.{0,160}?[\s:|-](?=[A-Za-z\d+/]{40}))([A-Za-z\d+/]+={0,2}|={1,2})\s*$/;
/** A key on one line, as in JSON, that lacks its footer. */
const INLINE_BODY = /(?:\\r|\\n| ){0,4}[A-Za-z\d+/]{16}[A-Za-z\d+/=\\]*/y;
const INLINE_CHARACTER = /[A-Za-z\d+/=\\]/;

/** PEM has 64 characters a line and OpenSSH has 70; wider lines are other data. */
const MAX_ENCODED_LINE_LENGTH = 256;
/** Two full PEM lines. Less than that, without a marker, is more often a digest. */
const MIN_UNMARKED_KEY_LENGTH = 128;

/** Finds the text between the markers of a key, and the remains of a one-line key next to one marker. */
function findMarkedKeys(text: string): Span[] {
  const markers = Array.from(text.matchAll(PRIVATE_MARKER));
  const spans = markers.map((marker, index): Span => {
    if (marker[1] === 'END') {
      let start = marker.index;
      while (start > 0 && INLINE_CHARACTER.test(text[start - 1])) {
        start--;
      }
      return { start, end: marker.index };
    }
    const start = marker.index + marker[0].length;
    if (markers[index + 1]?.[1] === 'END') {
      const body = text.slice(start, markers[index + 1].index);
      return {
        start: start + body.length - body.trimStart().length,
        end: start + body.trimEnd().length,
      };
    }
    INLINE_BODY.lastIndex = start;
    return { start, end: start + (INLINE_BODY.exec(text)?.[0].length ?? 0) };
  });
  return spans.filter(({ start, end }) => ENCODED_RUN.test(text.slice(start, end)));
}

/** Consecutive lines of Base64. */
interface EncodedBlock extends Span {
  firstLineIndex: number;
  parts: string[];
}

function findEncodedBlocks(lines: Line[]): EncodedBlock[] {
  const blocks: EncodedBlock[] = [];
  let block: EncodedBlock | undefined;
  lines.forEach((line, lineIndex) => {
    const match = line.text.length <= MAX_ENCODED_LINE_LENGTH ? ENCODED_LINE.exec(line.text) : null;
    const [, prefix = '', part = ''] = match ?? [];
    // A short line is the remainder of the line before it, or what a cut left of a line.
    const isRemainder =
      block !== undefined && ENCODED_RUN.test(block.parts[block.parts.length - 1]);
    const isCutLine = /[a-z][A-Z]|\d[A-Za-z]|=$/.test(part);
    if (!match || !(ENCODED_RUN.test(part) || isRemainder || isCutLine)) {
      block = undefined;
      return;
    }
    const start = line.start + prefix.length;
    if (!block) {
      block = { start, end: start, firstLineIndex: lineIndex, parts: [] };
      blocks.push(block);
    }
    block.parts.push(part);
    block.end = start + part.length;
  });
  return blocks;
}

function isPrivateBlock({ firstLineIndex, parts }: EncodedBlock, lines: Line[]): boolean {
  // An empty line separates the headers of a PGP or an encrypted PEM key from its body.
  const lineBefore = lines[firstLineIndex - 1]?.text || lines[firstLineIndex - 2]?.text || '';
  const lineAfter = lines[firstLineIndex + parts.length]?.text ?? '';
  if (PRIVATE_HEADER.test(lineBefore) || PRIVATE_FOOTER.test(lineAfter)) {
    return true;
  }
  const body = parts.join('');
  const upperCaseShare = body.replace(/[^A-Z]/g, '').length / body.length;
  // Two fifths of Base64 are capitals. Paths and hexadecimal digests have few, or no small letters.
  const isBase64 = upperCaseShare > 0.25 && /[a-z]/.test(body) && parts.some(looksGenerated);
  const isPublic =
    PUBLIC_CONTEXT.test(lineBefore) ||
    /-END |^Private-Lines:/.test(lineAfter) ||
    parts[0].startsWith('AAAA');
  return (
    parts.length > 1 &&
    body.length >= MIN_UNMARKED_KEY_LENGTH &&
    !/[=][^=]/.test(body) &&
    isBase64 &&
    !isPublic
  );
}

/** Finds PEM, OpenSSH, PGP, OpenVPN and PuTTY private keys, also if the text cuts off either end or both. */
export function findPrivateKeys(text: string, lines: Line[]): Span[] {
  const blocks = findEncodedBlocks(lines).filter(block => isPrivateBlock(block, lines));
  return [...findMarkedKeys(text), ...blocks];
}

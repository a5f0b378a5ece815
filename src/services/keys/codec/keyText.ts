import { decodeBase64, encodeBase64 } from '../../../utils/bytes';
import { AppError } from '../../../utils/errors/AppError';

export interface PemBlock {
  /** The words after BEGIN, such as `RSA PRIVATE KEY`. */
  label: string;
  /** The value of the `DEK-Info` header, which only an encrypted traditional PEM key has. */
  dekInfo?: string;
  bytes: Uint8Array;
}

export type KeyContainer = { format: 'pem'; block: PemBlock } | { format: 'putty'; text: string };

const PEM_LINE_PATTERN = /.{1,64}/g;
const PEM_BEGIN_PATTERN = /-\s?BEGIN\s+((?:[A-Z0-9]+\s+){0,2}PRIVATE\s+KEY)\s?-/g;
const PEM_END_PATTERN = /-\s?END\s+(?:[A-Z0-9]+\s+){0,2}PRIVATE\s+KEY/;
const DEK_INFO_PATTERN = /DEK-Info:\s*(AES[\w-]+,[0-9A-F]{32}|[\w-]+,[0-9A-F]{16})/i;
const PUTTY_BEGIN_PATTERN = /PuTTY-User-Key-File-\d+:/g;
/** The last line of a PuTTY key, or the base64 of `openssh-key-v1`. */
const KEY_FRAGMENT_PATTERN = /Private-MAC:|b3BlbnNzaC1rZXktdjE/;
const CERTIFICATE_PATTERN = /-cert-v01@openssh\.com\s+AAAA|BEGIN\s+CERTIFICATE/;
const PUBLIC_KEY_PATTERN =
  /(?:ssh-(?:ed25519|rsa|dss)|nistp\d{3}|@openssh\.com)\s+AAAA|BEGIN\s+(?:\w+\s+)?PUBLIC\s+KEY/;

/** Finds the one private key in text that a password manager or a chat app may have reformatted. */
export function extractKeyContainer(rawText: string): KeyContainer {
  const text = normalizeKeyText(rawText);
  const pemBegins = [...text.matchAll(PEM_BEGIN_PATTERN)];
  const puttyBegins = [...text.matchAll(PUTTY_BEGIN_PATTERN)];
  const keyCount = pemBegins.length + puttyBegins.length;
  if (keyCount === 0) {
    throw createMissingKeyError(text);
  }
  if (keyCount > 1) {
    throw new AppError('keyAmbiguous', `expected 1 private key, found ${keyCount}`);
  }
  if (puttyBegins.length === 1) {
    return { format: 'putty', text: text.slice(puttyBegins[0].index) };
  }
  const [begin] = pemBegins;
  const label = begin[1].replace(/\s+/g, ' ');
  return { format: 'pem', block: decodePemBlock(label, text.slice(begin.index + begin[0].length)) };
}

/** Removes invisible characters, and restores ASCII hyphens and escaped line breaks. */
function normalizeKeyText(text: string): string {
  return text
    .replace(/[\u0000\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\\[rn]/g, '\n');
}

function createMissingKeyError(text: string): AppError {
  if (PEM_END_PATTERN.test(text) || KEY_FRAGMENT_PATTERN.test(text)) {
    return new AppError('keyTruncated', 'private key has no first line');
  }
  if (CERTIFICATE_PATTERN.test(text)) {
    return new AppError('keyIsCertificate', 'expected a private key, found a certificate');
  }
  if (PUBLIC_KEY_PATTERN.test(text)) {
    return new AppError('keyIsPublic', 'expected a private key, found a public key');
  }
  return new AppError('keyNotRecognized', 'text contains no PEM or PuTTY private key');
}

function decodePemBlock(label: string, textAfterBegin: string): PemBlock {
  if (label.startsWith('SSH2')) {
    throw new AppError('keyFormatUnsupported', `unsupported PEM label ${label}`);
  }
  const endIndex = textAfterBegin.search(PEM_END_PATTERN);
  if (endIndex === -1) {
    throw new AppError('keyTruncated', `${label} has no END line`);
  }
  const body = textAfterBegin.slice(0, endIndex);
  const header = DEK_INFO_PATTERN.exec(body);
  const base64Index = header ? header.index + header[0].length : 0;
  return { label, dekInfo: header?.[1], bytes: decodeBase64Lines(body.slice(base64Index)) };
}

/** Ignores whitespace, quotes and every other character outside the base64 alphabet. */
export function decodeBase64Lines(text: string): Uint8Array {
  const base64 = text.replace(/[^A-Za-z0-9+/]/g, '');
  try {
    return decodeBase64(base64);
  } catch (cause) {
    throw new AppError('keyTruncated', `base64 of length ${base64.length} is incomplete`, {
      cause,
    });
  }
}

export function encodePemBlock(label: string, bytes: Uint8Array, dekInfo?: string): string {
  const headerLines = dekInfo ? ['Proc-Type: 4,ENCRYPTED', `DEK-Info: ${dekInfo}`, ''] : [];
  const base64Lines = encodeBase64(bytes).match(PEM_LINE_PATTERN) ?? [];
  return [
    `-----BEGIN ${label}-----`,
    ...headerLines,
    ...base64Lines,
    `-----END ${label}-----\n`,
  ].join('\n');
}

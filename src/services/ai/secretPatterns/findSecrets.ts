import { COMMAND_LINE_PATTERNS } from './commandLines';
import { CREDENTIAL_FILE_PATTERNS } from './credentialFiles';
import { findKubernetesSecrets } from './kubernetesSecrets';
import { splitLines } from './lines';
import { findNamedSecrets } from './namedValues';
import { findPrivateKeys } from './privateKeys';
import { PROTOCOL_PATTERNS } from './protocols';
import { SENTENCE_PATTERNS } from './sentences';
import type { SecretPattern, Span } from './types';
import { isHarmlessValue } from './values';
import { VENDOR_TOKEN_PATTERN } from './vendorTokens';

const SECRET_PATTERNS = [
  VENDOR_TOKEN_PATTERN,
  ...PROTOCOL_PATTERNS,
  ...SENTENCE_PATTERNS,
  ...COMMAND_LINE_PATTERNS,
  ...CREDENTIAL_FILE_PATTERNS,
];

function findPatternSpans(text: string, { pattern, when }: SecretPattern): Span[] {
  return Array.from(text.matchAll(pattern)).flatMap(match => {
    const [, context, value] = match;
    const start = match.index + context.length;
    const isSecret = !isHarmlessValue(value) && (!when || when(value));
    return isSecret ? [{ start, end: start + value.length }] : [];
  });
}

/** Returns the spans of all secrets in `text`. They are unordered and may overlap. */
export function findSecrets(text: string): Span[] {
  const lines = splitLines(text);
  return [
    ...findPrivateKeys(text, lines),
    ...findKubernetesSecrets(lines),
    ...findNamedSecrets(text),
    ...SECRET_PATTERNS.flatMap(pattern => findPatternSpans(text, pattern)),
  ];
}

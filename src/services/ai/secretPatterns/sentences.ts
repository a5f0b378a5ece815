import type { SecretPattern } from './types';
import { looksGenerated } from './values';

/** `password `, `password to `, `password for the user bob is `, or a table cell's `password | `. */
const PASSWORD_PHRASE =
  /(?:(?<![a-z/.-])(?:password|passphrase|pw)|(?<=, |with |and )pass)(?:(?: (?:for|of|on|in)(?: \S{1,80}){1,4}?)? (?:is|to|as|should be):?| {1,40}\|)? {1,40}/
    .source;

/** What else follows the word "password": a duration, an algorithm, a date, a file, a host or an option. */
const NON_PASSWORD =
  /^(\d+-?(days?|chars|characters)$|(scram-)?sha-?\d|argon2|pbkdf2|base64$|\d[\d.:-]*[.:-]|[[(<{-])|\.(so|txt|conf|com|net|org)$|^\w+=/i;

/** Returns true if `value` has a digit, a symbol or an inner capital, which an ordinary word lacks. */
function looksLikePassword(value: string): boolean {
  const word = value.replace(/[.,;:?!)]{1,3}$/, '');
  return /[\d!@#$%^&*+]|[a-z][A-Z]/.test(word) && !NON_PASSWORD.test(word);
}

/** Secrets in prose, from a log message or from the user's own question. */
export const SENTENCE_PATTERNS: SecretPattern[] = [
  {
    name: 'password in a request',
    pattern: new RegExp(`(${PASSWORD_PHRASE})([^\\s"'“‘]{6,256})`, 'gi'),
    when: looksLikePassword,
  },
  {
    name: 'password before its description',
    pattern:
      /(\b(?:use|using|with|set) ["'“‘]?)([^\s"'”’]{6,256})(?=["'”’]? as (?:\w{1,20} ){0,3}pass)/gi,
    when: looksLikePassword,
  },
  {
    // The iOS keyboard types typographic quotes.
    name: 'quoted password in a request',
    pattern: new RegExp(
      `(${PASSWORD_PHRASE}["'“‘])([^\\s"'”’][^"'”’\\r\\n]{0,255})(?=["'”’])`,
      'gi',
    ),
  },
  {
    name: 'secret in a message',
    pattern:
      /(\b(?:password|passphrase|secret|token|api key)(?: is generated for \S{1,80}:| for \S{1,80} is:?| is:?| (?:was |has been )?(?:set|reset|changed) to:?) ["']?)([^\s"']{6,})/gi,
    when: value => /\d|[a-z][A-Z]/.test(value),
  },
  {
    name: 'generated value after its name',
    pattern:
      /(\b(?:password(?: \w{1,40} =)?|secret|token|(?:api|access|secret|license|unseal|recovery)[ -]key(?: \d)?)(?: provided)?:? {1,40}["']?)([\w.+/=~-]{12,})/gi,
    when: looksGenerated,
  },
  {
    name: 'generated value alone below a command or a label that names a secret',
    pattern:
      /((?:password|secret|token|(?:api|private|master)[_ .-]?key|openssl rand|genkey|pwgen)[^\n=]{0,120}\n(?:(?:[^\n=]{0,80}:)?\r?\n)? {0,8})([\w.+/~!@#%^&*-]{12,4096}={0,2})(?=\r?\n|$)/gi,
    when: looksGenerated,
  },
];

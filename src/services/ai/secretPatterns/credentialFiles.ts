import type { SecretPattern } from './types';

/** Password hashes, and files in which the position of a value says that it is secret. */
export const CREDENTIAL_FILE_PATTERNS: SecretPattern[] = [
  {
    name: 'crypt hash',
    pattern:
      /()(\${1,2}(?:[1567]|2[abxy]?|g?y|apr1|sha1|argon2(?:id|i|d)|scrypt|pbkdf2(?:-sha\d{1,3})?|[PHS])\$[\w./$=,+-]{16,})/g,
  },
  { name: 'LDAP hash', pattern: /(\{(?:S?SHA\d{0,3}|S?MD5|CRYPT|PLAIN)\})([\w./+=$]{6,})/g },
  {
    name: 'application hash',
    pattern:
      /(\b)((?:SCRAM-SHA-256\$|pbkdf2_sha\d{1,3}\$|grub\.pbkdf2\.)[\w.:$+/=]{16,}|md5[a-f\d]{32}\b)/g,
  },
  { name: 'MySQL hash', pattern: /()(\*[A-F\d]{40})\b/g },
  {
    name: '.pgpass',
    pattern:
      /((?:^|\.pgpass:)(?![a-f\d]{1,4}:)(?![\w.-]{1,253}\.(?:log|txt|conf|ya?ml|[jt]s|py|go|c):)[\w.*-]{1,253}:(?:\d{4,5}|\*):[\w*-]{1,63}:[A-Za-z_*][\w.@-]{0,62}:)(\S+)/gm,
  },
  { name: '.netrc', pattern: /(\b(?:machine|login) \S{1,253}\s{1,40}password[ \t]{1,40})(\S+)/g },
  { name: 's3fs password file', pattern: /(\bAKIA[A-Z\d]{16}[:,\t ])([A-Za-z\d+/]{40})/g },
  { name: 'ipsec.secrets', pattern: /(: (?:PSK|EAP|XAUTH) ")([^"\r\n]+)/g },
  { name: 'snmpd.conf', pattern: /(^r[ow]community6? {1,40})(\S+)/gm },
  { name: 'redis.conf', pattern: /([:#] ?(?:requirepass|masterauth) "?)([^\s"]+)/g },
  { name: 'Redis ACL', pattern: /(\b(?:set)?user \S{1,80} (?:on|off) [^\n>]{0,200}>)(\S+)/gi },
  { name: 'HAProxy login', pattern: /(\bstats auth [^\s:]{1,80}:|\binsecure-password )(\S+)/g },
  {
    name: 'Postfix sasl_passwd',
    pattern:
      /(^\[[\w-]{1,63}\.[a-z][\w.-]{1,200}\](?::\d{1,5})?[ \t]{1,40}[^\s:]{1,128}:)(?!\/\/)(\S+)/gm,
  },
  {
    name: 'Base64-encoded PEM private key',
    pattern:
      /(\b)(LS0tLS1CRUdJTi(?:BQUklWQVRF|BSU0EgUFJJVkFUR|BFQyBQUklWQVRF|BPUEVOU1NI)[A-Za-z\d+/=]*)/g,
  },
  { name: 'JSON Web Key', pattern: /("(?:d|p|q|dp|dq|qi|k)": ?")([\w-]{40,})/g },
];

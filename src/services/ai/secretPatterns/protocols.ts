import type { SecretPattern } from './types';
import { isPlainWord, looksGenerated } from './values';

/** Secrets in URLs, HTTP headers, SQL and sentences. */
export const PROTOCOL_PATTERNS: SecretPattern[] = [
  {
    name: 'URL password',
    pattern:
      /(:\/\/[^\s:/"'[]{0,128}:)(?!\d{1,5}[/?",])([^\s"/]{1,2048}|[^\s"@]{1,128})(?=@[\w[/.$-])/g,
  },
  {
    name: 'URL token',
    pattern: /(:\/\/)([\w.~%-]{16,256})(?=(?::x-oauth-basic|:)?@)/g,
    when: looksGenerated,
  },
  { name: 'Go data source name', pattern: /(\w:)([^\s:@]{1,128})(?=@(?:tcp|unix)\()/g },
  {
    name: 'Oracle login',
    pattern: /(\b(?:sqlplus (?:-\w )?|expdp |impdp |jdbc:oracle:thin:)\w{1,40}\/)([^\s@]+)/g,
  },
  {
    name: 'webhook URL',
    pattern:
      /(hooks\.slack\.com\/(?:services|workflows|triggers)\/|discord(?:app)?\.com\/api\/webhooks\/|webhook\.office\.com\/webhookb2\/|hc-ping\.com\/)([\w/@-]{16,})/g,
  },
  {
    name: 'Authorization header with a scheme',
    pattern:
      /(authorization\\?["']?[ :=>[]{1,6}\\?["']?(?:bearer|basic|token|negotiate|ntlm|api-?key|bot|splunk|ssws) {1,4})([^\s"'\\,]+)/gi,
  },
  {
    name: 'Authorization header',
    pattern: /(authorization["']? ?[:=] ?["']?|\bbearer )([\w.~+/=-]{12,})/gi,
    when: looksGenerated,
  },
  {
    name: 'Set-Cookie header',
    pattern: /(\bset-cookie["']?: {0,4}["']?[^\s=;]{1,80}=)([^\s;"']{8,})/gi,
  },
  {
    name: 'Cookie header',
    pattern: /((?<!-)\bcookie["']?: {0,4}["']?[^\s=;]{1,80}=)([^\s;"']+(?:; ?[^\s;"']+){0,64})/gi,
  },
  {
    name: 'SQL password',
    pattern:
      /(\b(?:identified (?:(?:with|via) \w{1,40} )?(?:by|as|using) (?:password )?|password(?: for \S{1,80} =)? |password ?\()\\?["'])([^\s"'][^"'\r\n]{0,255}?)(?=\\?["'])/gi,
  },
  { name: 'unquoted SQL password', pattern: /(\bIDENTIFIED BY )(?!PASSWORD|RANDOM)([\w#$]+)/g },
  {
    name: 'Redis and SMTP login',
    pattern: /("(?:AUTH|auth)" (?:"\w{1,40}" )?"|\bAUTH PLAIN )([^\s"]{6,})/g,
  },
  {
    name: 'password in a sentence',
    pattern:
      /(\b(?:password|passphrase|secret|token|api key)(?: is generated for \S{1,80}:| for \S{1,80} is:?| is:?| (?:was |has been )?(?:set|reset|changed) to:?) ["']?)([^\s"']{6,})/gi,
    when: value => !isPlainWord(value) && /\d|[a-z][A-Z]/.test(value),
  },
  {
    name: 'generated value after its name',
    pattern:
      /(\b(?:password|secret|token|(?:api|access|secret|license|unseal|recovery) key(?: \d)?)(?: provided)?:? {1,40}["']?)([\w.+/=~-]{12,})/gi,
    when: looksGenerated,
  },
  {
    name: 'generated value alone below a command or a label that names a secret',
    pattern:
      /((?:password|secret|token|(?:api|private|master)[_ .-]?key|openssl rand|genkey|pwgen)[^\n=]{0,120}\n(?:(?:[^\n=]{0,80}:)?\r?\n)? {0,8})([\w.+/~!@#%^&*-]{12,4096}={0,2})(?=\r?\n|$)/gi,
    when: looksGenerated,
  },
];

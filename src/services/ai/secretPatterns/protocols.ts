import type { SecretPattern } from './types';
import { looksGenerated } from './values';

/** Secrets in URLs, HTTP headers, SQL and database logins. */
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
    name: 'login at the redis-cli prompt',
    pattern: /(:\d{2,5}(?:\[\d{1,2}\])?> auth (?:\S{1,80} )?)(\S+)/gi,
  },
  {
    name: 'password argument of a database driver',
    pattern:
      /((?:\b(?:mysqli?(?:_connect)?|PDO)\( ?["'][^"'\n]{1,200}["'], ?|\.auth\()["'][^"'\n]{1,80}["'], ?["'])([^"'\n]+)/g,
  },
];

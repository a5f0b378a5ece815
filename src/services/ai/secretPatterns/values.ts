export const REDACTION_PLACEHOLDER = '[REDACTED]';

/** Values that stand where a secret could, and are none. */
const HARMLESS_VALUES: Record<string, RegExp> = {
  punctuationOrMask: /^([^\w\u00c0-\u1fff\u3040-\ud7ff]*|x+|X+)$/,
  placeholder:
    /^(\[REDACTED|<[a-zA-Z_ -]+>?$|\((none|null|hidden|not|sensitive)\b|\[(FILTERED|hidden|MASKED))/,
  mysqlLoginError: /^(YES|NO)\)/,
  architectureOrPort: /^(amd64|arm64|armhf|i386|\d{1,5}\/(tcp|udp))$/,
  setting:
    /^(yes|no|true|false|on|off|null|nil|none|undefined|unset|empty|enabled?|disabled?|required|optional|prompt|ask|auto|include|same-origin|string|str|hidden|redacted|expired|invalid|missing|\d{1,3})[).]?$/i,
  variable:
    /^\\?(\$[A-Z_][A-Z\d_]*|\$[a-z_]+([A-Z][a-z]+)*|\$\d|\$\{[\w.]+(\}?$|:\?.*)|\$env:\w+|%\w+%|%s)$/,
  template: /^(\$\(|`[a-z]+( |$)|\$?\{\{|<%|#\{|!(vault|secret|Ref)\b)/,
  code: /^(os\.(environ|getenv)|process\.env|(System\.)?getenv\(|env\(|ENV\[|\$_(ENV|POST|GET|SERVER)\[|(var|self|this|config|settings|secrets)\.[a-zA-Z_.]+$)/,
  path: /^((file:)?\/(etc|run|var|home|root|usr|opt|srv|tmp|mnt|dev|s?bin|data|app|secrets?|certs?|config|path|Users)(\/[\w./@*-]*)?$|(~|\.\.?|\$HOME)\/[\w./@-]*$|[A-Z]:\\)/,
};

/** Shorter generated values are too rare to tell from words. */
const MIN_GENERATED_LENGTH = 12;

export function isHarmlessValue(value: string): boolean {
  return Object.values(HARMLESS_VALUES).some(pattern => pattern.test(value));
}

/** Returns true if `value` changes between letter cases and digits more often than names do. */
export function looksGenerated(value: string): boolean {
  const sample = value.slice(0, 64);
  if (sample.length < MIN_GENERATED_LENGTH || /\s/.test(sample)) {
    return false;
  }
  const transitionCount =
    sample.match(/[a-z](?=[A-Z\d])|[A-Z](?=\d|[A-Z][a-z])|\d(?=[a-zA-Z])/g)?.length ?? 0;
  const isCamelCase = /^[A-Z]?[a-z]{2,}([A-Z][a-z]{2,})+\d*$/.test(sample);
  return !isCamelCase && transitionCount >= Math.max(3, sample.length / 10);
}

export function isPlainWord(value: string): boolean {
  return /^[A-Z]?[a-z]+[.,:]?$/.test(value);
}

import { classifySecretName } from './secretNames';
import type { Span } from './types';
import { isHarmlessValue, isPlainWord, looksGenerated } from './values';

/** A syntax that gives a value a name. */
interface NamedValueForm {
  /** Matches up to the start of the value. The first group is the name. */
  prefix: RegExp;
  /** Finds the end of an unquoted value. */
  terminator: RegExp;
  /** True if sentences have the same shape, as in `invalid token: signature mismatch`. */
  resemblesProse?: boolean;
}

const WORD_END =
  /\s|\\?["'`](?=[\s,;)\]}>]|$)|[,;)\]}]{1,4}(?=\s|$)|[,;&](?=[A-Za-z_ ]{2,24}=)|,"|\\n/g;
const PHRASE_END = /[\r\n\t]| [ #;(\\|&-]|[,;] ?(?=[\r\n]|$)|,? [\w.-]{1,40}[:=]| $/g;

const NAMED_VALUE_FORMS: Record<string, NamedValueForm> = {
  'URL query': { prefix: /[?&]([\w.-]{1,80})=/g, terminator: /[\s&"'<>#]/g },
  'connection string': { prefix: /;([A-Za-z]{1,40})=/g, terminator: /[\s;"']/g },
  'environment, INI, properties and source code': {
    prefix:
      /(?<![\w.?&;-])([\w.-]{1,80})(?:\\?["']\]?|\])?(?:[ \t]{1,40}(?:=>|:=|=)[ \t]{0,40}|=> ?|= (?=["'])|=)(?!=)/g,
    terminator: WORD_END,
  },
  'YAML, JSON and headers': {
    prefix:
      /(?<![\w./-]|[Pp]ublic |[Hh]ost )(?!PASS: [A-Za-z]+ )([\w.-]{1,80})(?:\\?["'])? {0,40}:(?!:|\/\/)[ \t]{0,40}(?:\[(?=["']))?/g,
    terminator: WORD_END,
    resemblesProse: true,
  },
  'command option': {
    prefix:
      /(?<![\w-])(--?(?!no-|ask-|skip-|with-|show-|generate-)[A-Za-z][\w.-]{2,60})(?: {1,4}|", ?(?="))(?!"?-|[|<>&])/g,
    terminator: WORD_END,
  },
  'function arguments': {
    prefix: /\( ?["']([\w.-]{1,80})["'], {0,40}(?=["'])/g,
    terminator: WORD_END,
  },
  'XML element': {
    prefix:
      /<(?:\w{1,20}:)?([\w.-]{1,80})(?: [^<>\n]{0,200})?>(?:<!\[CDATA\[)?(?=[^<\n]{1,512}<\/)/g,
    terminator: /<|\]\]>/g,
  },
  'XML attribute pair': {
    prefix: /\b(?:name|key)=["']([\w.:-]{1,80})["'] {1,8}value=/g,
    terminator: WORD_END,
  },
  'XML named element': {
    prefix:
      /(?:\b(?:name|key)="|<(?:name|key)>)([\w.-]{1,80})(?:">|<\/(?:name|key)>\s{0,40}<(?:value|string)>)/g,
    terminator: /[<\r\n]/g,
  },
  'name and value pair': {
    prefix: /\b(?:name|key)"?: ?"?([\w.-]{1,80})"?,?\s{0,60}"?value"?: ?/gi,
    terminator: WORD_END,
  },
  // grep, diff, pagers and editors put a file name, a sign or a line number before the line.
  'directive or table row': {
    prefix:
      /^(?:[\w./-]{1,200}\.\w{2,5}:(?:\d{1,6}:)?| {0,8}\d{1,6}(?:[:\t ]| │)|[+-])?[ \t]{0,40}(?:(?:set|setenv|SetEnv|ENV|fastcgi_param|env) (?:-\w{1,3} )?\$?)?([\w.-]{1,80})[ \t]{1,40}(?=(?:"[^"\n]{1,512}"|[^\s=:]\S{0,512});?[ \t]{0,80}\r?$)/gm,
    terminator: WORD_END,
    resemblesProse: true,
  },
};

/** Enough text before a name to see whether it starts its line. */
const LINE_START_CONTEXT_LENGTH = 48;
const LINE_START = /(^|\n)[ \t]*(- )?$/;

function findTerminator(text: string, start: number, terminator: RegExp): number {
  terminator.lastIndex = start;
  return terminator.exec(text)?.index ?? text.length;
}

/** Returns the contents of the string at `index`, up to the end of the line if it is not closed. */
function readQuotedValue(text: string, index: number): Span | undefined {
  const quote = /^\\?["']/.exec(text.slice(index, index + 2))?.[0];
  if (!quote) {
    return undefined;
  }
  const start = index + quote.length;
  // The quote closes a string around the name, as in `"DB_PASSWORD=", "PORT=80"`.
  if (/^(, |,"|[\]})]?\s|[\]})]{1,2},)/.test(text.slice(start, start + 3))) {
    return { start, end: start };
  }
  let end = start;
  while (end < text.length && !text.startsWith(quote, end) && !'\r\n'.includes(text[end])) {
    end += text[end] === '\\' && /["'\\]/.test(text[end + 1] ?? '') ? 2 : 1;
  }
  return { start, end };
}

/** Returns the first line of the YAML block scalar whose `|` or `>` indicator is at `index`. */
function readBlockScalar(text: string, index: number): Span | undefined {
  const header = /^[|>][-+]?\r?\n +(?=[^\s-])(?![\w.-]+(: |=[^=\s]))/.exec(
    text.slice(index, index + 128),
  )?.[0];
  const start = index + (header?.length ?? 0);
  return header ? { start, end: findTerminator(text, start, /[\r\n]/g) } : undefined;
}

/** Returns an empty span if the text after the name is the rest of a sentence. */
function readUnquotedValue(text: string, match: RegExpExecArray, form: NamedValueForm): Span {
  const [prefix, name] = match;
  const start = match.index + prefix.length;
  const end = findTerminator(text, start, form.terminator);
  if (!isPlainWord(text.slice(start, end))) {
    return { start, end };
  }
  const context = text.slice(Math.max(0, match.index - LINE_START_CONTEXT_LENGTH), match.index);
  // `passwd:` starts the messages of that program, and a capital letter starts a sentence.
  const isSetting = LINE_START.test(context) && !/^((ch|g|ht|smb)?passwd|[A-Z][a-z]+)$/.test(name);
  if (isSetting && /(:\s|=)\s*$/.test(prefix)) {
    return { start, end: findTerminator(text, start, PHRASE_END) };
  }
  const isSentence = text[end] === ' ' || (!prefix.includes(':') && !isSetting);
  const isProseName = isPlainWord(name) || /(^|[^_.-])passwd$/.test(name);
  return form.resemblesProse && isSentence && isProseName ? { start, end: start } : { start, end };
}

function findSpansOfForm(text: string, form: NamedValueForm): Span[] {
  const spans: Span[] = [];
  const { prefix } = form;
  prefix.lastIndex = 0;
  for (let match = prefix.exec(text); match; match = prefix.exec(text)) {
    const confidence = classifySecretName(match[1]);
    if (confidence === 'none') {
      continue;
    }
    const span =
      readQuotedValue(text, prefix.lastIndex) ??
      readBlockScalar(text, prefix.lastIndex) ??
      readUnquotedValue(text, match, form);
    const value = text.slice(span.start, span.end);
    if (!isHarmlessValue(value) && (confidence === 'certain' || looksGenerated(value))) {
      spans.push(span);
    }
    prefix.lastIndex = span.end;
  }
  return spans;
}

/** Finds values whose names say that they are secret. */
export function findNamedSecrets(text: string): Span[] {
  return Object.values(NAMED_VALUE_FORMS).flatMap(form => findSpansOfForm(text, form));
}

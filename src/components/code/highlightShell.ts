import type { ColorName } from '../../theme';
import type { CodeToken } from './types';

/** Whitespace, a string, a variable, a redirection, an operator, a word, or any other character. */
const LEXEME =
  /\\\n|\n|[^\S\n]+|'[^']*'?|"(?:\\[\s\S]|[^"\\])*"?|\$\{[^}\n]*\}?|\$(?:\w+|[?#@*!$])|\d?(?:<<[<-]?|>>?|<)(?:&[\d-])?|\$\(|&&|\|\||[|;&()`]|(?:\\.|[^\s'"$<>|;&()`\\])+|[\s\S]/g;
const COMMAND_SEPARATOR = /^(?:\n|\$\(|&&|\|\||[|;&(`])$/;
const PUNCTUATION = /^(?:\\\n|\)|\d?[<>].*)$/;
const HEREDOC_START = /^<<-? *['"\\]?([A-Za-z_]\w*)/;

const PRIVILEGE_COMMANDS = new Set(['sudo', 'doas']);
/** Words after which another command follows. */
const WRAPPER_WORDS = new Set([
  'xargs',
  'env',
  'nohup',
  'time',
  'watch',
  'exec',
  'nice',
  'timeout',
  '-exec',
  '-execdir',
]);
const KEYWORDS_BEFORE_COMMAND = new Set([
  'if',
  'then',
  'elif',
  'else',
  'while',
  'until',
  'do',
  '!',
  '{',
]);
const OTHER_KEYWORDS = new Set(['for', 'case', 'function', 'fi', 'done', 'esac', '}']);

function getArgumentColor(word: string): ColorName {
  if (/^[+-]?\d+(?:\.\d+)*[a-zA-Z%]?$/.test(word)) {
    return 'cyan';
  }
  if (/^--?\w/.test(word)) {
    return 'violet';
  }
  return word.includes('/') || word === '~' ? 'statusInfo' : 'foreground';
}

/** Colours words by their position, which highlight.js's bash grammar does not track. */
class ShellHighlighter {
  private readonly tokens: CodeToken[] = [];
  private index = 0;
  private expectsCommand = true;
  private previousWord = '';
  private heredocDelimiter: string | undefined;

  constructor(private readonly source: string) {}

  readTokens(): CodeToken[] {
    const pattern = new RegExp(LEXEME);
    while (this.index < this.source.length) {
      pattern.lastIndex = this.index;
      this.readLexeme(pattern.exec(this.source)?.[0] ?? this.source.slice(this.index));
    }
    return this.tokens;
  }

  private readLexeme(text: string): void {
    const startsWord = this.index === 0 || /[\s|;&(`]/.test(this.source[this.index - 1]);
    if (text.startsWith('#') && startsWord) {
      this.readUntil(this.source.indexOf('\n', this.index), 'foregroundTertiary');
    } else if (text === '\n' && this.heredocDelimiter) {
      this.readHeredoc(this.heredocDelimiter);
    } else if (COMMAND_SEPARATOR.test(text)) {
      this.expectsCommand = true;
      this.previousWord = '';
      this.addToken(text, 'foregroundTertiary');
    } else if (PUNCTUATION.test(text)) {
      this.heredocDelimiter ??= text.startsWith('<<')
        ? HEREDOC_START.exec(this.source.slice(this.index))?.[1]
        : undefined;
      this.addToken(text, 'foregroundTertiary');
    } else if (/^['"]/.test(text)) {
      this.addToken(text, 'primary');
    } else if (text.startsWith('$')) {
      this.addToken(text, 'statusError');
    } else if (text.trim() === '') {
      this.addToken(text, this.tokens.at(-1)?.color ?? 'foreground');
    } else {
      this.addToken(text, startsWord ? this.readWordColor(text) : getArgumentColor(text));
      this.previousWord = text;
    }
  }

  private readWordColor(word: string): ColorName {
    if (!this.expectsCommand) {
      this.expectsCommand = word.startsWith('-') && WRAPPER_WORDS.has(word);
      return getArgumentColor(word);
    }
    if (PRIVILEGE_COMMANDS.has(word)) {
      return 'statusWarning';
    }
    if (KEYWORDS_BEFORE_COMMAND.has(word)) {
      return 'violet';
    }
    // A wrapper's options, `sudo -u NAME` and assignments come before the command.
    if (/^(?:-|\d|\w+=)/.test(word) || this.previousWord === '-u') {
      return getArgumentColor(word);
    }
    this.expectsCommand = WRAPPER_WORDS.has(word);
    return OTHER_KEYWORDS.has(word) ? 'violet' : 'primary';
  }

  private readHeredoc(delimiter: string): void {
    const endPattern = new RegExp(`\\n\\t*${delimiter}(?=\\n|$)`, 'g');
    endPattern.lastIndex = this.index;
    this.heredocDelimiter = undefined;
    this.readUntil(endPattern.test(this.source) ? endPattern.lastIndex : -1, 'foreground');
  }

  /** An `endIndex` of -1 stands for the end of the source. */
  private readUntil(endIndex: number, color: ColorName): void {
    this.addToken(this.source.slice(this.index, endIndex === -1 ? undefined : endIndex), color);
  }

  private addToken(text: string, color: ColorName): void {
    this.tokens.push({ text, color });
    this.index += text.length;
  }
}

/** Accepts any text, including a command that is still being streamed or typed. */
export function highlightShell(source: string): CodeToken[] {
  return new ShellHighlighter(source).readTokens();
}

import { removeInvisibleCharacters } from './fieldSchemas';
import { splitArguments } from './splitArguments';

export interface ConfigDirective {
  lineNumber: number;
  /** Lowercase. */
  keyword: string;
  value: string;
}

export interface ConfigBlock {
  /** Empty for a block that applies to no host. */
  patterns: string[];
  directives: ConfigDirective[];
}

export interface ConfigSyntax {
  blocks: ConfigBlock[];
  warnings: string[];
  /** The options that a server has no setting for, as the file spells them. */
  ignoredKeywords: string[];
}

const LINE_PATTERN = /^([a-z][a-z\d]*)(?:\s*=\s*|\s+)(.*)$/i;
const STORED_KEYWORDS = ['hostname', 'user', 'port', 'proxyjump', 'proxycommand', 'identityfile'];
/** Their value is a shell command, whose quoting follows other rules. */
const COMMAND_KEYWORD_PATTERN = /command$/i;
const UNSUPPORTED_KEYWORD_WARNINGS = new Map([
  ['include', 'Include isn’t followed. Import that file too.'],
  ['match', 'The Match block was skipped, so its settings don’t apply.'],
  ['proxycommand', 'ProxyCommand can’t run on this device. Use a jump host instead.'],
]);

/** Undoes what a notes app or a web page does to pasted text. */
function splitLines(text: string): string[] {
  const plainText = removeInvisibleCharacters(text).replace(/[“”]/g, '"');
  return plainText.split(/\r\n|[\r\n\u2028\u2029]/).map(line => line.trim());
}

function splitLine(line: string): { spelling: string; values: string[] } | null {
  const [, spelling, valueText] = LINE_PATTERN.exec(line) ?? [];
  if (!valueText) {
    return null;
  }
  const values = COMMAND_KEYWORD_PATTERN.test(spelling) ? [valueText] : splitArguments(valueText);
  return values?.length ? { spelling, values } : null;
}

/** Splits a config into blocks. The first block holds the lines before any `Host`. */
export function parseConfigSyntax(text: string): ConfigSyntax {
  const blocks: ConfigBlock[] = [{ patterns: ['*'], directives: [] }];
  const warnings: string[] = [];
  const ignoredSpellingsByKeyword = new Map<string, string>();

  splitLines(text).forEach((line, index) => {
    if (line === '' || line.startsWith('#')) {
      return;
    }
    const lineNumber = index + 1;
    const parts = splitLine(line);
    if (!parts) {
      warnings.push(
        `Line ${lineNumber}: A value or a closing quote is missing, so it was skipped.`,
      );
      // The settings below a broken header must not join the block above it.
      if (/^(host|match)\b/i.test(line)) {
        blocks.push({ patterns: [], directives: [] });
      }
      return;
    }
    const keyword = parts.spelling.toLowerCase();
    const value = parts.values.join(' ');
    const statement = `${keyword} ${value.toLowerCase()}`;
    const warning = UNSUPPORTED_KEYWORD_WARNINGS.get(keyword);
    if (warning && statement !== 'match all' && statement !== 'proxycommand none') {
      warnings.push(`Line ${lineNumber}: ${warning}`);
    }
    if (keyword === 'host') {
      blocks.push({ patterns: parts.values, directives: [] });
    } else if (keyword === 'match') {
      blocks.push({ patterns: statement === 'match all' ? ['*'] : [], directives: [] });
    } else if (STORED_KEYWORDS.includes(keyword)) {
      blocks[blocks.length - 1].directives.push({ lineNumber, keyword, value });
    } else if (!warning) {
      ignoredSpellingsByKeyword.set(keyword, parts.spelling);
    }
  });
  return { blocks, warnings, ignoredKeywords: [...ignoredSpellingsByKeyword.values()] };
}

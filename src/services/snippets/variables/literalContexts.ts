import { quotePowerShellArgument } from '../../remote/shellQuoting';
import {
  isEscaped,
  MASK_CHARACTER,
  UNKNOWN_CONTEXT,
  type ContextFinder,
  type QuotingContext,
} from './quotingContext';

/** A comment or a string literal. `pattern` has no capturing group. */
type TokenRule = [pattern: RegExp, context: QuotingContext];

interface Grammar {
  rules: TokenRule[];
  /** Outside a string, a value becomes a string literal. */
  codeContext: QuotingContext;
  escapeCharacter: string;
  /** Code after which only a full parser could tell strings apart, such as a regular expression. */
  ambiguousCode?: RegExp;
  /** Matches a part of a string that ends inside an interpolation, at a quote or a placeholder. */
  unclosedInterpolation?: RegExp;
}

const MASKED_PLACEHOLDER = new RegExp(`${MASK_CHARACTER}+`);

/** Code that hands a string to a shell or to `eval`. Perl's `eval { … }` only catches errors. */
const EVALUATING_CALL =
  /\b(?:system|popen|exec|execSync|eval|getoutput|getstatusoutput|iex|[Ii]nvoke-[Ee]xpression)\b(?!\s*(?:[{=]|\(\)))|\bshell\s*[=:]\s*[Tt]rue|\b(?:sh +-c|cmd +\/[cC])\b/;
/** `["sh", "-c", …]` or `spawn("bash", ["-c", …])` */
const SHELL_ARGUMENT_LIST = /sh["'],\s*\[?["']-\w*c["']/;

function escapePunctuation(value: string): string {
  return value.replace(
    /["#$%'()@[\\\]`{}]/g,
    character => `\\x${character.charCodeAt(0).toString(16)}`,
  );
}

const VERBATIM: QuotingContext = { quoteValue: value => value };
const HEX_ESCAPED: QuotingContext = { quoteValue: escapePunctuation };
const STRING_LITERAL: QuotingContext = { quoteValue: value => `"${escapePunctuation(value)}"` };
const QUOTE_ESCAPED: QuotingContext = { quoteValue: value => value.replace(/[\\']/g, '\\$&') };
const BACKTICK_ESCAPED: QuotingContext = {
  quoteValue: value => value.replace(/[`$"\u201c-\u201e]/g, '`$&'),
};

const HASH_COMMENT: TokenRule = [/#.*/, HEX_ESCAPED];
const SINGLE_QUOTED_STRING = /'[^'\\]*(?:\\[^][^'\\]*)*'/;
const DOUBLE_QUOTED_STRING = /"[^"\\]*(?:\\[^][^"\\]*)*"/;
const PYTHON_STRING = new RegExp(
  `(?:'''(?:\\\\[^]|[^\\\\])*?'''|"""(?:\\\\[^]|[^\\\\])*?"""|${SINGLE_QUOTED_STRING.source}|${DOUBLE_QUOTED_STRING.source})`,
);
const PERL_AND_RUBY_RULES: TokenRule[] = [
  [/\$[#'"]/, UNKNOWN_CONTEXT],
  HASH_COMMENT,
  [SINGLE_QUOTED_STRING, QUOTE_ESCAPED],
  [DOUBLE_QUOTED_STRING, HEX_ESCAPED],
];

const GRAMMARS = {
  python: {
    rules: [
      HASH_COMMENT,
      // A raw string has no escapes.
      [new RegExp(`\\b[bBfF]?[rR][bBfF]?${PYTHON_STRING.source}`), UNKNOWN_CONTEXT],
      [new RegExp(`[fF]?${PYTHON_STRING.source}`), HEX_ESCAPED],
    ],
    codeContext: STRING_LITERAL,
    escapeCharacter: '\\',
    unclosedInterpolation: /^[fF][^]*\{[^{}]*$/,
  },
  javascript: {
    rules: [
      [/^#!.*|\/\/.*|\/\*[^]*?\*\//, UNKNOWN_CONTEXT],
      [SINGLE_QUOTED_STRING, HEX_ESCAPED],
      [DOUBLE_QUOTED_STRING, HEX_ESCAPED],
      [/`[^`\\]*(?:\\[^][^`\\]*)*`/, HEX_ESCAPED],
    ],
    codeContext: STRING_LITERAL,
    escapeCharacter: '\\',
    ambiguousCode: /\//,
    unclosedInterpolation: /\$\{(?![^{}]*\})/,
  },
  perl: {
    rules: PERL_AND_RUBY_RULES,
    codeContext: STRING_LITERAL,
    escapeCharacter: '\\',
    ambiguousCode: /[/`]|<<|^=|(?:^|[^\w$@%])(?:q[qrwx]?|m|s|tr|y)\b/m,
    unclosedInterpolation: /[$@]\{(?![^{}]*\})/,
  },
  ruby: {
    rules: PERL_AND_RUBY_RULES,
    codeContext: STRING_LITERAL,
    escapeCharacter: '\\',
    ambiguousCode: /[/`%]|<<|^=|\?$/m,
    unclosedInterpolation: /#\{(?![^{}]*\})/,
  },
  powershell: {
    rules: [
      [/`[^]|<#[^]*?#>/, UNKNOWN_CONTEXT],
      [/(?:^|[\s;])#.*/, VERBATIM],
      [/@'[^]*?\n'@/, { ...VERBATIM, isTerminatorLine: line => /^['\u2018-\u201b]@/.test(line) }],
      [/@"[^]*?\n"@/, BACKTICK_ESCAPED],
      [/'[^']*'/, { quoteValue: value => quotePowerShellArgument(value).slice(1, -1) }],
      [/"[^"`]*(?:`[^][^"`]*)*"/, BACKTICK_ESCAPED],
    ],
    codeContext: { quoteValue: quotePowerShellArgument },
    escapeCharacter: '`',
    ambiguousCode: /[#\u2018-\u201e]|--%/,
    unclosedInterpolation: /\$\((?![^()]*\))/,
  },
} satisfies Record<string, Grammar>;

/** Finds the strings and comments of a script in a language other than a shell's. Its placeholders are masked. */
export function analyzeLiterals(script: string, syntax: keyof typeof GRAMMARS): ContextFinder {
  const { rules, codeContext, escapeCharacter, ambiguousCode, unclosedInterpolation }: Grammar =
    GRAMMARS[syntax];
  const tokenPattern = new RegExp(rules.map(([pattern]) => `(${pattern.source})`).join('|'), 'g');
  const contexts = new Array<QuotingContext>(script.length).fill(codeContext);
  let firstAmbiguousIndex = Infinity;
  let codeStart = 0;
  // A value can reach such a call through any variable, so it restricts the whole script.
  let evaluatesStrings = SHELL_ARGUMENT_LIST.test(script);

  function checkCode(code: string): void {
    evaluatesStrings ||= EVALUATING_CALL.test(code);
    const index = ambiguousCode ? code.search(ambiguousCode) : -1;
    if (index >= 0) {
      firstAmbiguousIndex = Math.min(firstAmbiguousIndex, codeStart + index);
    }
  }

  for (const match of script.matchAll(tokenPattern)) {
    const [token, ...groups] = match;
    const [, context] = rules[groups.findIndex(group => group !== undefined)];
    checkCode(script.slice(codeStart, match.index));
    if (
      unclosedInterpolation &&
      token.split(MASKED_PLACEHOLDER).some(part => unclosedInterpolation.test(part))
    ) {
      firstAmbiguousIndex = Math.min(firstAmbiguousIndex, match.index);
    }
    codeStart = match.index + token.length;
    contexts.fill(context, match.index, codeStart);
  }
  checkCode(script.slice(codeStart));

  return index =>
    evaluatesStrings || index > firstAmbiguousIndex || isEscaped(script, index, escapeCharacter)
      ? { ...contexts[index], restriction: 'plainWord' }
      : contexts[index];
}

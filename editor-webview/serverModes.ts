/** Highlighting for server file formats that CodeMirror has no mode for, or only a list of keywords. */
import type { StreamParser } from '@codemirror/language';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import { simpleMode } from '@codemirror/legacy-modes/mode/simple-mode';

const VARIABLE_TOKEN = 'variableName.special';

/** `simpleMode` splits a string token at its dot, and leaves a function's result whole. */
function getVariableToken(): string {
  return VARIABLE_TOKEN;
}

const COMMENT = { regex: /#.*/, token: 'comment' };
const STRING = { regex: /"(?:[^\\"]|\\.)*"|'[^']*'/, token: 'string' };
const VARIABLE = { regex: /\$(?:\w+|\{[^}]*\}|\([\w.-]+\)|[@<^*?])/, token: getVariableToken };
const NUMBER = { regex: /\d[\d.:/]*[a-z%]{0,3}(?![\w./-])/i, token: 'number' };
const CONSTANT = {
  regex: /(?:on|off|yes|no|true|false|null|auto|none)(?![\w./-])/i,
  token: 'atom',
};
const PATH = { regex: /[\w.:~*-]*\/[^\s;$"'<>]*/, token: 'string' };
/** Consumes a whole word, so that no other rule matches in its middle. */
const WORD = { regex: /\w[\w.#-]*/, token: null };
const VALUE_RULES = [COMMENT, STRING, VARIABLE, NUMBER, CONSTANT, PATH, WORD];
const BRACE_RULES = [
  { regex: /\{/, token: null, indent: true },
  { regex: /\}/, token: null, dedent: true },
];

const HASH_COMMENT_DATA = { commentTokens: { line: '#' } };
const BRACE_BLOCK_DATA = { ...HASH_COMMENT_DATA, indentOnInput: /^\s*\}$/ };

/** One directive a line, with optional blocks: nginx, Apache, sshd_config, Caddyfile, hosts. */
export const directiveMode = simpleMode({
  start: [
    {
      sol: true,
      regex: /\s*(?:[a-z_][\w.-]*(?=(?:\s[^#;]*)?\{\s*(?:#.*)?$)|<\/?\w+>?)/i,
      token: 'keyword',
    },
    { sol: true, regex: /\s*\[[^\]]*\]\s*$/, token: 'keyword' },
    { sol: true, regex: /\s*;.*/, token: 'comment' },
    { sol: true, regex: /\s*[a-z_][\w.-]*/i, token: 'propertyName' },
    { regex: />$/, token: 'keyword' },
    ...VALUE_RULES,
    ...BRACE_RULES,
  ],
  languageData: BRACE_BLOCK_DATA,
});

/** Sections and assignments: INI, systemd units, .env. */
export const assignmentMode = simpleMode({
  start: [
    { sol: true, regex: /\s*[#;].*/, token: 'comment' },
    { sol: true, regex: /\s*\[[^\]]*\]/, token: 'keyword' },
    { sol: true, regex: /\s*(?:export\s+)?[\w.-][\w. -]*(?==)/, token: 'propertyName' },
    ...VALUE_RULES,
  ],
  languageData: HASH_COMMENT_DATA,
});

export const crontabMode = simpleMode({
  start: [
    { sol: true, regex: /\s*(?:@\w+|[\d*]\S*(?:\s+\S+){4})/, token: 'keyword' },
    { sol: true, regex: /\s*\w+(?=\s*=)/, token: 'propertyName' },
    ...VALUE_RULES,
  ],
  languageData: HASH_COMMENT_DATA,
});

export const makefileMode = simpleMode({
  start: [
    {
      sol: true,
      regex: /(?:-?include|ifn?eq|ifn?def|else|endif|define|endef|export)\b/,
      token: 'keyword',
    },
    { sol: true, regex: /[\w.-]+(?=\s*[:+?!]?=)/, token: 'propertyName' },
    { sol: true, regex: /[^\s#:][^#:=]*:/, token: 'keyword' },
    ...VALUE_RULES,
  ],
  languageData: HASH_COMMENT_DATA,
});

export const hclMode = simpleMode({
  start: [
    { regex: /\/\/.*/, token: 'comment' },
    { sol: true, regex: /\s*[\w-]+(?=\s*=)/, token: 'propertyName' },
    { sol: true, regex: /\s*[\w-]+(?=\s[^=]*\{)/, token: 'keyword' },
    ...VALUE_RULES,
    ...BRACE_RULES,
  ],
  languageData: BRACE_BLOCK_DATA,
});

export const batchMode = simpleMode({
  start: [
    { sol: true, regex: /\s*(?:@?rem\b|::).*/i, token: 'comment' },
    { sol: true, regex: /\s*:\w+/, token: 'propertyName' },
    {
      regex: /(?:call|do|echo|else|endlocal|exist|exit|for|goto|if|in|not|set|setlocal)\b/i,
      token: 'keyword',
    },
    { regex: /%\w+%|!\w+!|%[%~]?\w+/, token: getVariableToken },
    { regex: /"[^"]*"/, token: 'string' },
    NUMBER,
    WORD,
  ],
  languageData: { commentTokens: { line: 'rem' } },
});

export const logMode = simpleMode({
  start: [
    {
      regex:
        /\d{4}[-/]\d\d[-/]\d\d[T ][\d:.,+Z-]+|[A-Z][a-z]{2} [ \d]\d [\d:]{8}|\d\d\/\w{3}\/[\d:]{13}/,
      token: 'comment',
    },
    { regex: /(?:emerg|alert|crit|critical|fatal|panic|error|failed)\b/i, token: 'invalid' },
    { regex: /warn(?:ing)?\b/i, token: 'atom' },
    { regex: /(?:info|notice|debug)\b/i, token: 'propertyName' },
    { regex: /\d{1,3}(?:\.\d{1,3}){3}\b/, token: 'typeName' },
    { regex: /"[^"]*"/, token: 'string' },
    WORD,
  ],
});

const SHELL_TOKEN_OVERRIDES: Record<string, string> = { def: VARIABLE_TOKEN, attribute: 'keyword' };

/** Colours variables and flags as the app's command cards do. */
export const shellMode: StreamParser<unknown> = {
  ...shell,
  token(stream, state) {
    const token = shell.token(stream, state);
    return token && (SHELL_TOKEN_OVERRIDES[token] ?? token);
  },
};

const SESSION_LANGUAGES = ['console', 'shell-session', 'shellsession', 'sh-session', 'terminal'];
const POSIX_LANGUAGES = [
  'bash',
  'sh',
  'shell',
  'zsh',
  'ash',
  'dash',
  'ksh',
  'fish',
  'csh',
  'tcsh',
  ...SESSION_LANGUAGES,
];
const WINDOWS_LANGUAGES = ['powershell', 'pwsh', 'ps', 'ps1', 'cmd', 'bat', 'batch'];

/** `$ `, `user@host:~$ `, `[root@host ~]# `, `PS C:\> ` or `C:\>`. */
const PROMPT =
  /^ *(?:[$%❯] |\[?[\w.-]+@[\w.-]+[: ][^\s$#]*[$#] |PS(?: [^>\n]*)?> |[A-Z]:\\[^>\s]*> ?)/;
/** Outside a transcript, `# ` starts a comment. */
const ROOT_PROMPT = /^# /;
/** The prompt of a continuation line, unless a path follows, which makes it a redirection. */
const SECONDARY_PROMPT = /^>>? (?![/~.$])/;
const CONTINUED_LINE = /(?:[\\|`]|&&)\s*$/;
const HEREDOC_START = /(?<!<)<<-? ?['"]?([A-Za-z_]\w*)/;
const COMPOUND_COMMAND_START = /(?:\b(?:do|then|in)|[{(])\s*$/;

const PROGRAM_START =
  /^(?:[a-z][\w.+-]*(?: |$)|[.~]?\/[\w./-]+ |[A-Z][a-z]+-[A-Z]\w+|[A-Z_]+=\S* [a-z])/;
const SHELL_SYNTAX = / (?:--?[a-zA-Z]|[.~]?\/|\| |&& )/;
const SENTENCE_END = /[a-z)][.?!:]$/i;
/** `listen 443;`, `server {` or `port = 22`. */
const CONFIGURATION_SYNTAX = /[^\\];$| \{$|^\S+ = /;
const PROSE_WORD =
  /\b(?:the|a|an|is|are|i|you|your|it|this|that|to|no|not|yes|ok|sorry|hello|please|cannot)\b/i;
/** `sudo systemctl restart nginx` has four. Longer text without shell syntax is probably prose. */
const MAX_PLAIN_WORD_COUNT = 5;

export function isPosixLanguage(language: string): boolean {
  return POSIX_LANGUAGES.includes(language);
}

export function isShellLanguage(language: string): boolean {
  return isPosixLanguage(language) || WINDOWS_LANGUAGES.includes(language);
}

export function startsWithPrompt(line: string): boolean {
  return PROMPT.test(line);
}

/** Returns the first line that is neither blank nor a comment. */
export function findFirstStatement(code: string): string | undefined {
  return code.split('\n').find(line => /^\s*[^\s#]/.test(line));
}

/** Tells a command from prose or output, where the model gave no language. */
export function looksLikeCommand(code: string): boolean {
  const line = findFirstStatement(code)?.trim() ?? '';
  if (startsWithPrompt(line)) {
    return true;
  }
  if (!PROGRAM_START.test(line) || SENTENCE_END.test(line) || CONFIGURATION_SYNTAX.test(line)) {
    return false;
  }
  const [leadingWords] = line.split(/['"]/)[0].split(SHELL_SYNTAX);
  return (
    leadingWords.trim().split(' ').length <= MAX_PLAIN_WORD_COUNT && !PROSE_WORD.test(leadingWords)
  );
}

function opensCompoundCommand(line: string): boolean {
  const hasOpenQuote = /['"]/.test(line.replace(/\\.|'[^']*'|"[^"]*"/g, ''));
  return hasOpenQuote || COMPOUND_COMMAND_START.test(line);
}

/** Returns the body and the delimiter of a heredoc that `lines[index]` opens. A `$ ` in them is data. */
function readHeredocLines(lines: string[], index: number): string[] {
  const delimiter = HEREDOC_START.exec(lines[index])?.[1];
  if (!delimiter) {
    return [];
  }
  const followingLines = lines.slice(index + 1);
  const endIndex = followingLines.findIndex(line => line.replace(/^> /, '').trim() === delimiter);
  const heredocLines = endIndex === -1 ? followingLines : followingLines.slice(0, endIndex + 1);
  const hasPrompts = heredocLines.every(line => line.startsWith('>'));
  return hasPrompts ? heredocLines.map(line => line.replace(/^> ?/, '')) : heredocLines;
}

/** Reduces a transcript to its commands, without prompts and output. Other code is returned as it is. */
export function removePrompts(code: string, language: string): string {
  const hasRootPrompts =
    SESSION_LANGUAGES.includes(language) &&
    !code.split('\n').some(startsWithPrompt) &&
    code.startsWith('# ');
  if (!hasRootPrompts && !startsWithPrompt(findFirstStatement(code) ?? '')) {
    return code.trim();
  }
  const prompt = hasRootPrompts ? ROOT_PROMPT : PROMPT;
  const commandLines: string[] = [];
  let isContinued = false;
  let isCompound = false;
  const lines = code.split('\n');
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    const hasPrompt = prompt.test(line);
    if (hasPrompt || isContinued || isCompound) {
      const commandLine = line.replace(hasPrompt ? prompt : SECONDARY_PROMPT, '');
      commandLines.push(commandLine);
      isContinued = CONTINUED_LINE.test(commandLine);
      isCompound = (isCompound && !hasPrompt) || opensCompoundCommand(commandLine);
      const heredocLines = readHeredocLines(lines, index);
      commandLines.push(...heredocLines);
      index += heredocLines.length;
    }
  }
  return commandLines.join('\n').trim();
}

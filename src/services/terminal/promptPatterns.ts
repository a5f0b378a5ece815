const SHELL_PROMPT_PATTERNS = [
  // sh, bash and zsh, then Starship and its presets, then Powerline themes.
  /[$#%❯➜λ\ue0b0]\s$/,
  // Oh My Zsh's default theme.
  /^➜ {2}\S+ (git:\(\S+\) (✗ )?)?$/,
  // fish, then tcsh and openSUSE's bash.
  /^(\(\S+\) )?\S+@\S+ [~/][^>]*> $/,
  /^(\(\S+\) )?[\w.@-]+:[~/][^>]*> $/,
  // PowerShell, then cmd.exe.
  /^PS [A-Z]:\\[^>]*> $/,
  /^(\S+@\S+ )?[A-Z]:\\[^>]*>$/,
];

/** Text after a prompt's symbol. A reattached tmux session can hold input that the app never saw. */
const TYPED_TEXT_PATTERN = /[$#%❯] +\S/;

const NON_SHELL_PROMPT_PATTERNS = [
  // Questions and password prompts.
  /[:?：？]\s*$|\? [[(].*[\])] $|\by(es)?\/no?\b|(^|\s)pass(word|phrase)\s/i,
  // Continuation prompts, then database clients, then interpreters and debuggers.
  /^\s*[\w-]*> $/,
  /^[\w-]+[=\-'"(][*!]?[#>] $|^(MariaDB|MySQL) \[.*\]> $|:\d+(\[\d+\])?> $/,
  /^(>>>|\(\w+\)) $/,
  // Progress output such as `42% `, `#### ` or `Waiting... `.
  /(^|[\s[(])[\d.]+ ?% $|## $|\.\.\. $/,
];

/** The status lines of less, more and man. */
const PAGER_PROMPT_PATTERN = /^(:$|lines \d|--More--)|\(END\)|q to quit/;

/** In an editor, `# ` and `  12 # ` start a comment. A prompt has a name, a path or a symbol. */
const NON_COMMENT_PATTERN = /[a-z$❯➜λ─\ue0b0]|^[~/] # $/i;

/** Returns true if `text`, which precedes the cursor, could be the prompt of an unknown theme. */
export function canBeShellPrompt(text: string): boolean {
  return (
    /\S\s+$|[$#%>]$/.test(text) && !NON_SHELL_PROMPT_PATTERNS.some(pattern => pattern.test(text))
  );
}

export function isKnownShellPrompt(text: string): boolean {
  return (
    SHELL_PROMPT_PATTERNS.some(pattern => pattern.test(text)) &&
    !TYPED_TEXT_PATTERN.test(text) &&
    canBeShellPrompt(text)
  );
}

export function isPagerPrompt(text: string): boolean {
  return PAGER_PROMPT_PATTERN.test(text);
}

export function canBeCommentStart(text: string): boolean {
  return !NON_COMMENT_PATTERN.test(text);
}

export type RiskLevel = 'readOnly' | 'mutating' | 'destructive';

export type ShellDialect = 'posix' | 'powershell';

export interface CommandRisk {
  level: RiskLevel;
  /** Sentences for users, most severe first. Never empty. */
  reasons: string[];
}

export interface Finding {
  level: RiskLevel;
  reason: string;
}

export interface ShellWord {
  /** The word without its quotes. An expansion with an unknown value keeps its source text. */
  text: string;
  /** True if the value is known only at run time. */
  isDynamic: boolean;
  /** True if an unquoted expansion can turn the word into several. */
  canSplit?: boolean;
}

export interface FileWrite {
  path: string;
  isAppend: boolean;
}

export interface ShellCommand {
  /** The program and its arguments. Empty for a bare assignment or redirection. */
  words: ShellWord[];
  /** The `NAME=value` words before the program. */
  assignments: string[];
  writes: FileWrite[];
  /** The text of a heredoc or here-string. */
  stdinText?: string;
  pipedFrom?: ShellCommand;
  /** True if a loop, `xargs` or `find` runs the command for each item of a list. */
  isRepeated: boolean;
}

export interface ShellScript {
  /** Every simple command at any depth. A substitution precedes the command that uses it. */
  commands: ShellCommand[];
  /** Risks that lie in the syntax itself, such as a parse error or a fork bomb. */
  findings: Finding[];
}

export interface ParsedOption {
  name: string;
  value?: string;
}

/** One program call, in the form that rules match. */
export interface Invocation {
  dialect: ShellDialect;
  /** The canonical name, without a directory. */
  program: string;
  args: string[];
  /** `-rf` appears as `-r` and `-f`. */
  options: ParsedOption[];
  operands: string[];
  /** `operands` as normalized paths. */
  paths: string[];
  stdinText?: string;
  /** True if stdin is a file or a pipe whose text is unknown. */
  hasUnknownInput: boolean;
  hasDynamicArgument: boolean;
  /** True if a dynamic argument is not just the quoted value of an option, and so can be any option. */
  mayHaveUnknownOption: boolean;
  isRepeated: boolean;
}

/** Lists in rules are separated by white space, which keeps the tables compact. */
export interface CommandPattern {
  programs: string;
  /**
   * Comma-separated alternatives for the leading operands, such as `volume rm|prune, system reset`.
   * `*` matches any characters of one operand, and `(none)` matches a call without operands.
   */
  subcommands?: string;
  when?: (invocation: Invocation) => boolean;
}

export interface RiskRule extends CommandPattern {
  /** At least one must be present, in full or abbreviated. */
  withOptions?: string;
  /** None may be present. */
  unlessOptions?: string;
  reason: string;
}

export interface ReadOnlyRule extends CommandPattern {
  /** At least one must be present. */
  requiredOptions?: string;
  /** None may be present, in full or abbreviated. */
  forbiddenOptions?: string;
  /** No other option may be present. */
  allowedOptions?: string;
  maxOperandCount?: number;
  /** For a program whose first argument alone decides what it does. */
  firstArgument?: RegExp;
}

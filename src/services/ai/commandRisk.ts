import { FINDINGS, summarizeFindings } from './risk/findings';
import { ScriptAnalyzer } from './risk/ScriptAnalyzer';
import type { CommandRisk, Finding, ShellDialect } from './risk/types';
import { isWindowsOnlyCommand } from './risk/windows/classifyWindowsCommand';
import { parseWindowsScript } from './risk/windows/parseWindowsScript';

export type { CommandRisk, RiskLevel, ShellDialect } from './risk/types';

/** Linux's limit for one argument, and so for the script of `sh -c`. */
export const MAX_COMMAND_LENGTH = 128 * 1024;

/** Control, zero-width and bidirectional characters, with which a terminal can run other text than it shows. */
const HIDDEN_CHARACTERS =
  /[\x00-\x08\x0b-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Text to PowerShell but a command to a POSIX shell: backticks, escaped quotes, a leading string or variable. */
const AMBIGUOUS_SYNTAX = /`|\\["']|(^|[;&|\n])[ \t]*["'$]|[({][ \t]*["']/;

function analyzeSource(source: string, dialect: ShellDialect): Finding[] {
  try {
    return new ScriptAnalyzer(source.length).analyzeScript(source, dialect);
  } catch (error) {
    // A long chain of operators makes a syntax tree that is deep enough to overflow the stack.
    if (error instanceof RangeError) {
      return [FINDINGS.excessiveNesting];
    }
    throw error;
  }
}

function selectDestructive(findings: Finding[]): Finding[] {
  return findings.filter(finding => finding.level === 'destructive');
}

/** Where `source` may be in either dialect, the likelier one decides and the other can only raise the level. */
function collectFindings(source: string, dialect: ShellDialect | undefined): Finding[] {
  if (dialect === 'powershell') {
    return analyzeSource(source, 'powershell');
  }
  const posixFindings = analyzeSource(source, 'posix');
  // Neither PowerShell nor cmd has heredocs.
  const isPosix = posixFindings.length === 0 || source.includes('<<');
  if (isPosix || !parseWindowsScript(source).commands.some(isWindowsOnlyCommand)) {
    return posixFindings;
  }
  const windowsFindings = analyzeSource(source, 'powershell');
  const isLikelyWindows = dialect === undefined && !AMBIGUOUS_SYNTAX.test(source);
  return isLikelyWindows
    ? [...windowsFindings, ...selectDestructive(posixFindings)]
    : [...posixFindings, ...selectDestructive(windowsFindings)];
}

/** Estimates what `command` can do, without running it. Unknown input is never read-only. */
export function classifyCommand(
  command: string,
  { dialect }: { dialect?: ShellDialect } = {},
): CommandRisk {
  if (command.length > MAX_COMMAND_LENGTH) {
    return summarizeFindings([FINDINGS.oversized]);
  }
  const source = command.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const visibleSource = source.replace(HIDDEN_CHARACTERS, '');
  if (visibleSource.trim() === '') {
    return summarizeFindings([FINDINGS.emptyCommand]);
  }
  const findings = collectFindings(visibleSource, dialect);
  return summarizeFindings(
    visibleSource === source ? findings : [FINDINGS.hiddenCharacter, ...findings],
  );
}

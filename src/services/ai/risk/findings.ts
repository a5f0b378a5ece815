import type { CommandRisk, Finding, RiskLevel } from './types';

const LEVELS_BY_SEVERITY: RiskLevel[] = ['destructive', 'mutating', 'readOnly'];

/** A review card has no room for more. */
const MAX_REASON_COUNT = 5;

/** Findings that come from the structure of a command and not from a rule table. */
export const FINDINGS = {
  readOnly: { level: 'readOnly', reason: 'Only reads information' },
  emptyCommand: { level: 'mutating', reason: 'Has no command to check' },
  syntaxError: { level: 'mutating', reason: 'Could not be fully checked' },
  hiddenCharacter: { level: 'mutating', reason: 'Contains invisible characters' },
  dynamicProgram: { level: 'mutating', reason: 'Runs a command that is known only when it runs' },
  environmentChange: {
    level: 'mutating',
    reason: 'Sets a variable that can change what programs do',
  },
  functionDefinition: { level: 'mutating', reason: 'Defines a shell function' },
  scriptFile: { level: 'mutating', reason: 'Runs a script that may change the server' },
  interactiveShell: { level: 'mutating', reason: 'Opens another shell' },
  fileWrite: { level: 'mutating', reason: 'Creates or replaces a file' },
  fileAppend: { level: 'mutating', reason: 'Adds to a file' },
  objectChange: { level: 'mutating', reason: 'Runs code that may change the server' },
  objectDeletion: {
    level: 'destructive',
    reason: 'Runs code that deletes data or stops the server',
  },
  fileTruncation: { level: 'destructive', reason: 'Erases the contents of the file' },
  inputOverwrite: {
    level: 'destructive',
    reason: 'Writes over the file that it reads, which can empty it',
  },
  downloadedCode: {
    level: 'destructive',
    reason: 'Runs downloaded code that you cannot review first',
  },
  generatedCode: { level: 'destructive', reason: 'Runs code that you cannot review first' },
  forkBomb: { level: 'destructive', reason: 'Starts processes until the server stops responding' },
  oversized: { level: 'destructive', reason: 'Is too long to check' },
  excessiveNesting: { level: 'destructive', reason: 'Is nested too deeply to check' },
} satisfies Record<string, Finding>;

export function summarizeFindings(findings: Finding[]): CommandRisk {
  const sortedFindings = LEVELS_BY_SEVERITY.flatMap(level =>
    findings.filter(finding => finding.level === level),
  );
  if (sortedFindings.length === 0) {
    return { level: 'readOnly', reasons: [FINDINGS.readOnly.reason] };
  }
  const reasons = new Set(sortedFindings.map(finding => finding.reason));
  return { level: sortedFindings[0].level, reasons: [...reasons].slice(0, MAX_REASON_COUNT) };
}

import type { BatchStep } from '../../types/batchRun';
import type { OsFamily } from '../../types/server';
import type { ScriptRunner } from '../remote/ScriptRunner';
import { quoteShellArgument } from '../remote/shellQuoting';
import type { CommandOptions, ScriptConnection, ScriptResult } from '../remote/types';
import {
  assertRunsOnWindows,
  isShellLanguage,
  needsScriptFile,
  resolveInterpreter,
  type Interpreter,
} from '../snippets/interpreter';
import { buildScriptFileCommand, STAGING_SCRIPT } from '../snippets/scriptFile';

/**
 * Returns a command that reads the script from stdin, which keeps it out of `ps` and needs no free
 * disk. A shell reads as it runs, so it gets the script on another descriptor than its own stdin.
 */
function buildLauncher(script: string, interpreter: Interpreter): string {
  const { commandWords, language } = interpreter;
  const program = commandWords.map(quoteShellArgument).join(' ');
  if (needsScriptFile(script, interpreter)) {
    return `staged_path=$(${STAGING_SCRIPT}) || exit
set -- "$staged_path"
${buildScriptFileCommand(program)} </dev/null 2>&1`;
  }
  if (language === null || isShellLanguage(language)) {
    return `exec ${program} /dev/fd/3 3<&0 </dev/null 2>&1`;
  }
  if (language === 'powershell') {
    // From stdin, pwsh runs line by line and drops a final multi-line statement.
    return `exec ${program} -NonInteractive -Command "$(cat)" 2>&1`;
  }
  // Python would otherwise hold its output back until it exits.
  const environment = language === 'python' ? 'export PYTHONUNBUFFERED=1; ' : '';
  return `${environment}exec ${program} - 2>&1`;
}

/** Runs one step with its interpreter. It resolves and rejects like `ScriptRunner.runScript`. */
export async function runStep(
  remote: ScriptRunner,
  connection: ScriptConnection,
  { script, language }: Pick<BatchStep, 'script' | 'language'>,
  osFamily: OsFamily,
  options: CommandOptions,
): Promise<ScriptResult> {
  const interpreter = resolveInterpreter(script, language);
  if (osFamily === 'windows') {
    assertRunsOnWindows(interpreter);
    return remote.runPowerShell(connection, script, options);
  }
  return remote.runScript(connection, buildLauncher(script, interpreter), {
    ...options,
    stdin: `${script}\n`,
    sudo: 'onDemand',
    keepsLocale: true,
  });
}

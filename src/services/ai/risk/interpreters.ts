import { getOptionValues, hasOption, parseArguments } from './arguments';
import type { DownloadTracker } from './DownloadTracker';
import { FINDINGS } from './findings';
import { splitList } from './lists';
import { isPipedFromFile } from './standardInput';
import type { Finding, Invocation, ShellCommand } from './types';
import type { NestedCode } from './unwrapCommand';

const LANGUAGE_RUNTIMES = splitList('python perl ruby node php lua');
const INLINE_CODE_OPTIONS = '-c -e -E -r -m -p --eval';

/** Without a command, these start a shell that reads its script from stdin. */
const SHELL_LAUNCHERS = splitList('sudo su ssh chroot at batch');

/** The string argument of a call that starts a shell, in awk, Python, Perl, Ruby, PHP or Node. */
const SHELL_CALL =
  /\b(?:system|popen|exec|execSync|shell_exec|passthru|run|call|check_call|check_output|Popen) ?\(? ?f?(?:"([^"]{1,500})"|'([^']{1,500})'|\[([^\][]{1,500})\])/g;

function classifyScriptFile(path: string, downloads: DownloadTracker): Finding {
  if (path.startsWith('<(')) {
    return downloads.classifyComputedCode(FINDINGS.scriptFile);
  }
  return downloads.isDownloadedFile(path) ? FINDINGS.downloadedCode : FINDINGS.scriptFile;
}

function classifyPipedCode(command: ShellCommand, downloads: DownloadTracker): Finding {
  return downloads.classifyComputedCode(
    isPipedFromFile(command) ? FINDINGS.scriptFile : FINDINGS.generatedCode,
  );
}

function isStdinPath(path: string | undefined): boolean {
  return path === undefined || path === '-' || path === '/dev/stdin';
}

function getStdinScript(command: ShellCommand, downloads: DownloadTracker): NestedCode | undefined {
  const { stdinText, pipedFrom } = command;
  if (stdinText !== undefined) {
    // The outer shell, `echo` or `printf` may expand these characters before the script is parsed.
    return { scripts: [{ text: stdinText, isDynamic: /[$`\\%]/.test(stdinText) }] };
  }
  return pipedFrom && { findings: [classifyPipedCode(command, downloads)] };
}

function getShellCode(command: ShellCommand, downloads: DownloadTracker): NestedCode | undefined {
  const { options, operands } = parseArguments(
    command.words.slice(1),
    ['-o', '-O', '--rcfile', '--init-file'],
    0,
  );
  const optionNames = options.map(option => option.name);
  if (optionNames.length === 1 && ['-n', '--version', '--help'].includes(optionNames[0])) {
    return undefined;
  }
  const loadsStartupFile = optionNames.includes('--rcfile') || optionNames.includes('--init-file');
  if (optionNames.includes('-c') && operands.length > 0) {
    return { scripts: [operands[0]], findings: loadsStartupFile ? [FINDINGS.scriptFile] : [] };
  }
  if (optionNames.includes('-s') || isStdinPath(operands[0]?.text)) {
    return getStdinScript(command, downloads) ?? { findings: [FINDINGS.interactiveShell] };
  }
  return { findings: [classifyScriptFile(operands[0].text, downloads)] };
}

/** Returns the code that a shell runs, or undefined if `invocation` starts no shell. */
export function unwrapShell(
  invocation: Invocation,
  command: ShellCommand,
  downloads: DownloadTracker,
): NestedCode | undefined {
  return ['sh', 'source'].includes(invocation.program)
    ? getShellCode(command, downloads)
    : undefined;
}

function findShellCalls(code: string): NestedCode {
  const scripts = Array.from(code.matchAll(SHELL_CALL), ([, doubleQuoted, singleQuoted, list]) => ({
    text: doubleQuoted ?? singleQuoted ?? list.replace(/,/g, ' '),
    isDynamic: false,
  }));
  return { scripts };
}

function findRuntimeCode(
  invocation: Invocation,
  command: ShellCommand,
  downloads: DownloadTracker,
): NestedCode {
  // To PHP, everything after `--` is an argument for the script on stdin.
  const hasScriptPath = invocation.program !== 'php' || invocation.args[0] !== '--';
  const scriptPath = hasScriptPath ? invocation.operands[0] : '-';
  if (hasOption(invocation, INLINE_CODE_OPTIONS)) {
    const code = getOptionValues(invocation, INLINE_CODE_OPTIONS).join('\n');
    return code.startsWith('$(')
      ? { findings: [downloads.classifyComputedCode(FINDINGS.dynamicProgram)] }
      : findShellCalls(code);
  }
  if (!isStdinPath(scriptPath)) {
    const finding = classifyScriptFile(scriptPath, downloads);
    return { findings: finding.level === 'destructive' ? [finding] : [] };
  }
  if (command.stdinText !== undefined) {
    return findShellCalls(command.stdinText);
  }
  return { findings: command.pipedFrom ? [classifyPipedCode(command, downloads)] : [] };
}

/** Returns code that `invocation` runs in addition to what the rules for its program describe. */
export function findEmbeddedCode(
  invocation: Invocation,
  command: ShellCommand,
  downloads: DownloadTracker,
): NestedCode {
  const { program, operands } = invocation;
  if (LANGUAGE_RUNTIMES.includes(program)) {
    return findRuntimeCode(invocation, command, downloads);
  }
  if (SHELL_LAUNCHERS.includes(program)) {
    return getStdinScript(command, downloads) ?? {};
  }
  if (program === 'trap' && operands.length > 1) {
    return { scripts: [{ text: operands[0], isDynamic: false }] };
  }
  return program === 'awk' ? findShellCalls(operands[0] ?? '') : {};
}

import { FINDINGS } from '../findings';
import { indexByName } from '../lists';
import { getBaseName } from '../paths';
import { POSIX_RULES } from '../posixRules';
import { applyRules, hasRules, indexRules, type RuleIndex } from '../ruleMatching';
import type { Finding, Invocation, ShellCommand, ShellDialect } from '../types';
import { joinWords, type NestedCode } from '../unwrapCommand';
import { WINDOWS_DESTRUCTIVE_RULES } from './destructiveRules';
import { WINDOWS_CHANGE_RULES } from './ordinaryChanges';
import { WINDOWS_QUERIES } from './readOnlyRules';

const WINDOWS_RULES: RuleIndex = {
  destructive: indexRules(WINDOWS_DESTRUCTIVE_RULES),
  mutating: indexRules(WINDOWS_CHANGE_RULES),
  readOnly: indexRules(WINDOWS_QUERIES),
};

/** PowerShell's aliases, and the cmd builtins of the same meaning. */
const CMDLETS_BY_ALIAS = indexByName({
  'rm ri del erase rd rmdir': 'remove-item',
  'ls dir gci': 'get-childitem',
  'cat type gc': 'get-content',
  'cp copy cpi': 'copy-item',
  'mv move mi': 'move-item',
  'ni md mkdir': 'new-item',
  'ps gps': 'get-process',
  'kill spps': 'stop-process',
  '% foreach': 'foreach-object',
  '? where': 'where-object',
  'echo write': 'write-output',
  'cd sl chdir': 'set-location',
  'start saps': 'start-process',
  clc: 'clear-content',
  gsv: 'get-service',
  spsv: 'stop-service',
  gwmi: 'get-wmiobject',
  gcim: 'get-ciminstance',
  select: 'select-object',
  measure: 'measure-object',
  group: 'group-object',
  sls: 'select-string',
  ft: 'format-table',
  fl: 'format-list',
  iex: 'invoke-expression',
  iwr: 'invoke-webrequest',
  irm: 'invoke-restmethod',
  pwsh: 'powershell',
});

function getWindowsProgram({ words }: ShellCommand): string {
  const name = getBaseName(words[0]?.text ?? '')
    .toLowerCase()
    .replace(/\.(exe|com)$/, '');
  return CMDLETS_BY_ALIAS.get(name) ?? name;
}

function createWindowsInvocation(command: ShellCommand): Invocation {
  const argumentWords = command.words.slice(1);
  const args = argumentWords.map(word => word.text.toLowerCase());
  const operands = args.filter(argument => !/^[-/]./.test(argument));
  // cmd accepts `/s/q` for `/s /q`. `-WhatIf:$false` turns a switch off.
  const options = args
    .filter(argument => /^[-/]./.test(argument) && !argument.endsWith(':$false'))
    .flatMap(argument => argument.split(':')[0].split(/(?=\/)/))
    .map(name => ({ name }));
  const hasDynamicArgument = argumentWords.some(word => word.isDynamic);
  return {
    dialect: 'powershell',
    program: getWindowsProgram(command),
    args,
    options,
    operands,
    paths: operands,
    hasUnknownInput: false,
    hasDynamicArgument,
    mayHaveUnknownOption: hasDynamicArgument,
    isRepeated: command.isRepeated,
  };
}

/** Returns true if the program of `command` exists on Windows and has no POSIX namesake. */
export function isWindowsOnlyCommand(command: ShellCommand): boolean {
  const program = getWindowsProgram(command);
  return (
    hasRules(WINDOWS_RULES, program) && !hasRules(POSIX_RULES, getBaseName(command.words[0].text))
  );
}

/** Returns undefined for a program, such as git or docker, to which the POSIX rules apply. */
export function classifyWindowsCommand(command: ShellCommand): Finding[] | undefined {
  const invocation = createWindowsInvocation(command);
  return hasRules(WINDOWS_RULES, invocation.program)
    ? applyRules(invocation, WINDOWS_RULES)
    : undefined;
}

/** Returns the script of `powershell -Command`, `cmd /c`, `Invoke-Expression` or `Start-Process`. */
export function unwrapWindowsShell(
  command: ShellCommand,
  dialect: ShellDialect,
): NestedCode | undefined {
  const program = getWindowsProgram(command);
  const args = command.words.slice(1);
  if (program === 'invoke-expression' && dialect === 'powershell') {
    const script = joinWords(args);
    return args.length === 0 || script.isDynamic
      ? { findings: [FINDINGS.generatedCode] }
      : { scripts: [script] };
  }
  if (program === 'start-process' && dialect === 'powershell') {
    const words = args.filter(word => !/^-(FilePath|ArgumentList)$/i.test(word.text));
    return { scripts: [joinWords(words)], findings: [FINDINGS.objectChange] };
  }
  if (program !== 'powershell' && program !== 'cmd') {
    return undefined;
  }
  const scriptIndex = args.findIndex(word => /^([-/]c|\/k|-com[a-z]*)$/i.test(word.text)) + 1;
  const ownArgs = scriptIndex === 0 ? args : args.slice(0, scriptIndex);
  if (ownArgs.some(word => /^-(e|ec|en|enc[a-z]*)$/i.test(word.text))) {
    return { findings: [FINDINGS.generatedCode] };
  }
  const script = joinWords(args.slice(scriptIndex));
  const runsFile =
    scriptIndex === 0 || script.text === '-' || ownArgs.some(word => /^-f|\.ps1$/i.test(word.text));
  // To cmd, `'` is no quote and `#` starts no comment, so either could hide a command from the parser.
  const isAmbiguous = program === 'cmd' && /['#]/.test(script.text);
  return { scripts: [script], findings: runsFile || isAmbiguous ? [FINDINGS.scriptFile] : [] };
}

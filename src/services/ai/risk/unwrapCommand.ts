import { getOptionValues, parseArguments } from './arguments';
import { FINDINGS } from './findings';
import { splitList } from './lists';
import { getValueOptions } from './programs';
import { describeUnknownProgram } from './ruleMatching';
import type { Finding, ParsedOption, ShellCommand, ShellWord } from './types';
import { WRAPPERS, type Wrapper } from './wrapperTable';

/** What a command runs, and the risks that it adds of its own. */
export interface NestedCode {
  commands?: ShellCommand[];
  scripts?: ShellWord[];
  findings?: Finding[];
}

/** `docker container exec` has two subcommand words. */
const MAX_SUBCOMMAND_DEPTH = 2;
const INPUT_ITEM: ShellWord = { text: '$item', isDynamic: true };
const ASSIGNMENT = /^[A-Za-z_]\w*=/;

const EXEC_OPTIONS_BY_PROGRAM = new Map([
  ['find', ['-exec', '-execdir', '-ok', '-okdir']],
  ['fd', ['-x', '-X', '--exec', '--exec-batch']],
]);

export function joinWords(words: ShellWord[]): ShellWord {
  return {
    text: words.map(word => word.text).join(' '),
    isDynamic: words.some(word => word.isDynamic),
  };
}

function includesOption(options: ParsedOption[], optionList?: string): boolean {
  const names = splitList(optionList);
  return options.some(({ name }) => names.includes(name));
}

function findWrapper(
  program: string,
  words: ShellWord[],
): { wrapper: Wrapper; args: ShellWord[] } | undefined {
  let key = program;
  let args = words.slice(1);
  for (let depth = 0; depth < MAX_SUBCOMMAND_DEPTH && !WRAPPERS.has(key); depth++) {
    const { operands } = parseArguments(args, getValueOptions(program), 0);
    key = `${key}:${operands[0]?.text}`;
    args = operands.slice(1);
  }
  const wrapper = WRAPPERS.get(key);
  return wrapper && { wrapper, args };
}

function createWrappedCommand(
  outer: ShellCommand,
  words: ShellWord[],
  wrapper: Wrapper,
): ShellCommand {
  const programIndex = words.findIndex(word => !ASSIGNMENT.test(word.text));
  const assignmentCount = programIndex === -1 ? words.length : programIndex;
  const assignments = words.slice(0, assignmentCount).map(word => word.text);
  const commandWords = words.slice(assignmentCount);
  if (!wrapper.appendsInput) {
    return { ...outer, words: commandWords, assignments, writes: [] };
  }
  return {
    words: [...commandWords.map(markPlaceholder), INPUT_ITEM],
    assignments,
    writes: [],
    isRepeated: true,
  };
}

function markPlaceholder(word: ShellWord): ShellWord {
  return word.text.includes('{}')
    ? { text: word.text.split('{}').join('${item}'), isDynamic: true }
    : word;
}

/** Returns the command that a wrapper such as `sudo` or `ssh` runs, or undefined if there is none. */
export function unwrapCommand(program: string, command: ShellCommand): NestedCode | undefined {
  const match = findWrapper(program, command.words);
  if (!match) {
    return undefined;
  }
  const { wrapper, args } = match;
  const { ownOperandCount = 0, scriptOptions, reason } = wrapper;
  const valueOptions = [...splitList(wrapper.valueOptions), ...splitList(scriptOptions)];
  const { options, operands } = parseArguments(args, valueOptions, ownOperandCount);
  const findings: Finding[] = reason ? [{ level: 'mutating', reason }] : [];
  const hasCustomPlaceholder =
    wrapper.appendsInput &&
    getOptionValues({ options }, '-I -J --replace').some(value => value !== '{}');
  if (includesOption(options, wrapper.mutatingOptions) || hasCustomPlaceholder) {
    findings.push(describeUnknownProgram(program));
  }

  const words = operands.slice(ownOperandCount);
  // `runuser -u name command` takes a command, and `runuser name -c script` a script.
  const takesCommand = includesOption(options, '-u --user') && words.length > 0;
  const scripts = getOptionValues(
    program === 'runuser' && !takesCommand ? parseArguments(args, valueOptions) : { options },
    scriptOptions,
  );
  if (scripts.length > 0) {
    const { isDynamic } = joinWords(args);
    return { scripts: scripts.map(text => ({ text, isDynamic })), findings };
  }
  if (words.length === 0 || includesOption(options, wrapper.queryOptions)) {
    return undefined;
  }
  if (args.slice(0, -words.length).some(word => word.canSplit)) {
    findings.push(FINDINGS.dynamicProgram);
  }
  const wrapped = createWrappedCommand(command, words, wrapper);
  const needsParsing =
    wrapper.isShellSource && words.some(word => /[^\w./=:@%+,-]/.test(word.text));
  return needsParsing
    ? { scripts: [joinWords(words)], findings }
    : { commands: [wrapped], findings };
}

/** Splits `find … -exec command ;` into the search itself and the commands that it runs. */
export function splitSearchActions(program: string, command: ShellCommand): NestedCode | undefined {
  const execOptions = EXEC_OPTIONS_BY_PROGRAM.get(program);
  if (!execOptions) {
    return undefined;
  }
  const searchWords: ShellWord[] = [];
  const actions: ShellWord[][] = [];
  let currentWords = searchWords;
  command.words.forEach((word, index) => {
    const isInAction = currentWords !== searchWords;
    if (!isInAction && execOptions.includes(word.text)) {
      currentWords = [];
      actions.push(currentWords);
    } else if (
      isInAction &&
      (word.text === ';' || (word.text === '+' && command.words[index - 1].text === '{}'))
    ) {
      currentWords = searchWords;
    } else {
      currentWords.push(isInAction ? markPlaceholder(word) : word);
    }
  });
  if (actions.length === 0) {
    return undefined;
  }
  const actionWords = program === 'fd' ? actions.map(words => [...words, INPUT_ITEM]) : actions;
  return {
    commands: [searchWords, ...actionWords].map(words => ({
      words,
      assignments: [],
      writes: [],
      isRepeated: true,
    })),
  };
}

/** Rewrites `docker compose …` as `docker-compose …`, whose options differ from Docker's. */
export function unwrapComposePlugin(
  program: string,
  command: ShellCommand,
): NestedCode | undefined {
  if (program !== 'docker') {
    return undefined;
  }
  const [subcommand, ...args] = parseArguments(
    command.words.slice(1),
    getValueOptions(program),
    0,
  ).operands;
  if (subcommand?.text !== 'compose') {
    return undefined;
  }
  const words = [{ ...subcommand, text: 'docker-compose' }, ...args];
  return { commands: [{ ...command, words, assignments: [], writes: [] }] };
}

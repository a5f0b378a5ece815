import { splitList } from './lists';
import { normalizePath } from './paths';
import { getValueOptions } from './programs';
import type { Invocation, ParsedOption, ShellCommand, ShellWord } from './types';

export interface ParsedArguments {
  options: ParsedOption[];
  operands: ShellWord[];
}

/** Splits `--name=value` or `-abcVALUE`. The last option may still need the next word as its value. */
function splitOptionWord(text: string, valueOptions: string[]): ParsedOption[] {
  if (text.startsWith('--') || valueOptions.includes(text)) {
    const equalsIndex = text.indexOf('=');
    return equalsIndex === -1
      ? [{ name: text }]
      : [{ name: text.slice(0, equalsIndex), value: text.slice(equalsIndex + 1) }];
  }
  const options: ParsedOption[] = [];
  for (let index = 1; index < text.length; index++) {
    const name = `-${text[index]}`;
    if (valueOptions.includes(name) && index + 1 < text.length) {
      return [...options, { name, value: text.slice(index + 1) }];
    }
    options.push({ name });
  }
  return options;
}

/**
 * Parses `words` as getopt does. After `ownOperandCount` operands, the next operand starts a wrapped
 * command, and every word from there on is returned as an operand.
 */
export function parseArguments(
  words: ShellWord[],
  valueOptions: string[],
  ownOperandCount: number = Infinity,
): ParsedArguments {
  const options: ParsedOption[] = [];
  const operands: ShellWord[] = [];
  let index = 0;
  while (index < words.length && operands.length <= ownOperandCount) {
    const word = words[index++];
    if (word.text === '--') {
      break;
    }
    if (!word.text.startsWith('-') || word.text === '-') {
      operands.push(word);
      continue;
    }
    splitOptionWord(word.text, valueOptions).forEach(option => options.push(option));
    const lastOption = options[options.length - 1];
    if (lastOption.value === undefined && valueOptions.includes(lastOption.name)) {
      lastOption.value = words[index++]?.text;
    }
  }
  return { options, operands: operands.concat(words.slice(index)) };
}

export function createInvocation(
  program: string,
  { words, stdinText, pipedFrom, isRepeated }: ShellCommand,
  workingDirectory: string | undefined,
): Invocation {
  const argumentWords = words.slice(1);
  // The letters of MySQL's `-pPASSWORD` are not flags.
  const parsedWords = program.startsWith('mysql')
    ? argumentWords.filter(word => !word.text.startsWith('-p'))
    : argumentWords;
  const valueOptions = getValueOptions(program);
  const { options, operands } = parseArguments(parsedWords, valueOptions);
  const mayHaveUnknownOption = words.some(
    (word, index) =>
      word.canSplit || (word.isDynamic && !valueOptions.includes(words[index - 1]?.text)),
  );
  return {
    dialect: 'posix',
    program,
    args: argumentWords.map(word => word.text),
    options,
    operands: operands.map(word => word.text),
    paths: operands.map(word => normalizePath(word.text, workingDirectory)),
    stdinText,
    hasUnknownInput: pipedFrom !== undefined && stdinText === undefined,
    hasDynamicArgument: argumentWords.some(word => word.isDynamic),
    mayHaveUnknownOption,
    isRepeated,
  };
}

/** Also finds long options with one dash, such as `-delete`. */
export function hasOption({ options, args }: Invocation, optionList: string): boolean {
  return splitList(optionList).some(
    name =>
      options.some(option => option.name === name) || (/^-\w./.test(name) && args.includes(name)),
  );
}

/** GNU programs accept `--recur` for `--recursive`, and PowerShell accepts `-r` for `-Recurse`. */
export function hasOptionOrAbbreviation(invocation: Invocation, optionList: string): boolean {
  const longPrefix = invocation.dialect === 'powershell' ? '-' : '--';
  const names = splitList(optionList);
  return (
    hasOption(invocation, optionList) ||
    invocation.args.some(argument => names.includes(argument.split('=')[0])) ||
    invocation.options.some(
      option =>
        option.name.startsWith(longPrefix) && names.some(name => name.startsWith(option.name)),
    )
  );
}

export function getOptionValues(
  { options }: { options: ParsedOption[] },
  optionList?: string,
): string[] {
  const names = splitList(optionList);
  return options.flatMap(({ name, value }) =>
    names.includes(name) && value !== undefined ? [value] : [],
  );
}

/** Returns a rule condition that holds if any argument matches `pattern`. */
export function matchArgument(pattern: RegExp): (invocation: Invocation) => boolean {
  return ({ args }) => args.some(argument => pattern.test(argument));
}

/** Returns a rule condition that holds if no argument matches `pattern`. */
export function rejectArgument(pattern: RegExp): (invocation: Invocation) => boolean {
  return ({ args }) => !args.some(argument => pattern.test(argument));
}

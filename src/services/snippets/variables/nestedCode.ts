import { getCanonicalProgram } from '../../ai/risk/programs';
import type { ShellCommand } from '../../ai/risk/types';
import {
  splitSearchActions,
  unwrapCommand,
  unwrapComposePlugin,
} from '../../ai/risk/unwrapCommand';
import { MASK_CHARACTER } from './quotingContext';

/** Programs that take their code from an argument, or else from stdin. */
const INTERPRETERS = new Set(
  'sh source . powershell python perl ruby node php lua psql mysql sqlite3 mongosh'.split(' '),
);

/** Programs that take their code only from an argument. */
const ARGUMENT_INTERPRETERS = new Set(['awk', 'sed', 'jq', 'trap']);

/** Without a command of their own, these start a shell that reads stdin. */
const SHELL_LAUNCHERS = new Set(['sudo', 'su', 'ssh', 'chroot', 'at', 'crontab']);

/** A value, or a path that starts or ends with one. `name=` may precede it, as in `awk -v` and `--file=`. */
const DATA_ARGUMENT = new RegExp(
  `^(?:[\\w-]+=)?(?:[\\w./~-]+${MASK_CHARACTER}+[\\w.-]*|${MASK_CHARACTER}+[\\w./-]*)$`,
);

/** `-c` or `-e`, also at the end of a group such as `-lc`. */
const CODE_OPTION = /^(?:-[a-z]{0,3}[ce]|--command|--eval|--execute)$/;
/** The options that follow a script file belong to that script. */
const SCRIPT_FILE = /\.(?:sh|py|pl|rb|js|php)$/;

/** Returns true if the whole argument after `precedingArgs` is the code of `program`. */
function isCodePosition(program: string, precedingArgs: string[]): boolean {
  if (CODE_OPTION.test(precedingArgs[precedingArgs.length - 1] ?? '')) {
    return !precedingArgs.some(text => SCRIPT_FILE.test(text));
  }
  // awk's `-v`, `-F` and `-f` take a value before the code.
  return ARGUMENT_INTERPRETERS.has(program) && precedingArgs.every(text => /^-[^vFf]/.test(text));
}

function hasValueInCode(program: string, args: string[]): boolean {
  return args.some(
    (text, index) =>
      text.includes(MASK_CHARACTER) &&
      (!DATA_ARGUMENT.test(text) ||
        (!text.startsWith('-') && isCodePosition(program, args.slice(0, index)))),
  );
}

function evaluatesValue(command: ShellCommand, hasValueInStdin: boolean): boolean {
  const [name, ...args] = command.words;
  if (!name) {
    return false;
  }
  const argumentTexts = args.map(word => word.text);
  // `$SUDO sh -c …` starts with a wrapper, and `"$SHELL" -c …` with an interpreter.
  if (name.text.startsWith('$')) {
    return CODE_OPTION.test(argumentTexts[0] ?? '')
      ? hasValueInCode('sh', argumentTexts)
      : evaluatesValue({ ...command, words: args }, hasValueInStdin);
  }
  const program = getCanonicalProgram(name.text);
  const nestedCode =
    splitSearchActions(program, command) ??
    unwrapComposePlugin(program, command) ??
    unwrapCommand(program, command);
  if (nestedCode) {
    const { scripts = [], commands = [] } = nestedCode;
    return (
      scripts.some(script => hasValueInStdin || script.text.includes(MASK_CHARACTER)) ||
      commands.some(nestedCommand => evaluatesValue(nestedCommand, hasValueInStdin))
    );
  }
  if (hasValueInStdin && (INTERPRETERS.has(program) || SHELL_LAUNCHERS.has(program))) {
    return true;
  }
  const takesCode = INTERPRETERS.has(program) || ARGUMENT_INTERPRETERS.has(program);
  return takesCode && hasValueInCode(program, argumentTexts);
}

/**
 * Returns true if a command hands a masked value to a second parser as a part of its code, as
 * `sudo sh -c '…'`, `ssh`, `eval` and `awk '…'` do. `words` are without their quotes.
 */
export function isValueParsedAgain(words: string[], hasValueInStdin: boolean): boolean {
  const shellWords = words.map(text => ({ text, isDynamic: false }));
  return evaluatesValue(
    { words: shellWords, assignments: [], writes: [], isRepeated: false },
    hasValueInStdin,
  );
}

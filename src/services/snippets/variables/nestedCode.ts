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
  'sh powershell python perl ruby node php lua psql mysql sqlite3 mongosh'.split(' '),
);

/** Programs that take their code only from an argument. */
const ARGUMENT_INTERPRETERS = new Set(['awk', 'sed', 'jq', 'trap', 'let']);

/** Without a command of their own, these start a shell that reads stdin. */
const SHELL_LAUNCHERS = new Set(['sudo', 'su', 'ssh', 'chroot', 'at', 'crontab']);

/** A word that is only a value, or `name=` and a value, as in `awk -v` and `--file=`. */
const DATA_ARGUMENT = new RegExp(`^(?:[\\w-]+=)?[\\w./~-]*${MASK_CHARACTER}+[\\w.-]*$`);

function isCodeWithValue(text: string): boolean {
  return text.includes(MASK_CHARACTER) && !DATA_ARGUMENT.test(text);
}

function evaluatesValue(command: ShellCommand, hasValueInStdin: boolean): boolean {
  const [name, ...args] = command.words;
  if (!name) {
    return false;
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
  return takesCode && args.some(word => isCodeWithValue(word.text));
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

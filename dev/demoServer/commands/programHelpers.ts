import type { ExecResult } from 'just-bash';
import type { DemoProcess } from './types';

const COLOR_CODES = { red: 31, green: 32, yellow: 33, blue: 34, cyan: 36 };
const SIZE_SUFFIXES = ['', 'K', 'M', 'G', 'T'];

export type DemoColor = keyof typeof COLOR_CODES;

export function createFailure(message: string, exitCode: number = 1): ExecResult {
  return { stdout: '', stderr: `${message}\n`, exitCode };
}

export function joinLines(lines: string[]): string {
  return lines.map(line => `${line}\n`).join('');
}

/** Returns `text` unchanged unless it goes to a terminal. */
export function colorText(
  { isTerminal }: Pick<DemoProcess, 'isTerminal'>,
  color: DemoColor | undefined,
  text: string,
): string {
  return isTerminal && color ? `\x1b[${COLOR_CODES[color]}m${text}\x1b[0m` : text;
}

/** Whether `args` has the one-letter option, alone or combined as in `-xh`. */
export function hasFlag(args: string[], letter: string): boolean {
  return args.some(arg => /^-[A-Za-z0-9]+$/.test(arg) && arg.includes(letter));
}

/** Returns the value in `-n 8`, `-n8`, `--lines 8` or `--lines=8`, given `-n` and `--lines`. */
export function getOptionValue(args: string[], ...names: string[]): string | undefined {
  for (const [index, arg] of args.entries()) {
    const name = names.find(candidate => arg.startsWith(candidate));
    if (name) {
      return arg === name ? args[index + 1] : arg.slice(name.length).replace(/^=/, '');
    }
  }
  return undefined;
}

/** Returns the arguments that are neither options nor the values of `valueOptions`. */
export function listOperands(args: string[], valueOptions: string[] = []): string[] {
  return args.filter(
    (arg, index) => !arg.startsWith('-') && !valueOptions.includes(args[index - 1]),
  );
}

/** As `-h` prints it in coreutils. */
export function formatHumanSize(byteCount: number): string {
  const exponent = Math.floor(Math.log2(Math.max(byteCount, 1)) / 10);
  const value = byteCount / 1024 ** exponent;
  return value.toFixed(exponent > 0 && value < 10 ? 1 : 0) + SIZE_SUFFIXES[exponent];
}

/** Runs the just-bash command that the calling program replaces. */
export function runOriginalCommand(args: string[], process: DemoProcess): Promise<ExecResult> {
  if (!process.context.origCommand) {
    throw new Error('the program does not replace a just-bash command');
  }
  return process.context.origCommand(args);
}

/** Prints one more line every `intervalMs`, until the process is interrupted. */
export function followOutput(
  process: DemoProcess,
  intervalMs: number,
  createLine: (index: number) => string,
): Promise<string> {
  return new Promise(resolve => {
    let index = 0;
    const timer = setInterval(() => process.writeStdout(`${createLine(index++)}\n`), intervalMs);
    const stopFollowing = (): void => {
      clearInterval(timer);
      resolve('');
    };
    process.signal.addEventListener('abort', stopFollowing);
    if (process.signal.aborted) {
      stopFollowing();
    }
  });
}

import { getCanonicalProgram } from './programs';
import type { ShellCommand } from './types';

function getProgram({ words }: ShellCommand): string {
  return getCanonicalProgram(words[0]?.text ?? '');
}

/** Returns what `command` prints if its own words give the text, as those of `echo` do. */
export function getLiteralOutput(command: ShellCommand): string | undefined {
  const args = command.words.slice(1).map(word => word.text);
  switch (getProgram(command)) {
    case '':
    case ':':
    case 'true':
      return '';
    case 'echo':
    case 'printf':
      return args
        .filter((argument, index) => index > 0 || !/^(-[neE]+|%s(\\n)?)$/.test(argument))
        .join(' ')
        .replace(/\\n/g, '\n');
    case 'cat':
      if (args.length === 0) {
        return command.stdinText;
      }
      return args.join(' ') === '/dev/null' ? '' : undefined;
    default:
      return undefined;
  }
}

export function getStdinText({ stdinText, pipedFrom }: ShellCommand): string | undefined {
  return stdinText ?? (pipedFrom && getLiteralOutput(pipedFrom));
}

export function isPipedFromFile({ pipedFrom }: ShellCommand): boolean {
  return pipedFrom !== undefined && getProgram(pipedFrom) === 'cat' && !pipedFrom.pipedFrom;
}

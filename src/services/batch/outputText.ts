import stripAnsi from 'strip-ansi';
import { removeHiddenCharacters } from '../ai/hiddenCharacters';

/** Removes escape sequences, and keeps only the last state of a line that a progress bar redrew. */
export function convertToPlainText(rawOutput: string): string {
  const lines = stripAnsi(rawOutput)
    .split('\n')
    .map(line => line.split('\r').filter(Boolean).pop() ?? '');
  return removeHiddenCharacters(lines.join('\n')).trimEnd();
}

import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import {
  buildLoginShellCommand,
  quotePowerShellArgument,
  quoteShellArgument,
} from './shellQuoting';

const SAMPLE_WORDS = fc
  .sample(fc.string({ unit: 'binary-ascii' }), { seed: 1, numRuns: 300 })
  .map(word => word.replaceAll('\0', 'é'));
const PRINT_SCRIPT = `printf '%s\\0' ${SAMPLE_WORDS.map(quoteShellArgument).join(' ')}`;

function listPrintedWords(command: string) {
  return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).split('\0').slice(0, -1);
}

test('sh reads each quoted argument back unchanged', () => {
  expect(listPrintedWords(PRINT_SCRIPT)).toEqual(SAMPLE_WORDS);
});

test('a login shell command runs its script unchanged', () => {
  expect(listPrintedWords(buildLoginShellCommand(PRINT_SCRIPT))).toEqual(SAMPLE_WORDS);
});

test('refuses a null character, which sh would drop', () => {
  expect(() => quoteShellArgument('a\0b')).toThrow('U+0000 at index 1');
});

test('doubles straight and typographic single quotes for PowerShell', () => {
  expect(quotePowerShellArgument("it's ’$x")).toBe("'it''s ’’$x'");
});

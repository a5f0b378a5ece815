import fc from 'fast-check';
import path from 'node:path';
import { createLocalName, findFreeName, formatFileName, validateFileName } from './fileNames';

test('no name from a server leads outside the download directory', () => {
  const fragment = fc.constantFrom(
    '.',
    '..',
    '/',
    '\\',
    '\0',
    '\n',
    '\udce9',
    'a',
    'é'.repeat(200),
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment }), remoteName => {
      expect(path.dirname(path.resolve('/Documents', createLocalName(remoteName)))).toBe(
        '/Documents',
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a local name keeps the value of a byte that is not UTF-8', () => {
  expect(createLocalName('caf\udce9.txt')).toBe('caf%E9.txt');
});

test('a long local name is cut to 255 bytes and keeps its extension', () => {
  expect(createLocalName(`${'é'.repeat(200)}.tar.gz`)).toBe(`${'é'.repeat(124)}.tar.gz`);
});

test.each([
  ['notes.txt', 'notes 2.txt'],
  ['site.tar.gz', 'site 2.tar.gz'],
  ['.env', '.env 2'],
  ['Dockerfile', 'Dockerfile 2'],
])('the copy of %s is %s', async (name, expectedName) => {
  expect(await findFreeName(name, candidate => candidate === name)).toBe(expectedName);
});

test.each([
  ['line\nbreak', 'line\\nbreak'],
  ['caf\udce9', 'caf\\xE9'],
  ['a\u202etxt.sh', 'a\\xE2\\x80\\xAEtxt.sh'],
  ['café 📦', 'café 📦'],
])('the name %j is shown as %s', (name, expectedText) => {
  expect(formatFileName(name)).toBe(expectedText);
});

test.each(['', '.', '..', '../x', 'é'.repeat(128)])('the name %j is invalid', name => {
  expect(validateFileName(name, '/srv')).not.toBeNull();
});

test('a backslash is invalid only on Windows', () => {
  expect(validateFileName('..\\x', '/C:/Users')).not.toBeNull();
  expect(validateFileName('..\\x', '/srv')).toBeNull();
});

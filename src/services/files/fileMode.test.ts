import { formatMode, parseOctalMode } from './fileMode';

test.each([
  [0o100644, '-rw-r--r--'],
  [0o104755, '-rwsr-xr-x'],
  [0o042740, 'drwxr-S---'],
  [0o041777, 'drwxrwxrwt'],
  [0o010600, 'prw-------'],
])('mode %d is %s', (mode, expectedText) => {
  expect(formatMode(mode)).toBe(expectedText);
});

test.each([
  [' 644 ', 0o644],
  ['2775', 0o2775],
  ['64', null],
  ['648', null],
])('the octal text %j is %s', (text, expectedMode) => {
  expect(parseOctalMode(text)).toBe(expectedMode);
});

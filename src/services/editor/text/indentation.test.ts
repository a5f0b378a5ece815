import { detectIndentUnit } from './indentation';

test.each([
  ['tabs', 'a {\n\tb {\n\t\tc\n\t}\n}', '\t'],
  ['four spaces', 'a:\n    b:\n\n        c\n    d', '    '],
  ['two spaces beside one aligned line', 'a:\n  b:\n    c(x,\n          y)\nd:\n  e', '  '],
  ['tabs beside a block comment', '/**\n * a\n */\n/**\n * b\n */\nf {\n\tx\n}', '\t'],
])('detects %s', (_name, text, expected) => {
  expect(detectIndentUnit(text, 'plainText')).toBe(expected);
});

test('always indents a Makefile with tabs', () => {
  expect(detectIndentUnit('FILES = \\\n  a.c\n', 'makefile')).toBe('\t');
});

import { OutputBuffer } from './OutputBuffer';

function fillBuffer(maxLength: number, chunks: Iterable<string>) {
  const buffer = new OutputBuffer(maxLength);
  [...chunks].forEach(chunk => buffer.appendText(chunk));
  return buffer;
}

test('keeps text up to its limit whole', () => {
  const buffer = fillBuffer(6, ['ab', 'cdef']);

  expect([buffer.getText(), buffer.isTruncated]).toEqual(['abcdef', false]);
});

test.each([
  ['one chunk', ['abcdefghijklmnop']],
  ['single characters', 'abcdefghijklmnop'],
])('keeps the start and the end of longer text that arrives as %s', (_, chunks) => {
  expect(fillBuffer(6, chunks).getText()).toBe('abc\n… 10 characters left out …\nnop');
});

test('continues after its text was read', () => {
  const buffer = fillBuffer(4, ['abcdef']);
  buffer.getText();

  buffer.appendText('g');

  expect(buffer.getText()).toBe('ab\n… 3 characters left out …\nfg');
});

test('never cuts a surrogate pair', () => {
  expect(fillBuffer(7, ['🚀'.repeat(10)]).getText()).toMatch(/^(🚀)+\n.*\n(🚀)+$/);
});

import fc from 'fast-check';
import { convertToEditorText, convertToFileText } from './lineEnds';

function editText(fileText: string, oldText: string, newText: string) {
  return convertToFileText(convertToEditorText(fileText).replace(oldText, newText), fileText);
}

const fileTexts = fc.string({
  unit: fc.constantFrom('a', 'b', '\n', '\r\n', '\r', '\ufeff', '🚀'),
  maxLength: 30,
});

test('restores any text that was not edited', () => {
  fc.assert(
    fc.property(fileTexts, text => convertToFileText(convertToEditorText(text), text) === text),
    { seed: 5, numRuns: 2000 },
  );
});

test('changes no other byte when two words are replaced', () => {
  fc.assert(
    fc.property(fileTexts, fileTexts, fileTexts, (start, middle, end) => {
      const fileText = `${start}X${middle}Y${end}`;
      const editedText = convertToEditorText(fileText).replace('X', '1').replace('Y', '2');
      return convertToFileText(editedText, fileText) === `${start}1${middle}2${end}`;
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test.each([
  ['CRLF', 'a\r\nb\r\n', 'a\r\nnew\r\nb\r\n'],
  ['CR', 'a\rb\r', 'a\rnew\rb\r'],
  ['mostly CRLF', 'a\r\nb\nc\r\n', 'a\r\nnew\r\nb\nc\r\n'],
  ['mostly LF', 'a\r\nb\nc\n', 'a\r\nnew\nb\nc\n'],
])('gives a new line the line end of a %s file', (_name, fileText, expected) => {
  expect(editText(fileText, 'b', 'new\nb')).toBe(expected);
});

test('keeps the byte order mark first when text is typed at the start', () => {
  expect(editText('\ufeffa', '', '# ')).toBe('\ufeff# a');
});

test('keeps the other line ends when a line of a mixed file is deleted', () => {
  expect(editText('a\nb\r\nc\r\nd\ne', 'b\n', '')).toBe('a\nc\r\nd\ne');
});

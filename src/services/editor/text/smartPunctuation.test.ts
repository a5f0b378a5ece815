import { revertSmartPunctuation } from './smartPunctuation';

test.each([
  ['grep ', 'grep “', 'grep "'],
  ['its', 'it’s', "it's"],
  ['grep -', 'grep —', 'grep --'],
])('after %j, turns the typed %j into %j', (previousText, text, expected) => {
  expect(revertSmartPunctuation(previousText, text)).toBe(expected);
});

test('keeps the typographic quotes of pasted text', () => {
  expect(revertSmartPunctuation('', '“quoted”')).toBe('“quoted”');
});

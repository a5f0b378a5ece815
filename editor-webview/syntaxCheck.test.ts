import { findSyntaxProblem } from './syntaxCheck';

test.each([
  ['{\n  "a": 1,\n}', 2, 'The last item can’t end with a comma'],
  ['{\n  "a": 1\n  "b": 2\n}', 2, 'A comma or colon is missing'],
  ['{\n  "a": "x\n}', 2, 'A closing quote is missing'],
  ['{\n  "a": [1\n', 2, 'The text ends before the JSON is complete'],
  ['{\n\n  // note\n}', 3, 'Unexpected “/”'],
])('locates the mistake in the JSON %j', (text, lineNumber, reason) => {
  expect(findSyntaxProblem(text, 'json')).toEqual({ lineNumber, reason });
});

test('accepts comments and trailing commas in JSON with comments', () => {
  expect(findSyntaxProblem('{\n  // note\n  "a": 1,\n}', 'jsonc')).toBeNull();
});

test.each([
  ['a tab as indentation', 'a:\n\tb: 1\n', 2],
  ['a duplicate key', 'a: 1\nb: 2\na: 3\n', 3],
  ['a mistake in a second document', 'a: 1\n---\nb: c: d\n', 3],
])('locates %s in YAML', (_name, text, lineNumber) => {
  expect(findSyntaxProblem(text, 'yaml')).toMatchObject({ lineNumber });
});

test('accepts custom tags and merge keys in YAML', () => {
  expect(findSyntaxProblem('a: &base\n  id: !Ref Bucket\nb:\n  <<: *base\n', 'yaml')).toBeNull();
});

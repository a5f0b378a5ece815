import { highlightLogLine } from './highlightLogLine';
import { markMatches } from './markMatches';

function bracketMatches(text: string, query: string) {
  return markMatches(highlightLogLine(text, 'foreground'), query)
    .map(token => (token.isMatch ? `<${token.text}>` : token.text))
    .join('');
}

test('marks a match that spans tokens, in any letter case', () => {
  expect(bracketMatches('GET /cart 503 12ms', 'CART 50')).toBe('GET /<cart 50>3 12ms');
});

test('treats the query as text, not as a pattern', () => {
  expect(bracketMatches('retry (1/3) of 2', '(1/')).toBe('retry <(1/>3) of 2');
});

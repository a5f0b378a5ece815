import type { CodeToken } from '../../../components/code/types';
import { escapeRegExp } from '../../../utils/escapeRegExp';

type MarkedToken = CodeToken & { isMatch?: boolean };

/** Each match is a native text span, and one letter can match a long line hundreds of times. */
const MAX_MATCH_COUNT = 20;

function sliceTokens(tokens: CodeToken[], startIndex: number, endIndex: number): CodeToken[] {
  let offset = 0;
  return tokens.flatMap(({ text, color }) => {
    const part = text.slice(Math.max(0, startIndex - offset), Math.max(0, endIndex - offset));
    offset += text.length;
    return part === '' ? [] : { text: part, color };
  });
}

/** Splits `tokens` around the case-insensitive matches of `query`, which may span several tokens. */
export function markMatches(tokens: CodeToken[], query: string): MarkedToken[] {
  if (query === '') {
    return tokens;
  }
  const text = tokens.map(token => token.text).join('');
  const pattern = new RegExp(escapeRegExp(query), 'gi');
  const markedTokens: MarkedToken[] = [];
  let endIndex = 0;
  for (const match of [...text.matchAll(pattern)].slice(0, MAX_MATCH_COUNT)) {
    markedTokens.push(...sliceTokens(tokens, endIndex, match.index));
    markedTokens.push({ text: match[0], color: 'foreground', isMatch: true });
    endIndex = match.index + match[0].length;
  }
  return [...markedTokens, ...sliceTokens(tokens, endIndex, text.length)];
}

import { isPosixLanguage } from '../../services/ai/reply/shellText';
import { highlightShell } from './highlightShell';
import { highlightWithGrammar } from './highlightWithGrammar';
import type { CodeToken } from './types';

/** About 200 lines. Beyond that, the grammars and the nested Text nodes delay a frame noticeably. */
const MAX_HIGHLIGHTED_LENGTH = 8000;

function mergeEqualColors(tokens: CodeToken[]): CodeToken[] {
  const mergedTokens: CodeToken[] = [];
  for (const token of tokens) {
    const previousToken = mergedTokens.at(-1);
    if (previousToken?.color === token.color) {
      previousToken.text += token.text;
    } else if (token.text !== '') {
      mergedTokens.push({ ...token });
    }
  }
  return mergedTokens;
}

/** Code in an unknown language, and the lines past the length limit, keep the text colour. */
export function highlightCode(code: string, language: string): CodeToken[] {
  const headLength =
    code.length > MAX_HIGHLIGHTED_LENGTH
      ? code.lastIndexOf('\n', MAX_HIGHLIGHTED_LENGTH) + 1
      : code.length;
  const head = code.slice(0, headLength);
  const tokens = isPosixLanguage(language.toLowerCase())
    ? highlightShell(head)
    : highlightWithGrammar(head, language);
  if (!tokens) {
    return [{ text: code, color: 'foreground' }];
  }
  return mergeEqualColors([...tokens, { text: code.slice(headLength), color: 'foreground' }]);
}

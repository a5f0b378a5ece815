const LINE_BREAKS = /\r\n?|[\u0085\u2028\u2029]/g;
/** They look like a space, but a shell does not split words at them. */
const UNUSUAL_SPACES = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u2800\u3000]/g;
/** Controls other than tab and line feed, unpaired surrogates, and Unicode's default-ignorable code points. */
const HIDDEN_CHARACTERS =
  /[\x00-\x08\x0b-\x1f\x7f-\x9f\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffb]|\ud82f[\udca0-\udca3]|\ud834[\udd73-\udd7a]|[\udb40-\udb43][\udc00-\udfff]|([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

export function normalizeLineBreaks(text: string): string {
  return text.replace(LINE_BREAKS, '\n');
}

/** Returns `text` as a reader sees it. Line feed and tab are the only control characters left. */
export function removeHiddenCharacters(text: string): string {
  // The pattern's group captures a visible surrogate pair, which is kept.
  return normalizeLineBreaks(text).replace(UNUSUAL_SPACES, ' ').replace(HIDDEN_CHARACTERS, '$1');
}

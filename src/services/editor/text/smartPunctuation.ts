const TYPED_TEXT_BY_SUBSTITUTE: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '—': '--',
};

/**
 * Undoes the iOS keyboard's substitution of one typed quote or `--`. React Native can turn that off
 * only together with non-Latin keyboards. Pasted text stays as it is, so it can still be searched for.
 */
export function revertSmartPunctuation(previousText: string, text: string): string {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) {
    index += 1;
  }
  const typedText = TYPED_TEXT_BY_SUBSTITUTE[text[index]];
  const remainder = text.slice(index + 1);
  return typedText && previousText.endsWith(remainder)
    ? text.slice(0, index) + typedText + remainder
    : text;
}

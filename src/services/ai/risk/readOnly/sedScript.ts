/** Line addresses, separators and the commands that only print or move text between buffers. */
const HARMLESS_CHARACTER = /[\d\s,;$!~+{}=IpPdDnNgGhHxlqQz]/;

/** Returns the index after the next unescaped `delimiter`, or Infinity if there is none. */
function skipDelimitedText(script: string, startIndex: number, delimiter: string): number {
  for (let index = startIndex; index < script.length; index++) {
    if (script[index] === '\\') {
      index++;
    } else if (script[index] === delimiter) {
      return index + 1;
    }
  }
  return Infinity;
}

/** Returns false for `w` and `e`, as commands or as flags of `s`, and for anything unrecognized. */
export function isReadOnlySedScript(script: string): boolean {
  let index = 0;
  while (index < script.length) {
    const character = script[index];
    if (character === '/') {
      index = skipDelimitedText(script, index + 1, '/');
    } else if (character === 's' || character === 'y') {
      const delimiter = script[index + 1];
      const replacementIndex = skipDelimitedText(script, index + 2, delimiter);
      index = skipDelimitedText(script, replacementIndex, delimiter);
      while (/[gpiImM\d]/.test(script[index] ?? '')) {
        index++;
      }
    } else if (HARMLESS_CHARACTER.test(character)) {
      index++;
    } else {
      return false;
    }
  }
  return index === script.length;
}

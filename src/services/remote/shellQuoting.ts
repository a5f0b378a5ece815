import { AppError } from '../../utils/errors/AppError';
import { encodePath } from '../../utils/pathEncoding';

/** Characters with no special meaning to `printf`, or inside the quotes of any login shell. */
const PRINTF_LITERAL_PATTERN = /[\w ./:;=,+*?@&|~<>(){}[\]]/;

/** PowerShell also ends a single-quoted string at a typographic single quote. */
const POWERSHELL_QUOTE_PATTERN = /['\u2018-\u201b]/g;

const PRINTF_ESCAPES_BY_BYTE = Array.from({ length: 256 }, (_, byte) => {
  const character = String.fromCharCode(byte);
  const octalEscape = `\\${byte.toString(8).padStart(3, '0')}`;
  return PRINTF_LITERAL_PATTERN.test(character) ? character : octalEscape;
});

function assertNoNullCharacter(text: string): void {
  const index = text.indexOf('\0');
  if (index >= 0) {
    throw new AppError('commandHasNullCharacter', `text contains U+0000 at index ${index}`);
  }
}

/** Returns `text` as one POSIX shell word. A leading dash still needs `--` before it. */
export function quoteShellArgument(text: string): string {
  assertNoNullCharacter(text);
  return `'${text.replace(/'/g, "'\\''")}'`;
}

/** Returns `text` as a verbatim PowerShell string. */
export function quotePowerShellArgument(text: string): string {
  assertNoNullCharacter(text);
  return `'${text.replace(POWERSHELL_QUOTE_PATTERN, '$&$&')}'`;
}

/** Returns a `printf` format that prints exactly `bytes`, and is safe inside any quotes. */
export function encodePrintfFormat(bytes: Uint8Array): string {
  const escapes = new Array<string>(bytes.length);
  for (let index = 0; index < bytes.length; index++) {
    escapes[index] = PRINTF_ESCAPES_BY_BYTE[bytes[index]];
  }
  return escapes.join('');
}

/**
 * Returns a command line that makes any login shell run `posixScript` in `sh`, with stdin left
 * free. POSIX quoting is not enough: tcsh breaks on a newline or `!`, and fish on a backslash.
 */
export function buildLoginShellCommand(posixScript: string): string {
  assertNoNullCharacter(posixScript);
  return `exec sh -c 'eval "$(printf "${encodePrintfFormat(encodePath(posixScript))}")"'`;
}

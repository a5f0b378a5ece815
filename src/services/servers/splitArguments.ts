const ARGUMENT_PATTERN = /(?:\\["'\\ ]|"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'|[^\s"'])+|["']/g;
const QUOTED_OR_ESCAPED_PATTERN = /\\(["'\\ ])|"((?:\\.|[^"\\])*)"|'((?:\\.|[^'\\])*)'/g;

function removeQuoting(argument: string): string {
  return argument.replace(
    QUOTED_OR_ESCAPED_PATTERN,
    (_match, escaped?: string, doubleQuoted?: string, singleQuoted?: string) =>
      escaped ?? (doubleQuoted ?? singleQuoted ?? '').replace(/\\(["'\\])/g, '$1'),
  );
}

/**
 * Splits `text` as OpenSSH splits the arguments of a config line: quotes group, a backslash before
 * an ordinary character is kept (`CORP\alice`), and an argument that starts with `#` begins a
 * comment. Returns null if a quote is not closed.
 */
export function splitArguments(text: string): string[] | null {
  const rawArguments: string[] = text.match(ARGUMENT_PATTERN) ?? [];
  const commentIndex = rawArguments.findIndex(argument => argument.startsWith('#'));
  const keptArguments = commentIndex === -1 ? rawArguments : rawArguments.slice(0, commentIndex);
  const hasUnclosedQuote = keptArguments.some(argument => argument === '"' || argument === "'");
  return hasUnclosedQuote ? null : keptArguments.map(removeQuoting);
}

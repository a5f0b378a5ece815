/** Copies stdin to a file that only the account can read, and prints its path. */
export const STAGING_SCRIPT = `script_path=$(mktemp "\${TMPDIR:-/tmp}/snippet.XXXXXX") || exit
cat >"$script_path" || { rm -f "$script_path"; exit 1; }
printf %s "$script_path"`;

/** Returns sh code that runs the file `$1` with `program`, and deletes it however the script ends. */
export function buildScriptFileCommand(program: string): string {
  return `trap 'rm -f "$1"' EXIT; trap exit HUP INT PIPE TERM; chmod u+x "$1" && ${program} "$1"`;
}

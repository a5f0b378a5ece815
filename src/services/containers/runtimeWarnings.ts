/** Docker's warnings, Podman's in its two log formats, and the notice of podman-docker. */
const WARNING_PATTERN = /^(WARNING:|WARN\[\d+\]|time="[^"]*" level=warn|Emulate Docker CLI)/i;

/** Returns whether `line` is about the runtime's own setup. Every command repeats such a line. */
export function isRuntimeWarning(line: string): boolean {
  return WARNING_PATTERN.test(line);
}

export function removeRuntimeWarnings(output: string): string {
  return output
    .split('\n')
    .filter(line => !isRuntimeWarning(line))
    .join('\n');
}

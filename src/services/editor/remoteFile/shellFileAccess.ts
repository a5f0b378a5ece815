/** Reads and writes a file with a script, which can run as root and outlives the connection. */
import { AppError } from '../../../utils/errors/AppError';
import type { ErrorCode } from '../../../utils/errors/errorMessages';
import { quoteShellArgument } from '../../remote/shellQuoting';
import type { ScriptOptions, ScriptResult } from '../../remote/types';
import { MAX_WHOLE_FILE_BYTES, TAIL_BYTES } from './fileContent';
import type { FileWrite, RemoteFileBytes } from './fileContent';
import { assertFiniteFile, isKernelPath } from './kernelFiles';

export type RunScript = (script: string, options: ScriptOptions) => Promise<ScriptResult>;

/** Enough for the largest file on a link of 50 KB/s. */
const TRANSFER_TIMEOUT_MS = 180_000;
/** No portable command prints a mode. This one is used only to recreate a deleted file. */
const UNKNOWN_MODE = 0o600;

const EXIT_NOT_FOUND = 70;
const EXIT_NOT_REGULAR = 71;
const EXIT_CHANGED = 72;
const EXIT_UNSUPPORTED = 73;

const ERROR_CODES_BY_EXIT_CODE: Record<number, ErrorCode> = {
  [EXIT_NOT_FOUND]: 'fileNotFound',
  [EXIT_NOT_REGULAR]: 'notRegularFile',
  [EXIT_CHANGED]: 'fileChangedOnServer',
  [EXIT_UNSUPPORTED]: 'shellUnavailable',
};

function assertSuccess({ exitCode, stderr }: ScriptResult, fallbackCode: ErrorCode): void {
  if (exitCode === 0) {
    return;
  }
  const message = `file script exited with ${exitCode}: ${stderr}`;
  if (exitCode in ERROR_CODES_BY_EXIT_CODE) {
    throw new AppError(ERROR_CODES_BY_EXIT_CODE[exitCode], message);
  }
  if (/No space left|quota exceeded/i.test(stderr)) {
    throw new AppError('saveDiskFull', message);
  }
  if (/Permission denied/i.test(stderr)) {
    throw new AppError('permissionDenied', message);
  }
  throw new AppError(fallbackCode, message, {
    detail: stderr.split('\n').find(line => line.includes(': ')),
  });
}

/** Prints the file's size on one line, then the file or its end. `ls` gives a size without reading. */
function buildReadScript(path: string): string {
  return `file=${quoteShellArgument(path)}
[ -e "$file" ] || exit ${EXIT_NOT_FOUND}
[ -f "$file" ] || exit ${EXIT_NOT_REGULAR}
set -- $(ls -lnL "$file")
echo "$5"
if [ "$5" -gt ${MAX_WHOLE_FILE_BYTES} ]; then
  tail -c ${TAIL_BYTES} "$file"
else
  head -c ${MAX_WHOLE_FILE_BYTES} "$file"
fi`;
}

export async function readFileWithShell(
  runScript: RunScript,
  path: string,
): Promise<RemoteFileBytes> {
  assertFiniteFile(path);
  const result = await runScript(buildReadScript(path), {
    timeoutMs: TRANSFER_TIMEOUT_MS,
    maxOutputBytes: MAX_WHOLE_FILE_BYTES + TAIL_BYTES,
  });
  assertSuccess(result, 'unexpected');
  const contentOffset = result.stdout.indexOf('\n') + 1;
  const size = Number(result.stdout.slice(0, contentOffset));
  return {
    bytes: result.stdoutBytes.subarray(contentOffset),
    isTail: size > MAX_WHOLE_FILE_BYTES,
    isKernelFile: isKernelPath(path),
    size,
    mode: UNKNOWN_MODE,
  };
}

/** Catches a change made while the new content was on its way to the server. */
function buildPrecondition({ expected, mode }: FileWrite): string {
  if (!expected) {
    return `[ ! -e "$file" ] || exit ${EXIT_CHANGED}
(umask 077 && : >>"$file") && chmod ${mode.toString(8)} "$file" || exit 1`;
  }
  return `[ -f "$file" ] && [ $(wc -c <"$file") -eq ${expected.size} ] || exit ${EXIT_CHANGED}
case $({ sha256sum <"$file" || shasum -a 256 <"$file"; } 2>/dev/null) in
  '' | ${expected.sha256}*) ;;
  *) exit ${EXIT_CHANGED} ;;
esac`;
}

/**
 * Writes in place, which keeps the inode, and with it the owner, mode, links and bind mounts.
 *
 * The content is staged in a variable, so no temporary file exists and a full disk can still take a
 * shorter file. The extra bytes are appended first: if the disk is full, that step fails and is
 * undone before an old byte is overwritten. Overwriting can still fail, on a full copy-on-write file
 * system or at the account's file size limit, and then the old content is written back.
 */
function buildWriteScript(write: FileWrite): string {
  const oldSize = write.expected?.size ?? 0;
  const newSize = write.bytes.length;
  return `trap '' HUP INT PIPE TERM
file=${quoteShellArgument(write.path)}
content=$(cat; echo .)
content=\${content%.}
print_content() { printf %s "$content"; }
overwrite_file() { dd of="$file" bs=65536 conv=notrunc; }
truncate_file() { dd if=/dev/null of="$file" bs=1 seek="$1"; }
# Proves that this shell and each program below pass the content through whole.
[ $(print_content | tail -c +1 | dd bs=65536 2>/dev/null | wc -c) -eq ${newSize} ] || exit ${EXIT_UNSUPPORTED}
${buildPrecondition(write)}
# Writes nothing, and fails if the file is read-only or append-only.
dd if=/dev/null of="$file" conv=notrunc || exit 1
old_content=$(cat <"$file"; echo .)
if ! print_content | tail -c +${oldSize + 1} >>"$file"; then
  truncate_file ${oldSize}
  exit 1
fi
# dd fails if it cannot print its statistics, as after a disconnect, so they go to a variable.
report=$({ print_content | overwrite_file && truncate_file ${newSize}; } 2>&1) && exit
{ truncate_file ${oldSize}; printf %s "\${old_content%.}" | overwrite_file; } 2>/dev/null
echo "$report" >&2
exit 1`;
}

export async function writeFileWithShell(runScript: RunScript, write: FileWrite): Promise<void> {
  const options = { stdin: write.bytes, isUninterruptible: true, timeoutMs: TRANSFER_TIMEOUT_MS };
  assertSuccess(await runScript(buildWriteScript(write), options), 'saveFailed');
}

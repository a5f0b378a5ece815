import { AppError } from '../../utils/errors/AppError';
import { quoteShellArgument } from '../remote/shellQuoting';
import type { ScriptResult } from '../remote/types';
import { removeRuntimeWarnings } from './runtimeWarnings';
import type { ContainerRuntime, RuntimeName } from './types';

export const RUNTIME_LABELS: Record<RuntimeName, string> = { docker: 'Docker', podman: 'Podman' };

/** Prints `name|path|version text` for each runtime. `--version` needs no daemon. */
export const DETECT_RUNTIMES_SCRIPT = `for name in docker podman; do
  if program_path=$(command -v "$name"); then
    echo "$name|$program_path|$("$name" --version 2>/dev/null)"
  fi
done`;

/** Without `--size=false`, Docker's JSON template calculates the size of every container. */
export const LIST_ARGUMENTS = 'ps -a --no-trunc --size=false';
export const STATS_ARGUMENTS = 'stats --no-stream';

export const JSON_FORMAT_OPTIONS: Record<RuntimeName, string> = {
  // Docker before 23 prints the word "json" for `--format json`.
  docker: "--format '{{json .}}'",
  // For that template, Podman 4.4 and later print internal structures, which have other fields.
  podman: '--format json',
};

const RUNTIME_LINE_PATTERN = /^(docker|podman)\|(.+)\|(.*)$/gm;
/** Through a symlink, Podman prints the link's name. Docker itself prints "Docker version". */
const PODMAN_ALIAS_PATTERN = /podman|^docker version/;
const PERMISSION_PATTERN = /permission denied/i;
const DAEMON_PATTERN =
  /(cannot|failed to|unable to) connect to (the docker (daemon|api)|podman)|daemon running/i;
const COMMAND_NOT_FOUND_EXIT_CODE = 127;
/** Enough for any one error of a runtime. */
const MAX_DETAIL_LENGTH = 1000;

const START_CONTAINER_SHELL = 'command -v bash >/dev/null && exec bash; exec sh';

/** Leaves out a `docker` that is only an alias of Podman. */
export function parseRuntimes(stdout: string): ContainerRuntime[] {
  const matches = [...stdout.matchAll(RUNTIME_LINE_PATTERN)];
  const hasPodman = matches.some(([, name]) => name === 'podman');
  return matches
    .filter(
      ([, name, , text]) => !(hasPodman && name === 'docker' && PODMAN_ALIAS_PATTERN.test(text)),
    )
    .map(([, name, path, text]) => ({
      name: name as RuntimeName,
      path,
      version: /\d+(\.\d+)+/.exec(text)?.[0] ?? '',
    }));
}

/** Quotes `word` only if the shell would interpret it, so that a command stays easy to read. */
export function formatShellWord(word: string): string {
  return /^[\w./:=@,+-]+$/.test(word) ? word : quoteShellArgument(word);
}

/** Returns the script of a terminal tab that runs a shell inside the container. */
export function buildShellScript(
  runtime: ContainerRuntime,
  containerId: string,
  usesSudo: boolean,
): string {
  const words = [runtime.path, 'exec', '-it', containerId, 'sh', '-c', START_CONTAINER_SHELL];
  return `${usesSudo ? 'sudo ' : ''}${words.map(formatShellWord).join(' ')}`;
}

export function createCommandError(exitCode: number, errorText: string): AppError {
  const detail =
    removeRuntimeWarnings(errorText).trim().slice(-MAX_DETAIL_LENGTH) || `Exit code ${exitCode}`;
  return new AppError('containerCommandFailed', `the runtime exited with ${exitCode}`, { detail });
}

/** Tells apart the reasons why the runtime cannot list any container. */
export function createListError({
  exitCode,
  stderr,
}: Pick<ScriptResult, 'exitCode' | 'stderr'>): AppError {
  const message = `ps exited with ${exitCode}`;
  if (exitCode === COMMAND_NOT_FOUND_EXIT_CODE) {
    return new AppError('containerRuntimeMissing', message);
  }
  // Docker also warns "permission denied" about a config.json that an earlier `sudo docker` wrote.
  if (PERMISSION_PATTERN.test(removeRuntimeWarnings(stderr))) {
    return new AppError('containerPermissionDenied', message);
  }
  return DAEMON_PATTERN.test(stderr)
    ? new AppError('containerDaemonStopped', message)
    : createCommandError(exitCode, stderr);
}

/** Throws the runtime's own error if the command failed. */
export function readStdout({ exitCode, stdout, stderr }: ScriptResult): string {
  if (exitCode !== 0) {
    throw createCommandError(exitCode, stderr);
  }
  return stdout;
}

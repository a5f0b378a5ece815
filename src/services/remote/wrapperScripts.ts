/**
 * The shell code that the app sends to `sh -s`. Each script is one `{ … }` block: sh reads a block
 * to its end before it runs any of it, so a connection that drops midway runs nothing.
 */
import { encodeUtf8 } from '../../utils/bytes';
import { formatMarkerTemplate } from './MarkerParser';
import type { MarkerName } from './MarkerParser';
import { encodePrintfFormat, quoteShellArgument } from './shellQuoting';
import { buildSudoRelayFunctions, NO_SUDO_RELAY_FUNCTIONS } from './sudoRelayScript';
import type { ScriptOptions } from './types';

/** Every login shell parses this the same way. */
export const SHELL_COMMAND = 'sh -s';

/** A non-interactive login often lacks these, above all on macOS and on NAS systems. */
const EXTEND_PATH =
  'export PATH="$PATH:/usr/local/bin:/usr/local/sbin:/usr/sbin:/sbin:/opt/homebrew/bin:/snap/bin"';

/** The time that a cancelled script has between TERM and KILL. */
const KILL_DELAY_SEC = 2;

/** Escaped, this stays below Linux's limit of 128 KB an argument, where printf is no builtin. */
const PRINTF_CHUNK_BYTES = 16 * 1024;

/**
 * Closing a channel sends no signal to its processes, only EOF to their stdin. The process group
 * includes the job's orphans; the tree includes children in other groups, as under `timeout`.
 */
const WATCHDOG_FUNCTIONS = `
list_process_tree() {
  echo "$1"
  for child_pid in $(pgrep -P "$1"); do list_process_tree "$child_pid"; done
}
stop_job_at_eof() {
  while IFS= read -r input_line; do relay_sudo_password "$input_line"; done
  trap '' TERM
  set -- "-$job_pid" $(list_process_tree "$job_pid")
  kill -TERM "$@"
  stop_root_processes "$@" &
  sleep ${KILL_DELAY_SEC}
  kill -KILL "$@"
  wait
}`;

function buildMarkerCommand(token: string, name: MarkerName, value?: string): string {
  return `printf "${formatMarkerTemplate(token, name, value)}"`;
}

function buildPreamble(token: string, keepsLocale: boolean): string {
  return `${EXTEND_PATH}
${keepsLocale ? '' : 'export LC_ALL=C'}
${buildMarkerCommand(token, 'start')}
${buildMarkerCommand(token, 'start')} >&2`;
}

function buildEndMarkerCommands(token: string): string {
  const markerCommand = buildMarkerCommand(token, 'end', '$job_status');
  return `${markerCommand}; ${markerCommand} >&2`;
}

function buildPrintCommands(bytes: Uint8Array): string {
  const commands = [':'];
  for (let offset = 0; offset < bytes.length; offset += PRINTF_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + PRINTF_CHUNK_BYTES);
    commands.push(`printf '${encodePrintfFormat(chunk)}'`);
  }
  return commands.join('; ');
}

/**
 * Runs `script` in a session of its own, between start and end markers. The script and its stdin
 * reach it through pipes, so they have no size limit, need no free disk and never show in `ps`.
 * Descriptor 3 is the channel's stdin, 4 is the script, and 5 and 6 belong to the sudo relay.
 */
export function buildJobScript(token: string, script: string, options: ScriptOptions): string {
  const { stdin = '', sudo, keepsLocale = false, isUninterruptible = false } = options;
  const sudoRelayFunctions =
    sudo === 'onDemand' ? buildSudoRelayFunctions(token, KILL_DELAY_SEC) : NO_SUDO_RELAY_FUNCTIONS;
  // `cat` also waits for EOF, and then does nothing.
  const watchdogCommand = isUninterruptible ? 'cat' : 'stop_job_at_eof';
  return `{
job_script=${quoteShellArgument(script)}
print_job_stdin() { ${buildPrintCommands(typeof stdin === 'string' ? encodeUtf8(stdin) : stdin)}; }
${buildPreamble(token, keepsLocale)}
${sudoRelayFunctions}
${WATCHDOG_FUNCTIONS}
exec 3<&0
printf %s "$job_script" | {
  exec 4<&0
  start_sudo_relay
  setsid_command=setsid
  command -v setsid >/dev/null || setsid_command=
  print_job_stdin 2>/dev/null | $setsid_command sh -c 'eval "exec 4<&-; $(cat <&4)"' 3<&- 5>&- 6>&- &
  job_pid=$!
  ${watchdogCommand} <&3 >/dev/null 2>&1 &
  watchdog_pid=$!
  {
    wait "$job_pid"
    job_status=$?
    kill "$watchdog_pid"
    wait "$watchdog_pid"
    stop_sudo_relay
  } 2>/dev/null
  ${buildEndMarkerCommands(token)}
}
exit
}
`;
}

/** Prepares a shell that then runs any number of `buildSessionRequest` scripts. */
export function buildSessionPreamble(token: string): string {
  return `{\n${buildPreamble(token, false)}\n}\n`;
}

/** Runs `script` in the session's own shell. `command` keeps a syntax error from ending it. */
export function buildSessionRequest(token: string, script: string): string {
  return `{
job_script=${quoteShellArgument(script)}
command eval "$job_script" </dev/null
job_status=$?
${buildEndMarkerCommands(token)}
}
`;
}

function buildSudoCommand(token: string): string {
  return `LC_ALL=C sudo -S -p '${formatMarkerTemplate(token, 'sudoPrompt')}'`;
}

/** Replaces the channel's shell with one that runs as root and reads the next script. */
export function buildRootShellScript(token: string): string {
  const startShell = `${buildMarkerCommand(token, 'sudoReady')} >&2; exec ${SHELL_COMMAND}`;
  return `{
${EXTEND_PATH}
${buildMarkerCommand(token, 'sudoStart')} >&2
if [ "$(id -u)" = 0 ]; then ${startShell}; fi
${buildSudoCommand(token)} sh -c 'unset LC_ALL; ${startShell}'
exit
}
`;
}

/** Makes sudo check a password, without running a command. */
export function buildSudoValidationScript(token: string): string {
  return `{
${EXTEND_PATH}
${buildMarkerCommand(token, 'sudoStart')} >&2
${buildSudoCommand(token)} -k -v && ${buildMarkerCommand(token, 'sudoReady')} >&2
exit
}
`;
}

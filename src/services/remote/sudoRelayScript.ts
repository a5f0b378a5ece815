/**
 * The shell code behind `sudo: 'onDemand'`. sudo gets its password from an askpass helper in a
 * private directory. The helper asks the app through one FIFO and reads the reply from another, so
 * the password passes through pipes only, and never through the script's stdin.
 */
import { formatMarkerTemplate } from './MarkerParser';
import { quoteShellArgument } from './shellQuoting';

/** Goes first in PATH. It adds `-A`, unless the caller gives sudo a password with `-S`. */
const SUDO_SHIM = `#!/bin/sh
: >"\${0%/*}/used"
read -r sudo_path <"\${0%/*}/sudo_path"
while getopts :SC:D:g:p:R:r:T:t:U:u:-: option; do
  case $option$OPTARG in S* | -stdin) exec "$sudo_path" "$@" ;; esac
done
SUDO_ASKPASS=\${0%/*}/askpass exec "$sudo_path" -A "$@"
`;

/** The lock keeps two concurrent sudo calls from each reading a part of one reply. */
const ASKPASS_HELPER = `#!/bin/sh
[ "$1" != --check ] || exit 0
cd "\${0%/*}" && : >used || exit 1
until mkdir lock 2>/dev/null; do [ -p requests ] && sleep 1 || exit 1; done
trap 'rmdir lock' EXIT
trap 'exit 1' TERM
echo "$PPID" >requests
IFS= read -r sudo_reply <replies && printf '%s\\n' "$sudo_reply"
`;

export const NO_SUDO_RELAY_FUNCTIONS = `
start_sudo_relay() { :; }
relay_sudo_password() { :; }
stop_root_processes() { :; }
stop_sudo_relay() { :; }`;

/**
 * Defines the hooks that the job script calls. Only root can signal what sudo started, so a cancel
 * runs `kill` under sudo, with the last reply; an empty reply withdraws that password.
 *
 * Several parent directories are tried, since one may be full or mounted `noexec`. With DISPLAY
 * set, even to nothing, a sudo that is called by its full path uses the helper too.
 */
export function buildSudoRelayFunctions(token: string, killDelaySec: number): string {
  return `
create_relay_directory() {
  for parent_directory in "\${TMPDIR:-/tmp}" "\${XDG_RUNTIME_DIR:-/dev/shm}" "$HOME"; do
    relay_directory=$(mktemp -d "$parent_directory/rackside.XXXXXX") || continue
    printf %s ${quoteShellArgument(SUDO_SHIM)} >"$relay_directory/sudo" &&
      printf %s ${quoteShellArgument(ASKPASS_HELPER)} >"$relay_directory/askpass" &&
      printf '%s\\n' "$sudo_path" >"$relay_directory/sudo_path" &&
      chmod 700 "$relay_directory/sudo" "$relay_directory/askpass" &&
      mkfifo "$relay_directory/requests" "$relay_directory/replies" &&
      "$relay_directory/askpass" --check && return
    rm -rf "$relay_directory"
  done
  return 1
}
start_sudo_relay() {
  unset relay_pid sudo_reply
  sudo_path=$(command -v sudo) && create_relay_directory 2>/dev/null || return 0
  export PATH="$relay_directory:$PATH" SUDO_ASKPASS="$relay_directory/askpass" DISPLAY="$DISPLAY"
  exec 5<>"$relay_directory/replies" 6<>"$relay_directory/requests"
  while read -r sudo_pid; do
    printf "${formatMarkerTemplate(token, 'askpass', '$sudo_pid')}"
  done <&6 >&2 &
  relay_pid=$!
}
relay_sudo_password() {
  sudo_reply=$1
  [ -z "$sudo_reply" ] || printf '%s\\n' "$sudo_reply" >&5
}
stop_root_processes() {
  [ -n "$relay_pid" ] && [ -e "$relay_directory/used" ] || return 0
  sudo_option=-n
  [ -z "$sudo_reply" ] || { sudo_option=-A; relay_sudo_password "$sudo_reply"; }
  "$sudo_path" $sudo_option sh -c 'kill -TERM "$@"; sleep ${killDelaySec}; kill -KILL "$@"' sh "$@"
}
stop_sudo_relay() {
  [ -z "$relay_pid" ] || { kill "$relay_pid"; wait "$relay_pid"; rm -rf "$relay_directory"; }
}`;
}

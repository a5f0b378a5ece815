import { quoteShellArgument } from '../../remote/shellQuoting';

/** A tmux server of the app's own, so that the user's sessions and configuration stay untouched. */
const TMUX = 'tmux -u -L rackside -f /dev/null';

/** Homebrew's and MacPorts' directories are missing from the PATH of an SSH command. */
const EXTEND_PATH = 'PATH="$PATH:/usr/local/bin:/opt/homebrew/bin:/opt/local/bin"';

/** Ctrl+Alt+Shift+F12, which is bound below to end copy mode and otherwise do nothing. */
export const LEAVE_COPY_MODE_SEQUENCE = '\x1b[24;8~';
const LEAVE_COPY_MODE_KEY = 'C-M-S-F12';

/** The window title with which tmux reports that it shows its scrollback. */
export const COPY_MODE_TITLE = 'rackside-copy-mode';

/** These make tmux invisible: no status line or prefix key, and one line for each wheel step. */
const SETUP_COMMANDS = [
  'start-server',
  'set -s escape-time 10',
  'set -s focus-events on',
  'set -g default-terminal "$terminal_type"',
  "set -g terminal-overrides 'xterm*:Tc:XT:Ss=\\E[%p1%d q:Se=\\E[0 q'",
  'set -g status off',
  'set -g prefix None',
  'set -g mouse on',
  'set -g history-limit 10000',
  'set -g set-titles on',
  `set -g set-titles-string '#{?pane_in_mode,${COPY_MODE_TITLE},#{?#{==:#{pane_title},#{host}},,#{pane_title}}}'`,
  'set -gw mode-keys emacs',
  'unbind -n DoubleClick1Pane',
  'unbind -n TripleClick1Pane',
  `bind -n WheelUpPane if -F '#{mouse_any_flag}' 'send -M' 'if -F "#{alternate_on}" "send Up" "copy-mode -e"'`,
  `bind -n WheelDownPane if -F '#{mouse_any_flag}' 'send -M' 'if -F "#{alternate_on}" "send Down"'`,
  'bind -T copy-mode WheelUpPane send -X scroll-up',
  'bind -T copy-mode WheelDownPane send -X scroll-down',
  `bind -n ${LEAVE_COPY_MODE_KEY} if -F '#{pane_in_mode}' 'send -X cancel'`,
  `bind -T copy-mode ${LEAVE_COPY_MODE_KEY} send -X cancel`,
];

/** Prints the app's sessions. Fails without tmux 2.6, the first with all of `SETUP_COMMANDS`. */
export const LIST_SESSIONS_SCRIPT = `${EXTEND_PATH}
case "$(tmux -V 2>/dev/null)" in '' | 'tmux 1.'* | 'tmux 2.'[0-5]) exit 1 ;; esac
${TMUX} list-sessions -F '#{session_name}' 2>/dev/null
exit 0`;

export function getTmuxSessionName(tabId: string): string {
  return `rackside-${tabId}`;
}

export function buildKillSessionScript(tabId: string): string {
  return `${EXTEND_PATH}\n${TMUX} kill-session -t ${quoteShellArgument(`=${getTmuxSessionName(tabId)}`)}`;
}

/** Attaches to the tab's session. `startupScript` runs only if the session has to be created. */
export function buildAttachScript(tabId: string, startupScript: string): string {
  // Without these variables, the user's own `tmux` works inside the session.
  const paneScript = `unset TMUX TMUX_PANE\n${startupScript}\n`;
  const sessionName = quoteShellArgument(getTmuxSessionName(tabId));
  const attachCommand = `new-session -A -D -s ${sessionName} sh -c ${quoteShellArgument(paneScript)}`;
  return `${EXTEND_PATH}
terminal_type=screen-256color
infocmp tmux-256color >/dev/null 2>&1 && terminal_type=tmux-256color
exec ${TMUX} ${[...SETUP_COMMANDS, attachCommand].join(' \\; ')}`;
}

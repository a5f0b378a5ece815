import type { OsFamily } from '../../types/server';
import {
  buildLoginShellCommand,
  quotePowerShellArgument,
  quoteShellArgument,
} from '../remote/shellQuoting';
import { buildAttachScript } from './tmux/tmuxScripts';
import type { TerminalOptions } from './types';
import { encodeBase64 } from '../../utils/bytes';

const START_LOGIN_SHELL = 'exec "${SHELL:-sh}" -l';

/** tmux clears the screen when its session ends, which would hide a script's error message. */
const WAIT_AFTER_FAILURE = "{ printf '\\nPress Enter to close.'; read -r line; }";

function buildStartupScript({ directory, script }: TerminalOptions): string {
  if (directory === undefined) {
    return script ?? START_LOGIN_SHELL;
  }
  const changeDirectory = `cd -- ${quoteShellArgument(directory)}`;
  // A shell still opens after `cd` has printed its error, but a script must not run elsewhere.
  return script === undefined
    ? `${changeDirectory}\n${START_LOGIN_SHELL}`
    : `${changeDirectory} || exit\n${script}`;
}

/** `sftpPath` has the form `/C:/Users`. An encoded command needs no quoting for cmd.exe. */
function buildPowerShellCommand(sftpPath: string): string {
  const script = `Set-Location -LiteralPath ${quotePowerShellArgument(sftpPath.replace(/^\/(?=\w:)/, ''))}`;
  const codeUnits = Uint16Array.from(script.split(''), unit => unit.charCodeAt(0));
  return `powershell -NoLogo -NoExit -EncodedCommand ${encodeBase64(new Uint8Array(codeUnits.buffer))}`;
}

/** Returns the command for `openShell`, or undefined for the login shell in the home directory. */
export function buildShellCommand(
  options: TerminalOptions,
  osFamily: OsFamily,
): string | undefined {
  if (options.script === undefined && options.directory === undefined) {
    return undefined;
  }
  return osFamily === 'windows' && options.directory !== undefined
    ? buildPowerShellCommand(options.directory)
    : buildLoginShellCommand(buildStartupScript(options));
}

/** Returns the command that attaches to the tab's tmux session, or creates it with `options`. */
export function buildTmuxCommand(tabId: string, options: TerminalOptions): string {
  const script = buildStartupScript(options);
  const paneScript =
    options.script === undefined ? script : `(\n${script}\n) || ${WAIT_AFTER_FAILURE}`;
  return buildLoginShellCommand(buildAttachScript(tabId, paneScript));
}

import type { CommandTarget } from '../../types/commandTarget';
import type { SnippetLanguage } from '../../types/snippet';
import { AppError } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import { quoteShellArgument } from '../remote/shellQuoting';
import type { SshServices } from '../ssh/createSshServices';
import type { ServerConnection } from '../ssh/ServerConnection';
import { buildStagedCommand, buildTerminalCommand } from './terminalCommand';

/** A longer command would flood the screen, and fish takes about a second to accept each 2,000 characters. */
const MAX_TYPED_COMMAND_LENGTH = 1000;

/** `mktemp` makes the file readable only by the account. */
const STAGING_SCRIPT = `script_path=$(mktemp "\${TMPDIR:-/tmp}/snippet.XXXXXX") || exit
cat >"$script_path" || { rm -f "$script_path"; exit 1; }
printf %s "$script_path"`;

type TargetServices = Pick<
  CoreServices & SshServices & RemoteServices,
  'servers' | 'connections' | 'remote'
>;

interface TargetOptions {
  serverId: string;
  language: SnippetLanguage;
  terminal: CommandTarget;
}

/** Returns a target that takes a reviewed script, and sends `terminal` the command that runs it. */
export function createSnippetTarget(
  { servers, connections, remote }: TargetServices,
  { serverId, language, terminal }: TargetOptions,
): CommandTarget {
  const osFamily = servers.findRecord(serverId)?.osFamily ?? 'linux';
  const buildCommand = (script: string): string => buildTerminalCommand(script, language, osFamily);
  const needsStaging = (command: string): boolean =>
    osFamily !== 'windows' && command.length > MAX_TYPED_COMMAND_LENGTH;

  async function runStagedScript(connection: ServerConnection, script: string): Promise<boolean> {
    const {
      exitCode,
      stdout: path,
      stderr,
    } = await remote.runScript(connection, STAGING_SCRIPT, { stdin: script });
    if (exitCode !== 0) {
      throw new AppError('snippetStagingFailed', `staging exited with code ${exitCode}`, {
        detail: stderr.trim(),
      });
    }
    let wasSent = false;
    try {
      wasSent = await terminal.runCommand(buildStagedCommand(script, language, path));
      return wasSent;
    } finally {
      if (!wasSent) {
        await remote.runScript(connection, `rm -f -- ${quoteShellArgument(path)}`);
      }
    }
  }

  async function runCommand(script: string): Promise<boolean> {
    const command = buildCommand(script);
    if (!needsStaging(command)) {
      return terminal.runCommand(command);
    }
    const lease = await connections.acquireConnection(serverId, { canPrompt: false });
    return runStagedScript(lease.connection, script).finally(() => lease.release());
  }

  return {
    ...terminal,
    runCommand,
    canInsertCommand: script => {
      const command = buildCommand(script);
      return !needsStaging(command) && terminal.canInsertCommand(command);
    },
    insertCommand: async script => terminal.insertCommand(buildCommand(script)),
  };
}

import type { CommandTarget } from '../../types/commandTarget';
import type { SnippetLanguage } from '../../types/snippet';
import { AppError } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import { quoteShellArgument } from '../remote/shellQuoting';
import type { SshServices } from '../ssh/createSshServices';
import type { ServerConnection } from '../ssh/ServerConnection';
import { needsScriptFile, resolveInterpreter } from './interpreter';
import { STAGING_SCRIPT } from './scriptFile';
import { buildStagedCommand, buildTerminalCommand } from './terminalCommand';

/** A longer command would flood the screen, and fish takes about a second to accept each 2,000 characters. */
const MAX_TYPED_COMMAND_LENGTH = 1000;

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
  const needsStaging = (script: string): boolean =>
    osFamily !== 'windows' &&
    (script.length > MAX_TYPED_COMMAND_LENGTH ||
      buildCommand(script).length > MAX_TYPED_COMMAND_LENGTH ||
      needsScriptFile(script, resolveInterpreter(script, language)));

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
    if (!needsStaging(script)) {
      return terminal.runCommand(buildCommand(script));
    }
    const lease = await connections.acquireConnection(serverId, { canPrompt: false });
    return runStagedScript(lease.connection, script).finally(() => lease.release());
  }

  return {
    ...terminal,
    runCommand,
    canInsertCommand: script =>
      !needsStaging(script) && terminal.canInsertCommand(buildCommand(script)),
    insertCommand: async script => terminal.insertCommand(buildCommand(script)),
  };
}

import { toHex } from '@exodus/bytes/hex.js';
import { hasErrorCode } from '../../../utils/errors/AppError';
import type { CoreServices } from '../../createCoreServices';
import type { RemoteServices } from '../../remote/createRemoteServices';
import type { SshServices } from '../../ssh/createSshServices';
import type { ServerConnection } from '../../ssh/ServerConnection';
import { decodeFileContent } from './fileContent';
import type { FileContent, FileWrite, RemoteFileBytes } from './fileContent';
import { readFileWithSftp, writeFileWithSftp } from './sftpFileAccess';
import { readFileWithShell, writeFileWithShell } from './shellFileAccess';
import type { RunScript } from './shellFileAccess';

/** Linux clears these mode bits when an account other than root writes to the file. */
const SETUID_AND_SETGID_BITS = 0o6000;

export interface FileLocation {
  serverId: string;
  path: string;
  usesSudo: boolean;
}

export interface ServerCopy extends FileContent {
  /** In hex. */
  sha256: string;
}

type Dependencies = Pick<
  CoreServices & SshServices & RemoteServices,
  'platform' | 'servers' | 'connections' | 'remote'
>;

/** Reads and writes whole files, by the safest method that the account allows. */
export class RemoteFiles {
  /** Finding out that an account has no shell can take seconds, so it is done once a login. */
  private readonly connectionsWithoutShell = new WeakSet<ServerConnection>();

  constructor(private readonly services: Dependencies) {}

  async readFile(location: FileLocation): Promise<ServerCopy> {
    const file = await this.readBytes(location);
    const digest = await this.services.platform.crypto.subtle.digest('SHA-256', file.bytes);
    return { ...decodeFileContent(file), sha256: toHex(new Uint8Array(digest)) };
  }

  /** Replaces `expected` with `bytes`. If `expected` is null, creates the file with `mode`. */
  async writeFile(
    location: FileLocation,
    bytes: Uint8Array,
    expected: ServerCopy | null,
    mode: number,
  ): Promise<void> {
    const connection = await this.services.connections.connectServer(location.serverId);
    const write = { path: location.path, bytes, expected, mode };
    if (location.usesSudo) {
      await writeFileWithShell(this.createRootRunner(connection), write);
      return;
    }
    const sftp = await connection.getSftp();
    if (!(await this.tryShellWrite(connection, location, write))) {
      await writeFileWithSftp(sftp, write);
    }
    if (expected && expected.mode & SETUID_AND_SETGID_BITS) {
      // Only the owner may set them again. For anyone else the content is still saved.
      await sftp.setMode(location.path, expected.mode).catch(() => {});
    }
  }

  /** Resolves false, with the file untouched, if the account has no shell that can reach the file. */
  private async tryShellWrite(
    connection: ServerConnection,
    location: FileLocation,
    write: FileWrite,
  ): Promise<boolean> {
    const { servers, remote } = this.services;
    if (
      servers.findRecord(location.serverId)?.osFamily === 'windows' ||
      this.connectionsWithoutShell.has(connection)
    ) {
      return false;
    }
    try {
      await writeFileWithShell(
        (script, options) => remote.runScript(connection, script, options),
        write,
      );
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'shellUnavailable')) {
        this.connectionsWithoutShell.add(connection);
        return false;
      }
      // Where SFTP has its own root directory, as on a NAS, the shell sees another file at this path.
      if (
        hasErrorCode(error, 'fileChangedOnServer') &&
        (await this.readFile(location)).sha256 === write.expected?.sha256
      ) {
        return false;
      }
      throw error;
    }
  }

  private async readBytes({ serverId, path, usesSudo }: FileLocation): Promise<RemoteFileBytes> {
    const connection = await this.services.connections.connectServer(serverId);
    try {
      return await readFileWithSftp(await connection.getSftp(), path);
    } catch (error) {
      if (usesSudo && hasErrorCode(error, 'permissionDenied')) {
        return readFileWithShell(this.createRootRunner(connection), path);
      }
      throw error;
    }
  }

  private createRootRunner(connection: ServerConnection): RunScript {
    return (script, options) =>
      this.services.remote.runScript(connection, script, { ...options, sudo: 'wholeScript' });
  }
}

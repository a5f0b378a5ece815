import type { PickedFile } from '../../types/deviceFiles';
import type { PlatformServices } from '../../types/platformServices';
import type { SftpClient } from '../../types/sftp';
import { AppError } from '../../utils/errors/AppError';
import type { ConnectionManager } from '../ssh/ConnectionManager';
import type { SettingsGroup } from '../storage/SettingsGroup';
import type { FileSettings } from './fileSettings';
import { DirectoryBrowser } from './listing/DirectoryBrowser';
import {
  createFileEntry,
  readLinkTarget,
  type FileEntry,
  type LinkTarget,
} from './listing/fileEntry';
import { getBaseName, getParentPath, parseTypedPath } from './remotePath';
import type { SftpSource } from './sftpAccess';
import { Download } from './transfers/Download';
import { TransferQueue } from './transfers/TransferQueue';
import { Upload } from './transfers/Upload';

export interface FileDependencies {
  platform: PlatformServices;
  connections: ConnectionManager;
  fileSettings: SettingsGroup<FileSettings>;
}

/** The file manager's state for one server: the open directory and the transfers. */
export class ServerFiles implements SftpSource {
  readonly browser: DirectoryBrowser;
  readonly transfers: TransferQueue;

  /** Keyed by the entry object, so a refresh of the listing resolves each link again. */
  private readonly linkTargets = new WeakMap<FileEntry, Promise<LinkTarget>>();
  private wasConnected: boolean;

  constructor(
    readonly serverId: string,
    private readonly services: FileDependencies,
  ) {
    this.browser = new DirectoryBrowser(this, () => services.fileSettings.getValues());
    this.transfers = new TransferQueue(this, services.platform.clock);
    this.wasConnected = this.isConnected();
    this.transfers.subscribeToCompletions(({ kind, remoteDirectory }) => {
      if (kind === 'upload') {
        this.browser.scheduleRefresh(remoteDirectory);
      }
    });
  }

  isConnected(): boolean {
    const state = this.services.connections.store.getState().statesByServerId[this.serverId];
    return state?.status === 'connected' && state.isOpenedByUser;
  }

  async getSftp(): Promise<SftpClient> {
    if (!this.isConnected()) {
      throw new AppError('connectionLost', `server ${this.serverId} is not connected`);
    }
    return (await this.services.connections.connectServer(this.serverId)).getSftp();
  }

  handleConnectionChange(): void {
    const hasReconnected = this.isConnected() && !this.wasConnected;
    this.wasConnected = this.isConnected();
    if (hasReconnected) {
      this.transfers.resumeTransfers();
      if (this.browser.store.getState().status !== 'idle') {
        this.browser.refreshDirectory();
      }
    }
  }

  /** Runs `operation`, and then refreshes the listing, which a failure may have changed too. */
  async changeFiles(operation: (sftp: SftpClient) => Promise<void>): Promise<void> {
    const sftp = await this.getSftp();
    try {
      await operation(sftp);
    } finally {
      this.browser.refreshDirectory();
    }
  }

  /** Only rows on screen ask for this, so a directory of symlinks lists as fast as any other. */
  resolveLink(entry: FileEntry): Promise<LinkTarget> {
    const request =
      this.linkTargets.get(entry) ?? this.getSftp().then(sftp => readLinkTarget(sftp, entry.path));
    this.linkTargets.set(entry, request);
    return request;
  }

  /** Resolves what `path` leads to, following symlinks. */
  async getEntry(path: string): Promise<FileEntry> {
    const attributes = await (await this.getSftp()).getAttributes(path);
    return {
      ...createFileEntry(getParentPath(path), {
        name: getBaseName(path),
        longName: '',
        attributes,
      }),
      path,
    };
  }

  async resolveTypedPath(text: string): Promise<string> {
    const homeDirectory = await (await this.getSftp()).resolvePath('.');
    return parseTypedPath(text, this.browser.store.getState().path ?? homeDirectory, homeDirectory);
  }

  /** Takes over `files`, and deletes each when its transfer ends. */
  uploadFiles(files: readonly PickedFile[], directory: string): void {
    this.transfers.addBatch(files.map(file => new Upload(this.services.platform, file, directory)));
  }

  downloadEntries(entries: readonly FileEntry[], kind: 'download' | 'share' = 'download'): void {
    this.transfers.addBatch(
      entries.map(entry => new Download(this.services.platform, entry, kind)),
    );
  }

  dispose(): void {
    this.browser.closeDirectory();
    this.transfers.removeAllTransfers();
  }
}

import { ServerFiles, type FileDependencies } from './ServerFiles';

/** Holds each server's ServerFiles for as long as the app runs. */
export class FileManager {
  private readonly filesByServerId = new Map<string, ServerFiles>();
  private endBackgroundTask: (() => void) | null = null;

  constructor(private readonly services: FileDependencies) {}

  getServerFiles(serverId: string): ServerFiles {
    let serverFiles = this.filesByServerId.get(serverId);
    if (!serverFiles) {
      serverFiles = new ServerFiles(serverId, this.services);
      serverFiles.transfers.store.subscribe(() => this.updateBackgroundTask());
      this.filesByServerId.set(serverId, serverFiles);
    }
    return serverFiles;
  }

  listServerFiles(): ServerFiles[] {
    return [...this.filesByServerId.values()];
  }

  /** Unfinished transfers stay, and resume with the next connection. */
  closeListing(serverId: string): void {
    this.filesByServerId.get(serverId)?.browser.closeDirectory();
  }

  removeServer(serverId: string): void {
    this.filesByServerId.get(serverId)?.dispose();
    this.filesByServerId.delete(serverId);
  }

  /** Delays suspension while the app is away and a transfer can make progress. */
  updateBackgroundTask(): void {
    const { lifecycle, backgroundTask } = this.services.platform;
    const hasWork = ({ transfers }: ServerFiles): boolean =>
      transfers.store
        .getState()
        .transfers.some(({ status }) => status === 'running' || status === 'queued');
    if (lifecycle.getActivity() !== 'active' && this.listServerFiles().some(hasWork)) {
      this.endBackgroundTask ??= backgroundTask.beginTask('File transfers');
    } else {
      this.endBackgroundTask?.();
      this.endBackgroundTask = null;
    }
  }
}

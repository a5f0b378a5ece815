import type { TransferStatus } from '../../src/services/files/transfers/types';
import type { TestServices } from './createTestServices';
import { waitUntil } from './waitUntil';

/** Connects to a saved server, and resolves its file manager with shortcuts for tests. */
export async function connectFileManager(services: TestServices, serverId: string) {
  await services.connections.connectServer(serverId);
  const files = services.files.getServerFiles(serverId);
  const { deviceFiles } = services.platform;
  const listTransfers = () => files.transfers.store.getState().transfers;
  return {
    services,
    files,
    deviceFiles,
    /** Valid until the connection drops. */
    sftp: await files.getSftp(),
    listTransfers,

    async listEntries(directory: string | null) {
      await files.browser.openDirectory(directory);
      return files.browser.store.getState().entries;
    },

    async startUploads(directory: string, contentsByName: Record<string, string | Uint8Array>) {
      for (const [name, content] of Object.entries(contentsByName)) {
        await deviceFiles.queuePickedFile(name, content);
      }
      files.uploadFiles(await deviceFiles.pickFiles(), directory);
    },

    async startDownload(path: string) {
      files.downloadEntries([await files.getEntry(path)]);
    },

    /** Resolves the newest transfer when it has `status`. */
    async waitForTransfer(status: TransferStatus) {
      await waitUntil(() => listTransfers().at(-1)?.status === status);
      return listTransfers().at(-1)!;
    },

    waitForAllTransfers(status: TransferStatus) {
      return waitUntil(() => listTransfers().every(transfer => transfer.status === status));
    },
  };
}

export type FileSession = Awaited<ReturnType<typeof connectFileManager>>;

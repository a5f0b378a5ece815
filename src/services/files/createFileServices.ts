import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { Bookmarks, bookmarkSchema } from './Bookmarks';
import { FileManager } from './FileManager';
import { fileSettingsSchema, type FileSettings } from './fileSettings';

export interface FileServices {
  files: FileManager;
  fileSettings: SettingsGroup<FileSettings>;
  bookmarks: Bookmarks;
}

export async function createFileServices(
  services: CoreServices & SshServices,
): Promise<FileServices> {
  const { platform, storage, servers, connections, addCleanup } = services;
  const fileSettings = storage.openSettings('files', fileSettingsSchema);
  const bookmarks = new Bookmarks(
    await storage.records.openCollection('bookmark', bookmarkSchema),
    platform.crypto,
  );
  const files = new FileManager({ platform, connections, fileSettings });

  addCleanup(() => files.listServerFiles().forEach(serverFiles => serverFiles.dispose()));
  addCleanup(platform.lifecycle.subscribe(() => files.updateBackgroundTask()));
  addCleanup(connections.subscribeToDisconnects(serverId => files.closeListing(serverId)));
  addCleanup(
    connections.store.subscribe(() =>
      files.listServerFiles().forEach(serverFiles => serverFiles.handleConnectionChange()),
    ),
  );
  addCleanup(
    fileSettings.store.subscribe((current, previous) => {
      if (
        current.sortField !== previous.sortField ||
        current.isDescending !== previous.isDescending
      ) {
        files.listServerFiles().forEach(({ browser }) => browser.applyOrder());
      }
    }),
  );
  addCleanup(
    servers.subscribeToDeletions(serverId => {
      files.removeServer(serverId);
      // A bookmark that stays behind is never shown, since its server is gone.
      bookmarks.removeServerBookmarks(serverId).catch(() => {});
    }),
  );
  return { files, fileSettings, bookmarks };
}

import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { DraftStore } from './DraftStore';
import { EditorService } from './EditorService';
import { editorSettingsSchema } from './editorSettings';
import type { EditorSettings } from './editorSettings';
import { RemoteFiles } from './remoteFile/RemoteFiles';
import { VersionHistory } from './VersionHistory';

export interface EditorServices {
  editor: EditorService;
  editorSettings: SettingsGroup<EditorSettings>;
  fileVersions: VersionHistory;
}

export async function createEditorServices(
  services: CoreServices & SshServices & RemoteServices,
): Promise<EditorServices> {
  const { platform, storage, servers, connections, addCleanup } = services;
  const fileVersions = new VersionHistory(services);
  const editor = new EditorService(platform.crypto, {
    remoteFiles: new RemoteFiles(services),
    drafts: new DraftStore(storage),
    versions: fileVersions,
    backgroundTask: platform.backgroundTask,
  });
  addCleanup(() => editor.flushDrafts());
  // iOS can end the app without notice once it has left the foreground.
  addCleanup(platform.lifecycle.subscribe(() => editor.flushDrafts()));
  addCleanup(connections.subscribeToDisconnects(serverId => editor.closeSavedFiles(serverId)));
  addCleanup(servers.subscribeToDeletions(serverId => editor.deleteServerData(serverId)));
  return {
    editor,
    fileVersions,
    editorSettings: storage.openSettings('editor', editorSettingsSchema),
  };
}

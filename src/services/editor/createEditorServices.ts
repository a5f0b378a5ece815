import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { editorSettingsSchema } from './editorSettings';
import type { EditorSettings } from './editorSettings';

export interface EditorServices {
  editorSettings: SettingsGroup<EditorSettings>;
}

export async function createEditorServices(
  services: CoreServices & SshServices & RemoteServices,
): Promise<EditorServices> {
  return { editorSettings: services.storage.openSettings('editor', editorSettingsSchema) };
}

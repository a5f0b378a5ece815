import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';

export interface EditorServices {}

export async function createEditorServices(
  _services: CoreServices & SshServices & RemoteServices,
): Promise<EditorServices> {
  return {};
}

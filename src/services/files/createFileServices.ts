import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';

export interface FileServices {}

export async function createFileServices(
  _services: CoreServices & SshServices & RemoteServices,
): Promise<FileServices> {
  return {};
}

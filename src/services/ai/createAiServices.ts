import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';

export interface AiServices {}

export async function createAiServices(
  _services: CoreServices & SshServices & RemoteServices,
): Promise<AiServices> {
  return {};
}

import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { AiServices } from '../ai/createAiServices';

export interface SnippetServices {}

export async function createSnippetServices(
  _services: CoreServices & SshServices & RemoteServices & AiServices,
): Promise<SnippetServices> {
  return {};
}

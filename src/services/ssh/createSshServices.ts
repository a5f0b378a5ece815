import type { CoreServices } from '../createCoreServices';

export interface SshServices {}

export async function createSshServices(_services: CoreServices): Promise<SshServices> {
  return {};
}

import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import { KeyInstaller } from './KeyInstaller';
import { KeyLibrary } from './KeyLibrary';

export interface KeyServices {
  keys: KeyLibrary;
  keyInstaller: KeyInstaller;
}

export async function createKeyServices(
  services: CoreServices & SshServices & RemoteServices,
): Promise<KeyServices> {
  return { keys: new KeyLibrary(services), keyInstaller: new KeyInstaller(services) };
}

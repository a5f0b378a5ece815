import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { AiServices } from '../ai/createAiServices';
import type { ContainerServices } from '../containers/createContainerServices';

export interface DiagnoseServices {}

export async function createDiagnoseServices(
  _services: CoreServices & SshServices & RemoteServices & AiServices & ContainerServices,
): Promise<DiagnoseServices> {
  return {};
}

import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';

export interface MetricServices {}

export async function createMetricServices(
  _services: CoreServices & SshServices & RemoteServices,
): Promise<MetricServices> {
  return {};
}

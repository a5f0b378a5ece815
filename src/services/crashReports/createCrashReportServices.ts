import type { CoreServices } from '../createCoreServices';

export interface CrashReportServices {}

export async function createCrashReportServices(
  _services: CoreServices,
): Promise<CrashReportServices> {
  return {};
}

import type { CoreServices } from '../createCoreServices';
import { CrashReports } from './CrashReports';

export interface CrashReportServices {
  crashReports: CrashReports;
}

export async function createCrashReportServices(core: CoreServices): Promise<CrashReportServices> {
  const crashReports = new CrashReports(core);
  core.addCleanup(core.platform.uncaughtErrors.subscribe(error => crashReports.recordError(error)));
  return { crashReports };
}

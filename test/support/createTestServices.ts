import { createAppServices } from '../../src/services/createAppServices';
import type { AppServices } from '../../src/services/createAppServices';
import type { PlatformServices } from '../../src/types/platformServices';
import { createTestPlatform } from './createTestPlatform';
import type { TestPlatform } from './createTestPlatform';

export type TestServices = AppServices & { platform: TestPlatform };

const openServices: AppServices[] = [];

afterEach(() => openServices.splice(0).forEach(services => services.dispose()));

/**
 * Creates every service of the app, and disposes them after the test. SSH goes to the demo servers
 * unless `overrides` has another transport. To simulate a restart, pass an earlier `platform`.
 */
export async function createTestServices(overrides: Partial<PlatformServices> = {}) {
  const services = await createAppServices(await createTestPlatform(overrides));
  openServices.push(services);
  return services as TestServices;
}

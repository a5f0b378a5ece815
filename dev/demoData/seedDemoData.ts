import type { AppServices } from '../../src/services/createAppServices';
import { DEMO_PROVIDER_PATH } from '../bridge/hostServices';
import { seedMetrics } from './seedMetrics';
import { seedProvider } from './seedProvider';
import { seedServers } from './seedServers';
import { seedSnippets } from './seedSnippets';

export async function seedDemoData(services: AppServices, previewUrl: string): Promise<void> {
  await seedServers(services);
  await seedProvider(services, `${previewUrl}${DEMO_PROVIDER_PATH}/v1`);
  await seedSnippets(services);
  await seedMetrics(services);
}

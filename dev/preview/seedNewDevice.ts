import { createAppServices, type AppServices } from '../../src/services/createAppServices';
import type { PlatformServices } from '../../src/types/platformServices';
import { seedDemoData } from '../demoData/seedDemoData';
import type { Scenario, SeedRecord } from './previewControls';

async function saveSeedRecord(
  { storage }: AppServices,
  { type, value }: SeedRecord,
): Promise<void> {
  const collection = storage.records.findCollection(type);
  if (!collection) {
    throw new Error(`no collection has the type "${type}"`);
  }
  await collection.saveRecord(await storage.secrets.encryptFields(value));
}

/** Stores a scenario's data, and a test's own records, through the app's services. */
export async function seedNewDevice(platform: PlatformServices, scenario: Scenario): Promise<void> {
  const services = await createAppServices(platform);
  if (scenario !== 'fresh') {
    await seedDemoData(services, location.origin);
  }
  for (const record of window.racksideSeedRecords ?? []) {
    await saveSeedRecord(services, record);
  }
  services.dispose();
}

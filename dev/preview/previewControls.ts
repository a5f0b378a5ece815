import type { PlatformServices } from '../../src/types/platformServices';
import type { FakeDevice } from '../standIns/fakeDevice';
import type { FakeKeychain } from '../standIns/FakeKeychain';

export const SCENARIOS = ['demo', 'fresh', 'offline', 'icloud-signed-out'] as const;
export type Scenario = (typeof SCENARIOS)[number];

export type PreviewPlatform = PlatformServices & FakeDevice & { keychain: FakeKeychain };

/** A synced record to store before the first launch. Fields that end in `Enc` hold plaintext. */
export interface SeedRecord {
  type: string;
  value: { id: string };
}

declare global {
  interface Window {
    /** The stand-ins, for tests and the browser console to control. */
    rackside: PreviewPlatform;
    racksideSeedRecords?: SeedRecord[];
  }
}

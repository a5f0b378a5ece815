import { z } from 'zod';
import { knownHostSchema } from '../types/knownHost';
import type { KnownHost } from '../types/knownHost';
import type { PlatformServices } from '../types/platformServices';
import { serverSchema } from '../types/server';
import type { Server } from '../types/server';
import { sshKeySchema } from '../types/sshKey';
import type { SshKey } from '../types/sshKey';
import { openStorage } from './storage/openStorage';
import type { AppStorage } from './storage/openStorage';
import type { RecordCollection } from './storage/RecordCollection';
import type { SettingsGroup } from './storage/SettingsGroup';

const appearanceSettingsSchema = z.object({
  colorScheme: z.enum(['system', 'dark', 'light']).catch('system'),
  isPaneCollapsed: z.boolean().catch(false),
});
export type AppearanceSettings = z.infer<typeof appearanceSettingsSchema>;

/** What every feature builds on. */
export interface CoreServices {
  platform: PlatformServices;
  storage: AppStorage;
  servers: RecordCollection<Server>;
  sshKeys: RecordCollection<SshKey>;
  knownHosts: RecordCollection<KnownHost>;
  appearanceSettings: SettingsGroup<AppearanceSettings>;
  /** Registers the cleanup of a timer, subscription or connection that lives as long as the app. */
  addCleanup(cleanup: () => void): void;
  /** Runs the cleanups, last registered first. */
  dispose(): void;
}

export async function createCoreServices(platform: PlatformServices): Promise<CoreServices> {
  const storage = await openStorage(platform);
  const cleanups: (() => void)[] = [];
  return {
    platform,
    storage,
    servers: await storage.records.openCollection('server', serverSchema),
    sshKeys: await storage.records.openCollection('sshKey', sshKeySchema),
    knownHosts: await storage.records.openCollection('knownHost', knownHostSchema),
    appearanceSettings: storage.openSettings('appearance', appearanceSettingsSchema),
    addCleanup: cleanup => cleanups.unshift(cleanup),
    dispose: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
}

import type { z } from 'zod';
import type { PlatformServices } from '../../types/platformServices';
import { LocalCollection } from './LocalCollection';
import { createErasableStores, eraseLocalDataIfRequested } from './localDataErasure';
import { MasterKeyring } from './MasterKeyring';
import { migrateDatabase } from './migrations';
import { RecordCipher } from './RecordCipher';
import type { Identified } from './RecordCollection';
import { RecordStore } from './RecordStore';
import { RecordTable } from './RecordTable';
import { SecretCipher } from './SecretCipher';
import { SettingsGroup } from './SettingsGroup';

export type StoragePlatform = Pick<
  PlatformServices,
  'crypto' | 'database' | 'keychain' | 'keyValueStore' | 'clock'
>;

export interface AppStorage {
  records: RecordStore;
  secrets: SecretCipher;
  openLocalCollection<Value extends Identified>(
    type: string,
    schema: z.ZodType<Value>,
  ): LocalCollection<Value>;
  openSettings<Values extends object>(
    name: string,
    schema: z.ZodType<Values>,
  ): SettingsGroup<Values>;
  /** The erasure itself runs at the next start, when no service holds data or can write tombstones. */
  requestErasure(): Promise<void>;
}

export async function openStorage(platform: StoragePlatform): Promise<AppStorage> {
  await migrateDatabase(platform.database);
  await eraseLocalDataIfRequested(platform);
  const { database, keyValueStore, requestErasure } = createErasableStores(platform);
  const { clock } = platform;
  const keyring = await MasterKeyring.open(platform);
  const cipher = new RecordCipher(keyring);
  const storedItems = await keyValueStore.getAllItems();
  return {
    records: new RecordStore(new RecordTable(database), cipher, clock),
    secrets: new SecretCipher(keyring),
    openLocalCollection: (type, schema) =>
      new LocalCollection(type, schema, cipher, { database, clock }),
    openSettings: (name, schema) => {
      const key = `settings.${name}`;
      return new SettingsGroup(key, schema, storedItems[key], keyValueStore);
    },
    requestErasure,
  };
}

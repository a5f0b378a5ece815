import fs from 'node:fs';
import path from 'node:path';
import type { SqlRow } from '../../src/types/storage';

export const FIXTURE_PASSCODE = '246810';
export const FIXTURE_BACKUP_PASSPHRASE = 'release fixture passphrase';

const RELEASES_DIRECTORY = path.join(__dirname, 'releases');

/** A record as the release that wrote it could read it, with its `Enc` fields decrypted. */
export interface ExpectedRecord {
  type: string;
  value: { id: string };
}

export interface FixtureManifest {
  keychainItems: Record<string, string>;
  settingsItems: Record<string, string>;
  expectedSyncedRecords: ExpectedRecord[];
  expectedLocalRecords: ExpectedRecord[];
  expectedMetricSamples: SqlRow[];
}

export function listFixtureVersions(): string[] {
  return fs.readdirSync(RELEASES_DIRECTORY).filter(name => /^\d/.test(name));
}

export function getFixturePaths(
  version: string,
): Record<'directory' | 'database' | 'backup' | 'manifest', string> {
  const directory = path.join(RELEASES_DIRECTORY, version);
  return {
    directory,
    database: path.join(directory, 'rackside.sqlite'),
    backup: path.join(directory, 'rackside.backup'),
    manifest: path.join(directory, 'manifest.json'),
  };
}

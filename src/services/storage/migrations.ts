import type { SqlDatabase } from '../../types/storage';
import { AppError } from '../../utils/errors/AppError';

/** Entry N upgrades the schema from version N to N + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
      id TEXT PRIMARY KEY,
      type TEXT NOT NULL,
      updatedAt INTEGER NOT NULL,
      deletedAt INTEGER,
      masterKeyId TEXT NOT NULL,
      formatVersion INTEGER NOT NULL,
      payload TEXT NOT NULL,
      isPushPending INTEGER NOT NULL,
      versionTag TEXT
    )`,
    `CREATE TABLE localRecords (
      id TEXT NOT NULL,
      type TEXT NOT NULL,
      updatedAt INTEGER NOT NULL,
      masterKeyId TEXT NOT NULL,
      formatVersion INTEGER NOT NULL,
      groupId TEXT NOT NULL,
      payload TEXT NOT NULL,
      PRIMARY KEY (type, id)
    )`,
    'CREATE INDEX localRecordsByGroup ON localRecords (type, groupId, updatedAt)',
    `CREATE TABLE metricSamples (
      serverId TEXT NOT NULL,
      sampledAt INTEGER NOT NULL,
      intervalSec INTEGER NOT NULL,
      cpuPct REAL,
      memUsedMb INTEGER,
      memTotalMb INTEGER,
      diskUsedPct REAL,
      netRxBps INTEGER,
      netTxBps INTEGER,
      PRIMARY KEY (serverId, sampledAt)
    ) WITHOUT ROWID`,
    `CREATE TABLE fallbackRecords (
      id TEXT PRIMARY KEY,
      type TEXT NOT NULL,
      updatedAt INTEGER NOT NULL,
      deletedAt INTEGER,
      masterKeyId TEXT NOT NULL,
      formatVersion INTEGER NOT NULL,
      payload TEXT NOT NULL
    )`,
  ],
];

/** Applies the missing migrations, each in its own transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.executeStatement('PRAGMA user_version');
  const storedVersion = Number(row.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `schema version ${storedVersion} is above the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    const statements = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeTransaction(statements.map(sql => ({ sql })));
  }
}

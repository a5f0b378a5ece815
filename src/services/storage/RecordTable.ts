import { encryptedRecordSchema } from '../../types/storage';
import type { EncryptedRecord, SqlDatabase, SqlStatement } from '../../types/storage';
import type { PushRequest, RemoteRecord } from '../../types/sync';

const RECORD_COLUMNS = [
  'id',
  'type',
  'updatedAt',
  'deletedAt',
  'masterKeyId',
  'formatVersion',
  'payload',
] as const;

export interface LocalChanges {
  records: EncryptedRecord[];
  fallbacks?: EncryptedRecord[];
}

function buildUpsert(
  record: EncryptedRecord,
  isPushPending: boolean,
  versionTag: string | null,
): SqlStatement {
  return {
    sql: `INSERT INTO records (${RECORD_COLUMNS.join(', ')}, isPushPending, versionTag)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET
        updatedAt = excluded.updatedAt, deletedAt = excluded.deletedAt,
        masterKeyId = excluded.masterKeyId, formatVersion = excluded.formatVersion,
        payload = excluded.payload, isPushPending = excluded.isPushPending,
        versionTag = coalesce(excluded.versionTag, versionTag)`,
    parameters: [
      ...RECORD_COLUMNS.map(column => record[column]),
      Number(isPushPending),
      versionTag,
    ],
  };
}

function buildFallbackUpsert(record: EncryptedRecord): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO fallbackRecords (${RECORD_COLUMNS.join(', ')})
      VALUES (?, ?, ?, ?, ?, ?, ?)`,
    parameters: RECORD_COLUMNS.map(column => record[column]),
  };
}

/**
 * The SQL of the `records` table, which holds every record that syncs, and of `fallbackRecords`.
 * A fallback is an older version that is shown while the stored one is unreadable. It never syncs.
 */
export class RecordTable {
  constructor(private readonly database: SqlDatabase) {}

  async listRecords(type: string): Promise<EncryptedRecord[]> {
    const rows = await this.database.executeStatement(
      'SELECT * FROM records WHERE type = ? ORDER BY rowid',
      [type],
    );
    return rows.map(row => encryptedRecordSchema.parse(row));
  }

  /** Resolves the records and tombstones that exist, by ID. */
  findRecords(ids: string[]): Promise<Map<string, EncryptedRecord>> {
    return this.selectByIds('records', ids);
  }

  findFallbacks(ids: string[]): Promise<Map<string, EncryptedRecord>> {
    return this.selectByIds('fallbackRecords', ids);
  }

  async deleteFallbacks(ids: string[]): Promise<void> {
    await this.database.executeStatement(
      'DELETE FROM fallbackRecords WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(ids)],
    );
  }

  async listPendingPushes(): Promise<PushRequest[]> {
    const rows = await this.database.executeStatement(
      'SELECT * FROM records WHERE isPushPending = 1 ORDER BY rowid',
    );
    return rows.map(row => ({
      record: encryptedRecordSchema.parse(row),
      versionTag: row.versionTag === null ? null : String(row.versionTag),
    }));
  }

  /** Stores changes made on this device, and queues them for the next push. */
  writeLocalChanges({ records, fallbacks = [] }: LocalChanges): Promise<void> {
    return this.database.executeTransaction([
      ...records.map(record => buildUpsert(record, true, null)),
      ...fallbacks.map(buildFallbackUpsert),
    ]);
  }

  writeMergedRecords(
    entries: (RemoteRecord & { isPushPending: boolean })[],
    fallbacks: EncryptedRecord[],
  ): Promise<void> {
    return this.database.executeTransaction([
      ...entries.map(({ record, isPushPending, versionTag }) =>
        buildUpsert(record, isPushPending, versionTag),
      ),
      ...fallbacks.map(buildFallbackUpsert),
    ]);
  }

  async resetPushState(): Promise<void> {
    await this.database.executeStatement('UPDATE records SET isPushPending = 1, versionTag = NULL');
  }

  private async selectByIds(
    tableName: 'records' | 'fallbackRecords',
    ids: string[],
  ): Promise<Map<string, EncryptedRecord>> {
    if (ids.length === 0) {
      return new Map();
    }
    const rows = await this.database.executeStatement(
      `SELECT * FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
    return new Map(rows.map(row => [String(row.id), encryptedRecordSchema.parse(row)]));
  }
}

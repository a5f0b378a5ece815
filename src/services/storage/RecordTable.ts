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

/** The SQL of the `records` table, which holds every record that syncs. */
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
  async findRecords(ids: string[]): Promise<Map<string, EncryptedRecord>> {
    const rows = await this.database.executeStatement(
      'SELECT * FROM records WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(ids)],
    );
    return new Map(rows.map(row => [String(row.id), encryptedRecordSchema.parse(row)]));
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
  writeLocalChanges(records: EncryptedRecord[]): Promise<void> {
    return this.database.executeTransaction(records.map(record => buildUpsert(record, true, null)));
  }

  writeMergedRecords(entries: (RemoteRecord & { isPushPending: boolean })[]): Promise<void> {
    return this.database.executeTransaction(
      entries.map(({ record, isPushPending, versionTag }) =>
        buildUpsert(record, isPushPending, versionTag),
      ),
    );
  }

  async resetPushState(): Promise<void> {
    await this.database.executeStatement('UPDATE records SET isPushPending = 1, versionTag = NULL');
  }
}

import { encryptedRecordSchema } from '../../types/storage';
import type { EncryptedRecord, SqlDatabase } from '../../types/storage';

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

  /** Resolves 0 if no record or tombstone has `id`. */
  async getUpdatedAt(id: string): Promise<number> {
    const rows = await this.database.executeStatement(
      'SELECT updatedAt FROM records WHERE id = ?',
      [id],
    );
    return Number(rows[0]?.updatedAt ?? 0);
  }

  /** Stores changes made on this device, and queues them for the next push. */
  writeLocalChanges(records: EncryptedRecord[]): Promise<void> {
    return this.database.executeTransaction(
      records.map(({ id, type, updatedAt, deletedAt, masterKeyId, formatVersion, payload }) => ({
        sql: `INSERT INTO records
            (id, type, updatedAt, deletedAt, masterKeyId, formatVersion, payload, isPushPending)
          VALUES (?, ?, ?, ?, ?, ?, ?, 1)
          ON CONFLICT (id) DO UPDATE SET
            updatedAt = excluded.updatedAt, deletedAt = excluded.deletedAt,
            masterKeyId = excluded.masterKeyId, formatVersion = excluded.formatVersion,
            payload = excluded.payload, isPushPending = 1`,
        parameters: [id, type, updatedAt, deletedAt, masterKeyId, formatVersion, payload],
      })),
    );
  }
}

import pLimit from 'p-limit';
import type { z } from 'zod';
import type { PlatformServices } from '../../types/platformServices';
import { encryptedRecordSchema } from '../../types/storage';
import type { SqlRow, SqlValue } from '../../types/storage';
import type { RecordCipher } from './RecordCipher';
import type { Identified } from './RecordCollection';

const DEFAULT_GROUP_ID = '';

export interface LocalRecordList<Value> {
  /** Newest first. */
  items: Value[];
  /** Stored records that cannot be decrypted or parsed. They are kept untouched. */
  unreadableCount: number;
}

/**
 * Encrypted records of one type that stay on the device and load on demand. Calls take effect in
 * call order. `id` and `groupId` (usually a server ID) are not encrypted, so neither may contain
 * the user's text.
 */
export class LocalCollection<Value extends Identified> {
  private readonly queue = pLimit(1);

  constructor(
    private readonly type: string,
    private readonly schema: z.ZodType<Value>,
    private readonly cipher: RecordCipher,
    private readonly platform: Pick<PlatformServices, 'database' | 'clock'>,
  ) {}

  async listRecords(groupId: string = DEFAULT_GROUP_ID): Promise<LocalRecordList<Value>> {
    const rows = await this.enqueueStatement(
      'SELECT * FROM localRecords WHERE type = ? AND groupId = ? ORDER BY updatedAt DESC, rowid DESC',
      [this.type, groupId],
    );
    const items = await this.decryptRows(rows);
    return { items, unreadableCount: rows.length - items.length };
  }

  async findRecord(id: string): Promise<Value | undefined> {
    const rows = await this.enqueueStatement(
      'SELECT * FROM localRecords WHERE type = ? AND id = ?',
      [this.type, id],
    );
    return (await this.decryptRows(rows))[0];
  }

  saveRecord(value: Value, groupId: string = DEFAULT_GROUP_ID): Promise<void> {
    return this.queue(async () => {
      const { id, type, updatedAt, masterKeyId, formatVersion, payload } =
        await this.cipher.encryptRecord(
          {
            id: value.id,
            type: this.type,
            updatedAt: this.platform.clock.getTime(),
            deletedAt: null,
          },
          this.schema.parse(value),
        );
      await this.platform.database.executeStatement(
        `INSERT OR REPLACE INTO localRecords
          (id, type, updatedAt, masterKeyId, formatVersion, groupId, payload)
        VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [id, type, updatedAt, masterKeyId, formatVersion, groupId, payload],
      );
    });
  }

  async deleteRecord(id: string): Promise<void> {
    await this.enqueueStatement('DELETE FROM localRecords WHERE type = ? AND id = ?', [
      this.type,
      id,
    ]);
  }

  async deleteGroup(groupId: string = DEFAULT_GROUP_ID): Promise<void> {
    await this.enqueueStatement('DELETE FROM localRecords WHERE type = ? AND groupId = ?', [
      this.type,
      groupId,
    ]);
  }

  private enqueueStatement(sql: string, parameters: SqlValue[]): Promise<SqlRow[]> {
    return this.queue(() => this.platform.database.executeStatement(sql, parameters));
  }

  private async decryptRows(rows: SqlRow[]): Promise<Value[]> {
    const records = rows.map(row => encryptedRecordSchema.parse({ ...row, deletedAt: null }));
    const results = await Promise.all(
      records.map(record => this.cipher.decryptRecord(record, this.schema)),
    );
    return results.flatMap(result => (result.status === 'readable' ? [result.value] : []));
  }
}

import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../types/device';
import type { EncryptedRecord } from '../../types/storage';
import { AppError } from '../../utils/errors/AppError';
import { ListenerSet } from '../../utils/ListenerSet';
import { RECORD_FORMAT_VERSION, type RecordCipher, type UnreadableReason } from './RecordCipher';
import type { LocalChanges, RecordTable } from './RecordTable';
import { resolveRecord, type RecordVersion, type ResolvedRecord } from './resolveRecord';

/**
 * An edit beats the version that it replaces, even if this device's clock is behind. It also beats
 * a copy of that version from a backup, which is stored 1 ms later.
 */
const MIN_EDIT_STEP_MS = 2;

export interface Identified {
  /** A UUID, or a fixed name that is unique across all record types. It is not encrypted. */
  id: string;
}

export interface CollectionState<Value> {
  /** In order of first storage on this device. */
  items: Value[];
  itemsById: ReadonlyMap<string, Value>;
  /** Records whose stored version cannot be read. It is kept untouched, and `items` has its fallback, if any. */
  unreadableReasonsById: ReadonlyMap<string, UnreadableReason>;
}

export interface CollectionBackend {
  table: RecordTable;
  cipher: RecordCipher;
  clock: Clock;
  commitLocalChanges(encryptChanges: () => Promise<LocalChanges>): Promise<void>;
}

/** The synced records of one type, decrypted in memory. State changes after SQLite has committed. */
export class RecordCollection<Value extends Identified> {
  readonly store = createStore<CollectionState<Value>>(() => ({
    items: [],
    itemsById: new Map(),
    unreadableReasonsById: new Map(),
  }));

  private readonly versionsById = new Map<string, RecordVersion<Value>>();
  private readonly deletionListeners = new ListenerSet<string>();
  /** The listener receives the ID of each record that is deleted, here or on another device. */
  readonly subscribeToDeletions = this.deletionListeners.subscribe;

  constructor(
    readonly type: string,
    readonly schema: z.ZodType<Value>,
    private readonly backend: CollectionBackend,
  ) {}

  listRecords(): Value[] {
    return this.store.getState().items;
  }

  findRecord(id: string): Value | undefined {
    return this.store.getState().itemsById.get(id);
  }

  saveRecord(value: Value): Promise<void> {
    return this.saveRecords([value]);
  }

  /** Saves all of `values` or none. */
  async saveRecords(values: Value[]): Promise<void> {
    await this.writeNextVersions(
      values.map(value => ({ id: value.id, value: this.schema.parse(value) })),
    );
  }

  /** Replaces the record with a tombstone. */
  deleteRecord(id: string): Promise<void> {
    return this.writeNextVersions([{ id, value: null }]);
  }

  countUnreadableRecords(reason: UnreadableReason): number {
    const reasons = [...this.store.getState().unreadableReasonsById.values()];
    return reasons.filter(candidate => candidate === reason).length;
  }

  /** Returns the version that `findRecord` returns, which can be a fallback. */
  findVersion(id: string): RecordVersion<Value> | undefined {
    return this.versionsById.get(id);
  }

  listVersions(): RecordVersion<Value>[] {
    return [...this.versionsById.values()];
  }

  /** False for a tombstone, and for a record that is missing or shown from its fallback. */
  isStoredVersionReadable(id: string): boolean {
    return this.versionsById.has(id) && !this.store.getState().unreadableReasonsById.has(id);
  }

  /** Updates the state from `records`, which SQLite already holds. */
  async applyStoredRecords(records: EncryptedRecord[]): Promise<void> {
    const { table, cipher } = this.backend;
    const fallbacksById = await table.findFallbacks(records.map(({ id }) => id));
    const resolvedRecords = await Promise.all(
      records.map(record =>
        resolveRecord(cipher, this.schema, record, fallbacksById.get(record.id)),
      ),
    );
    this.publishRecords(resolvedRecords);
    const obsoleteFallbackIds = resolvedRecords
      .filter(({ id, unreadableReason }) => fallbacksById.has(id) && !unreadableReason)
      .map(({ id }) => id);
    if (obsoleteFallbackIds.length > 0) {
      // A full disk must not stop the launch. The next launch deletes them again.
      await Promise.allSettled([table.deleteFallbacks(obsoleteFallbackIds)]);
    }
  }

  private publishRecords(resolvedRecords: ResolvedRecord<Value>[]): void {
    const unreadableReasonsById = new Map(this.store.getState().unreadableReasonsById);
    const deletedIds: string[] = [];
    for (const { id, readableVersion, unreadableReason } of resolvedRecords) {
      if (unreadableReason) {
        unreadableReasonsById.set(id, unreadableReason);
      } else {
        unreadableReasonsById.delete(id);
      }
      if (readableVersion) {
        this.versionsById.set(id, readableVersion);
      } else if (this.versionsById.delete(id) && !unreadableReason) {
        deletedIds.push(id);
      }
    }
    const items = this.listVersions().map(({ value }) => value);
    const itemsById = new Map(items.map(item => [item.id, item]));
    this.store.setState({ items, itemsById, unreadableReasonsById });
    deletedIds.forEach(id => this.deletionListeners.emit(id));
  }

  private writeNextVersions(changes: { id: string; value: Value | null }[]): Promise<void> {
    return this.backend.commitLocalChanges(async () => {
      const storedById = await this.backend.table.findRecords(changes.map(({ id }) => id));
      const records = await Promise.all(
        changes.map(({ id, value }) => this.encryptNextVersion(id, value, storedById.get(id))),
      );
      return { records };
    });
  }

  private async encryptNextVersion(
    id: string,
    value: Value | null,
    stored: EncryptedRecord | undefined,
  ): Promise<EncryptedRecord> {
    if (stored && stored.formatVersion > RECORD_FORMAT_VERSION) {
      throw new AppError(
        'databaseTooNew',
        `record ${id} has formatVersion ${stored.formatVersion}`,
      );
    }
    const { clock, cipher } = this.backend;
    const updatedAt = Math.max(clock.getTime(), (stored?.updatedAt ?? 0) + MIN_EDIT_STEP_MS);
    const deletedAt = value === null ? updatedAt : null;
    return cipher.encryptRecord({ id, type: this.type, updatedAt, deletedAt }, value);
  }
}

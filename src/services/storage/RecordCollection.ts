import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../types/device';
import type { EncryptedRecord } from '../../types/storage';
import { ListenerSet } from '../../utils/ListenerSet';
import type { RecordCipher, UnreadableReason } from './RecordCipher';
import type { RecordTable } from './RecordTable';

export interface Identified {
  /** A UUID, or a fixed name that is unique across all record types. It is not encrypted. */
  id: string;
}

export interface CollectionState<Value> {
  /** In order of first storage on this device. */
  items: Value[];
  itemsById: ReadonlyMap<string, Value>;
  /** Stored records that cannot be shown. They are kept untouched. */
  unreadableReasonsById: ReadonlyMap<string, UnreadableReason>;
}

export interface CollectionBackend {
  table: RecordTable;
  cipher: RecordCipher;
  clock: Clock;
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  notifyLocalChange(): void;
}

/** The synced records of one type, decrypted in memory. State changes after SQLite has committed. */
export class RecordCollection<Value extends Identified> {
  readonly store = createStore<CollectionState<Value>>(() => ({
    items: [],
    itemsById: new Map(),
    unreadableReasonsById: new Map(),
  }));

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
  saveRecords(values: Value[]): Promise<void> {
    return this.commitChanges(() =>
      Promise.all(values.map(value => this.encryptNextVersion(value.id, this.schema.parse(value)))),
    );
  }

  /** Replaces the record with a tombstone. */
  deleteRecord(id: string): Promise<void> {
    return this.commitChanges(async () => [await this.encryptNextVersion(id, null)]);
  }

  /** Updates the state from `records`, which SQLite already holds. */
  async applyStoredRecords(records: EncryptedRecord[]): Promise<void> {
    const results = await Promise.all(
      records.map(record => this.backend.cipher.decryptRecord(record, this.schema)),
    );
    const itemsById = new Map(this.store.getState().itemsById);
    const unreadableReasonsById = new Map(this.store.getState().unreadableReasonsById);
    const deletedIds: string[] = [];
    results.forEach((result, index) => {
      const { id } = records[index];
      unreadableReasonsById.delete(id);
      if (result.status === 'readable') {
        itemsById.set(id, result.value);
      } else if (result.status === 'unreadable') {
        itemsById.delete(id);
        unreadableReasonsById.set(id, result.reason);
      } else if (itemsById.delete(id)) {
        deletedIds.push(id);
      }
    });
    this.store.setState({ items: [...itemsById.values()], itemsById, unreadableReasonsById });
    deletedIds.forEach(id => this.deletionListeners.emit(id));
  }

  private commitChanges(encryptChanges: () => Promise<EncryptedRecord[]>): Promise<void> {
    return this.backend.runExclusive(async () => {
      const records = await encryptChanges();
      await this.backend.table.writeLocalChanges(records);
      await this.applyStoredRecords(records);
      this.backend.notifyLocalChange();
    });
  }

  private async encryptNextVersion(id: string, value: Value | null): Promise<EncryptedRecord> {
    const { table, clock, cipher } = this.backend;
    // An edit must beat the version that it replaces, even if this device's clock is behind.
    const updatedAt = Math.max(clock.getTime(), (await table.getUpdatedAt(id)) + 1);
    const deletedAt = value === null ? updatedAt : null;
    return cipher.encryptRecord({ id, type: this.type, updatedAt, deletedAt }, value);
  }
}

import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../types/device';
import type { EncryptedRecord } from '../../types/storage';
import { AppError } from '../../utils/errors/AppError';
import { ListenerSet } from '../../utils/ListenerSet';
import { RECORD_FORMAT_VERSION, type RecordCipher, type UnreadableReason } from './RecordCipher';
import type { RecordTable } from './RecordTable';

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
  /** Stored records that cannot be shown. They are kept untouched. */
  unreadableReasonsById: ReadonlyMap<string, UnreadableReason>;
}

export interface CollectionBackend {
  table: RecordTable;
  cipher: RecordCipher;
  clock: Clock;
  commitLocalChanges(encryptChanges: () => Promise<EncryptedRecord[]>): Promise<void>;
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

  private writeNextVersions(changes: { id: string; value: Value | null }[]): Promise<void> {
    return this.backend.commitLocalChanges(async () => {
      const storedById = await this.backend.table.findRecords(changes.map(({ id }) => id));
      return Promise.all(
        changes.map(({ id, value }) => this.encryptNextVersion(id, value, storedById.get(id))),
      );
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

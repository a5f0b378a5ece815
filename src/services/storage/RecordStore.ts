import pLimit from 'p-limit';
import type { z } from 'zod';
import type { Clock } from '../../types/device';
import type { EncryptedRecord } from '../../types/storage';
import { ListenerSet } from '../../utils/ListenerSet';
import type { RecordCipher, UnreadableReason } from './RecordCipher';
import { RecordCollection } from './RecordCollection';
import type { CollectionBackend, Identified } from './RecordCollection';
import type { LocalChanges, RecordTable } from './RecordTable';

/** The collections of synced records, and the lock that orders all writes to them. */
export class RecordStore implements CollectionBackend {
  private readonly collections: RecordCollection<Identified>[] = [];
  private readonly writeQueue = pLimit(1);
  private readonly localChangeListeners = new ListenerSet();
  readonly subscribeToLocalChanges = this.localChangeListeners.subscribe;
  private readonly collectionListeners = new ListenerSet();
  /** The listener runs whenever the state of any collection changes. */
  readonly subscribeToCollections = this.collectionListeners.subscribe;

  constructor(
    readonly table: RecordTable,
    readonly cipher: RecordCipher,
    readonly clock: Clock,
  ) {}

  /** Loads the records of `type`. Each type is opened once, at launch. */
  async openCollection<Value extends Identified>(
    type: string,
    schema: z.ZodType<Value>,
  ): Promise<RecordCollection<Value>> {
    const collection = new RecordCollection(type, schema, this);
    await collection.applyStoredRecords(await this.table.listRecords(type));
    collection.store.subscribe(() => this.collectionListeners.emit());
    this.collections.push(collection);
    return collection;
  }

  listCollections(): readonly RecordCollection<Identified>[] {
    return this.collections;
  }

  findCollection(type: string): RecordCollection<Identified> | undefined {
    return this.collections.find(collection => collection.type === type);
  }

  countUnreadableRecords(reason: UnreadableReason): number {
    return this.collections.reduce(
      (total, collection) => total + collection.countUnreadableRecords(reason),
      0,
    );
  }

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.writeQueue(task);
  }

  /** Stores what `encryptChanges` resolves in one transaction. No other write runs in between. */
  commitLocalChanges(encryptChanges: () => Promise<LocalChanges>): Promise<void> {
    return this.runExclusive(async () => {
      const { records, fallbacks = [] } = await encryptChanges();
      await this.table.writeLocalChanges({ records, fallbacks });
      const unreadableById = await this.table.findRecords(fallbacks.map(({ id }) => id));
      await this.applyStoredRecords([...records, ...unreadableById.values()]);
      this.localChangeListeners.emit();
    });
  }

  /** Hands each record to its collection. A record of an unknown type stays in SQLite only. */
  async applyStoredRecords(records: EncryptedRecord[]): Promise<void> {
    for (const type of new Set(records.map(record => record.type))) {
      await this.findCollection(type)?.applyStoredRecords(
        records.filter(record => record.type === type),
      );
    }
  }

  /** Opens the records whose master key has arrived since they were loaded. */
  retryWaitingRecords(): Promise<void> {
    return this.runExclusive(async () => {
      const waitingIds = this.collections
        .flatMap(({ store }) => [...store.getState().unreadableReasonsById])
        .filter(([, reason]) => reason === 'waitingForKey')
        .map(([id]) => id);
      const waitingRecords = [...(await this.table.findRecords(waitingIds)).values()];
      for (const masterKeyId of new Set(waitingRecords.map(record => record.masterKeyId))) {
        if (await this.cipher.isKeyAvailable(masterKeyId)) {
          await this.applyStoredRecords(
            waitingRecords.filter(record => record.masterKeyId === masterKeyId),
          );
        }
      }
    });
  }
}

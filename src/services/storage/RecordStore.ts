import pLimit from 'p-limit';
import type { z } from 'zod';
import type { Clock } from '../../types/device';
import { ListenerSet } from '../../utils/ListenerSet';
import type { RecordCipher } from './RecordCipher';
import { RecordCollection } from './RecordCollection';
import type { CollectionBackend, Identified } from './RecordCollection';
import type { RecordTable } from './RecordTable';

/** The collections of synced records, and the lock that orders all writes to them. */
export class RecordStore implements CollectionBackend {
  private readonly collections: RecordCollection<Identified>[] = [];
  private readonly writeQueue = pLimit(1);
  private readonly localChangeListeners = new ListenerSet();
  readonly subscribeToLocalChanges = this.localChangeListeners.subscribe;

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
    this.collections.push(collection);
    return collection;
  }

  listCollections(): readonly RecordCollection<Identified>[] {
    return this.collections;
  }

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.writeQueue(task);
  }

  notifyLocalChange(): void {
    this.localChangeListeners.emit();
  }
}

import { useStore } from 'zustand';
import type { Identified, RecordCollection } from '../services/storage/RecordCollection';

export function useRecords<Value extends Identified>(collection: RecordCollection<Value>): Value[] {
  return useStore(collection.store, state => state.items);
}

export function useRecord<Value extends Identified>(
  collection: RecordCollection<Value>,
  id: string | null | undefined,
): Value | undefined {
  return useStore(collection.store, state => (id ? state.itemsById.get(id) : undefined));
}

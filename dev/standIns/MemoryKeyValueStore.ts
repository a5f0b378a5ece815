import type { KeyValueStore } from '../../src/types/storage';

export class MemoryKeyValueStore implements KeyValueStore {
  constructor(
    readonly items = new Map<string, string>(),
    private readonly onWrite: () => Promise<void> = async () => {},
  ) {}

  async getAllItems(): Promise<Record<string, string>> {
    return Object.fromEntries(this.items);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    await this.onWrite();
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
    await this.onWrite();
  }
}

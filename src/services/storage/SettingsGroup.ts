import pLimit from 'p-limit';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../types/storage';

/**
 * Related device settings, stored as one unencrypted JSON item. They do not sync, and hold no
 * secret, hostname or path. Every field of `schema` needs a default.
 */
export class SettingsGroup<Values extends object> {
  readonly store: StoreApi<Values>;
  private readonly writeQueue = pLimit(1);

  constructor(
    private readonly key: string,
    private readonly schema: z.ZodType<Values>,
    storedJson: string | undefined,
    private readonly keyValueStore: KeyValueStore,
  ) {
    this.store = createStore(() => schema.parse(JSON.parse(storedJson ?? '{}')));
  }

  getValues(): Values {
    return this.store.getState();
  }

  /** The state changes at once. The promise resolves when the change is stored. */
  async updateValues(changes: Partial<Values>): Promise<void> {
    const values = this.schema.parse({ ...this.getValues(), ...changes });
    const write = this.writeQueue(() =>
      this.keyValueStore.setItem(this.key, JSON.stringify(values)),
    );
    this.store.setState(values, true);
    await write;
  }
}

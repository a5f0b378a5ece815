import pLimit from 'p-limit';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../types/storage';

function parseJsonOrNull(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/**
 * Related device settings, stored as one unencrypted JSON item. They do not sync, and hold no
 * secret, hostname or path. Every field of `schema` needs a default, and an item that `schema`
 * rejects loads as the defaults.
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
    const storedValues = schema.safeParse(parseJsonOrNull(storedJson ?? '{}')).data;
    this.store = createStore(() => storedValues ?? schema.parse({}));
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

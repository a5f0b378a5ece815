import type { Keychain } from '../../src/types/storage';

export class FakeKeychain implements Keychain {
  /** While set, every call rejects with it. */
  failure: Error | null = null;

  constructor(
    readonly items = new Map<string, string>(),
    private readonly onWrite: () => Promise<void> = async () => {},
  ) {}

  async getSecret(name: string): Promise<string | null> {
    this.throwIfFailing();
    return this.items.get(name) ?? null;
  }

  async setSecret(name: string, value: string): Promise<void> {
    this.throwIfFailing();
    this.items.set(name, value);
    await this.onWrite();
  }

  /** Simulates iCloud Keychain delivering the items of another device. */
  receiveItems(source: FakeKeychain): void {
    source.items.forEach((value, name) => this.items.set(name, value));
  }

  private throwIfFailing(): void {
    if (this.failure) {
      throw this.failure;
    }
  }
}

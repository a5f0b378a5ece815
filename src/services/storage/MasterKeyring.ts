import type { PlatformServices } from '../../types/platformServices';
import { decodeBase64, encodeBase64 } from '../../utils/bytes';
import { AppError } from '../../utils/errors/AppError';
import { AES_KEY_BYTES, AesGcmKey } from './aesGcm';

const ACTIVE_KEY_ID_ITEM = 'activeMasterKeyId';

type KeyringPlatform = Pick<PlatformServices, 'crypto' | 'keychain' | 'keyValueStore'>;

function getKeychainItemName(masterKeyId: string): string {
  return `masterKey.${masterKeyId}`;
}

function throwKeychainError(cause: unknown): never {
  throw new AppError('keychainUnavailable', 'keychain access failed', { cause });
}

async function readKey(platform: KeyringPlatform, masterKeyId: string): Promise<AesGcmKey | null> {
  const encodedKey = await platform.keychain
    .getSecret(getKeychainItemName(masterKeyId))
    .catch(throwKeychainError);
  return encodedKey === null
    ? null
    : AesGcmKey.importBytes(platform.crypto, decodeBase64(encodedKey));
}

/**
 * The master keys. Each has a random ID and its own keychain item, and is never overwritten or
 * deleted, so a second device cannot replace the key of the first.
 */
export class MasterKeyring {
  private readonly keysById = new Map<string, Promise<AesGcmKey>>();

  private constructor(
    private readonly platform: KeyringPlatform,
    readonly activeKeyId: string,
    /** The key that encrypts everything written on this device. */
    readonly activeKey: AesGcmKey,
  ) {
    this.keysById.set(activeKeyId, Promise.resolve(activeKey));
  }

  /** Creates the active key if it is missing. A keychain error rejects and creates nothing. */
  static async open(platform: KeyringPlatform): Promise<MasterKeyring> {
    const storedKeyId = (await platform.keyValueStore.getAllItems())[ACTIVE_KEY_ID_ITEM];
    const storedKey = storedKeyId ? await readKey(platform, storedKeyId) : null;
    if (storedKey) {
      return new MasterKeyring(platform, storedKeyId, storedKey);
    }
    const keyId = platform.crypto.randomUUID();
    const keyBytes = platform.crypto.getRandomValues(new Uint8Array(AES_KEY_BYTES));
    await platform.keychain
      .setSecret(getKeychainItemName(keyId), encodeBase64(keyBytes))
      .catch(throwKeychainError);
    await platform.keyValueStore.setItem(ACTIVE_KEY_ID_ITEM, keyId);
    return new MasterKeyring(
      platform,
      keyId,
      await AesGcmKey.importBytes(platform.crypto, keyBytes),
    );
  }

  /** Rejects with `masterKeyMissing` until iCloud Keychain has delivered the key. */
  getKey(masterKeyId: string): Promise<AesGcmKey> {
    // The promise is cached, so that records which decrypt together share one keychain read.
    const key = this.keysById.get(masterKeyId) ?? this.loadKey(masterKeyId);
    this.keysById.set(masterKeyId, key);
    key.catch(() => this.keysById.delete(masterKeyId));
    return key;
  }

  private async loadKey(masterKeyId: string): Promise<AesGcmKey> {
    const key = await readKey(this.platform, masterKeyId);
    if (!key) {
      throw new AppError('masterKeyMissing', `master key ${masterKeyId} is not in the keychain`);
    }
    return key;
  }
}

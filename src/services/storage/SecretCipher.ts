import type { MasterKeyring } from './MasterKeyring';

const ASSOCIATED_DATA = 'secret';

/**
 * Encrypts the record fields whose names end in `Enc`, as `<masterKeyId>:<ciphertext>`.
 * They stay encrypted in stores, and are decrypted at the moment of use.
 */
export class SecretCipher {
  constructor(private readonly keyring: MasterKeyring) {}

  async encryptSecret(secret: string): Promise<string> {
    const ciphertext = await this.keyring.activeKey.encryptText(secret, ASSOCIATED_DATA);
    return `${this.keyring.activeKeyId}:${ciphertext}`;
  }

  async decryptSecret(encryptedSecret: string): Promise<string> {
    const [masterKeyId, ciphertext] = encryptedSecret.split(':');
    const key = await this.keyring.getKey(masterKeyId);
    return key.decryptText(ciphertext, ASSOCIATED_DATA);
  }
}

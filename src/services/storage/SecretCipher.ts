import type { MasterKeyring } from './MasterKeyring';

const ASSOCIATED_DATA = 'secret';

async function mapSecretFields<Value extends object>(
  value: Value,
  mapSecret: (text: string) => Promise<string>,
): Promise<Value> {
  const mappedFields: Record<string, string> = {};
  for (const [name, fieldValue] of Object.entries(value)) {
    if (name.endsWith('Enc') && typeof fieldValue === 'string') {
      mappedFields[name] = await mapSecret(fieldValue);
    }
  }
  return { ...value, ...mappedFields };
}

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

  encryptFields<Value extends object>(value: Value): Promise<Value> {
    return mapSecretFields(value, secret => this.encryptSecret(secret));
  }

  decryptFields<Value extends object>(value: Value): Promise<Value> {
    return mapSecretFields(value, encryptedSecret => this.decryptSecret(encryptedSecret));
  }
}

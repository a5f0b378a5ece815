import type { CryptoKeyHandle, WebCrypto } from '../../types/crypto';
import {
  concatenateBytes,
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
} from '../../utils/bytes';
import { AppError } from '../../utils/errors/AppError';

export const AES_KEY_BYTES = 32;
const NONCE_BYTES = 12;

/** An AES-256-GCM key. Its ciphertexts are base64 of the nonce, the encrypted text and the tag. */
export class AesGcmKey {
  private constructor(
    private readonly crypto: WebCrypto,
    private readonly handle: CryptoKeyHandle,
  ) {}

  static async importBytes(crypto: WebCrypto, keyBytes: Uint8Array): Promise<AesGcmKey> {
    const handle = await crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, [
      'encrypt',
      'decrypt',
    ]);
    return new AesGcmKey(crypto, handle);
  }

  async encryptText(plaintext: string, associatedData: string): Promise<string> {
    const nonce = this.crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const encrypted = await this.crypto.subtle.encrypt(
      { name: 'AES-GCM', iv: nonce, additionalData: encodeUtf8(associatedData) },
      this.handle,
      encodeUtf8(plaintext),
    );
    return encodeBase64(concatenateBytes([nonce, new Uint8Array(encrypted)]));
  }

  /** Rejects with `decryptionFailed` if the key, `ciphertext` or `associatedData` differs. */
  async decryptText(ciphertext: string, associatedData: string): Promise<string> {
    try {
      const bytes = decodeBase64(ciphertext);
      const decrypted = await this.crypto.subtle.decrypt(
        {
          name: 'AES-GCM',
          iv: bytes.slice(0, NONCE_BYTES),
          additionalData: encodeUtf8(associatedData),
        },
        this.handle,
        bytes.slice(NONCE_BYTES),
      );
      return decodeUtf8(new Uint8Array(decrypted));
    } catch (cause) {
      throw new AppError('decryptionFailed', 'AES-GCM authentication failed', { cause });
    }
  }
}

/** An imported key. Only the implementation that created it can use it. */
export type CryptoKeyHandle = object;

export interface AesGcmParameters {
  name: 'AES-GCM';
  iv: Uint8Array;
  additionalData: Uint8Array;
}

export interface Pbkdf2Parameters {
  name: 'PBKDF2';
  hash: 'SHA-256';
  salt: Uint8Array;
  iterations: number;
}

/** The subset of Web Crypto that the app uses. */
export interface WebCrypto {
  randomUUID(): string;
  getRandomValues(bytes: Uint8Array): Uint8Array;
  subtle: {
    importKey(
      format: 'raw',
      keyData: Uint8Array,
      algorithm: { name: 'AES-GCM' | 'PBKDF2' },
      extractable: false,
      usages: ('encrypt' | 'decrypt' | 'deriveBits')[],
    ): Promise<CryptoKeyHandle>;
    encrypt(
      algorithm: AesGcmParameters,
      key: CryptoKeyHandle,
      data: Uint8Array,
    ): Promise<ArrayBuffer>;
    decrypt(
      algorithm: AesGcmParameters,
      key: CryptoKeyHandle,
      data: Uint8Array,
    ): Promise<ArrayBuffer>;
    deriveBits(
      algorithm: Pbkdf2Parameters,
      key: CryptoKeyHandle,
      bitCount: number,
    ): Promise<ArrayBuffer>;
    digest(algorithm: 'SHA-256', data: Uint8Array): Promise<ArrayBuffer>;
  };
}

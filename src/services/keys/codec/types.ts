/** The members of a private JSON Web Key that the codec reads. */
export type PrivateJwk = Partial<
  Record<'crv' | 'x' | 'y' | 'd' | 'n' | 'e' | 'p' | 'q' | 'qi', string>
>;

/** The calls that both `node:crypto` and react-native-quick-crypto implement. */
export interface KeyCrypto {
  randomBytes(byteCount: number): Uint8Array;
  createHash(algorithm: string): { update(data: Uint8Array): { digest(): Uint8Array } };
  createDecipheriv(
    algorithm: string,
    key: Uint8Array,
    iv: Uint8Array,
  ): { setAutoPadding(isEnabled: boolean): unknown; update(data: Uint8Array): Uint8Array };
  createECDH(curveName: string): {
    setPrivateKey(scalar: string, encoding: 'hex'): void;
    getPublicKey(encoding: 'hex'): unknown;
  };
  createPrivateKey(input: { key: string; format: 'pem'; passphrase?: string }): PrivateKeyObject;
}

export interface PrivateKeyObject {
  readonly asymmetricKeyType?: string;
  export(options: { format: 'jwk' }): PrivateJwk;
}

export type Argon2Variant = 'argon2d' | 'argon2i' | 'argon2id';

/** react-native-quick-crypto's `argon2`, which runs on another thread. Node 20 has none. */
export type NativeArgon2 = (
  variant: Argon2Variant,
  parameters: {
    message: Uint8Array;
    nonce: Uint8Array;
    parallelism: number;
    tagLength: number;
    memory: number;
    passes: number;
  },
  callback: (error: Error | null, derivedKey: Uint8Array) => void,
) => void;

export interface ImportContext {
  crypto: KeyCrypto;
  nativeArgon2?: NativeArgon2;
  passphrase?: string;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface EcdsaCurve {
  sshName: string;
  jwkName: string;
  openSslName: string;
}

export interface Ed25519Key {
  type: 'ed25519';
  publicPoint: Uint8Array;
  seed: Uint8Array;
}

/** The members have the names of RFC 8017; `qInv` is the inverse of `q` modulo `p`. */
export interface RsaKey {
  type: 'rsa';
  n: bigint;
  e: bigint;
  d: bigint;
  p: bigint;
  q: bigint;
  qInv: bigint;
}

export interface EcdsaKey {
  type: 'ecdsa';
  curve: EcdsaCurve;
  /** Uncompressed: 0x04, x, y. */
  publicPoint: Uint8Array;
  scalar: bigint;
}

export type PrivateKey = Ed25519Key | RsaKey | EcdsaKey;

export type PublicKey =
  Omit<Ed25519Key, 'seed'> | Pick<RsaKey, 'type' | 'n' | 'e'> | Omit<EcdsaKey, 'scalar'>;

export interface DecodedKey {
  key: PrivateKey;
  comment: string;
}

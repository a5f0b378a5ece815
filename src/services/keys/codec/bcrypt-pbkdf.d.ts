declare module 'bcrypt-pbkdf' {
  /** Writes one 32-byte bcrypt hash of two SHA-512 digests to `output`. */
  export function hash(
    passwordDigest: Uint8Array,
    saltDigest: Uint8Array,
    output: Uint8Array,
  ): void;
}

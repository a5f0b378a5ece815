import { hash as writeBcryptHash } from 'bcrypt-pbkdf';
import { concatenateBytes, encodeUtf8 } from '../../../utils/bytes';
import { AppError } from '../../../utils/errors/AppError';
import { waitForDelay } from '../../../utils/waitForDelay';
import type { ImportContext, KeyCrypto } from './types';
import { encodeFields } from './wireFormat';

/** ssh-keygen's default is 16 or 24 rounds, and hardening guides suggest 100. */
const MAX_BCRYPT_ROUNDS = 1000;
const BCRYPT_HASH_BYTES = 32;

export function requirePassphrase({ passphrase }: ImportContext): string {
  if (!passphrase) {
    throw new AppError('keyPassphraseRequired', 'key is encrypted and passphrase is empty');
  }
  return passphrase;
}

export function calculateDigest(
  crypto: KeyCrypto,
  algorithm: string,
  ...chunks: Uint8Array[]
): Uint8Array {
  return Uint8Array.from(crypto.createHash(algorithm).update(concatenateBytes(chunks)).digest());
}

/** Checks neither padding nor an authentication tag; callers validate the decrypted key instead. */
export function decryptBlocks(
  crypto: KeyCrypto,
  cipher: { algorithm: string; key: Uint8Array; iv: Uint8Array },
  ciphertext: Uint8Array,
): Uint8Array {
  const decipher = crypto.createDecipheriv(cipher.algorithm, cipher.key, cipher.iv);
  decipher.setAutoPadding(false);
  return Uint8Array.from(decipher.update(ciphertext));
}

/** OpenBSD's bcrypt_pbkdf. Unlike the library's own loop, it yields after each hash. */
export async function deriveBcryptKey(
  context: ImportContext,
  { salt, roundCount }: { salt: Uint8Array; roundCount: number },
  byteCount: number,
): Promise<Uint8Array> {
  if (roundCount > MAX_BCRYPT_ROUNDS) {
    throw new AppError(
      'keyDerivationTooCostly',
      `bcrypt roundCount ${roundCount} exceeds ${MAX_BCRYPT_ROUNDS}`,
    );
  }
  const { crypto } = context;
  const passphraseDigest = calculateDigest(
    crypto,
    'sha512',
    encodeUtf8(requirePassphrase(context)),
  );
  const blockCount = Math.ceil(byteCount / BCRYPT_HASH_BYTES);
  const output = new Uint8Array(blockCount * BCRYPT_HASH_BYTES);
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex += 1) {
    let roundSalt = concatenateBytes([salt, encodeFields([blockIndex + 1])]);
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
      await waitForDelay(0);
      const roundHash = new Uint8Array(BCRYPT_HASH_BYTES);
      writeBcryptHash(passphraseDigest, calculateDigest(crypto, 'sha512', roundSalt), roundHash);
      // The blocks are interleaved in the output, byte by byte.
      roundHash.forEach((byte, byteIndex) => {
        output[byteIndex * blockCount + blockIndex] ^= byte;
      });
      roundSalt = roundHash;
      reportProgress(
        context,
        (blockIndex * roundCount + roundIndex + 1) / (blockCount * roundCount),
      );
    }
  }
  return output.subarray(0, byteCount);
}

export function reportProgress({ onProgress, signal }: ImportContext, fraction: number): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'key derivation was aborted');
  }
  onProgress?.(fraction);
}

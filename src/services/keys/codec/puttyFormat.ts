import { fromHex } from '@exodus/bytes/hex.js';
import { z } from 'zod';
import { concatenateBytes, encodeUtf8 } from '../../../utils/bytes';
import { AppError } from '../../../utils/errors/AppError';
import { deriveArgon2Key, type Argon2Parameters } from './argon2';
import { calculateDigest, decryptBlocks, requirePassphrase } from './keyDecryption';
import { decodeBase64Lines } from './keyText';
import { assertKeyConsistent, ED25519_SEED_BYTES } from './keyValidation';
import { decodePublicKeyBlob } from './publicKeyBlob';
import type { DecodedKey, ImportContext, PrivateKey, PublicKey } from './types';
import { encodeFields, WireReader } from './wireFormat';

// Appendix C of the PuTTY manual specifies this format.

const AES_KEY_BYTES = 32;
const AES_BLOCK_BYTES = 16;
const MAC_KEY_BYTES = 32;
const BYTES_PER_LINE = 48;

// No pattern relies on line breaks, which pasting may have replaced or removed.
const VERSION_PATTERN = /^PuTTY-User-Key-File-([23]):/;
const COMMENT_PATTERN = /Comment:(.*?)(?:$|Public-Lines:)/m;
const PUBLIC_LINES_PATTERN = /Public-Lines:([^:]*?)(?:Key-Derivation|Private-Lines):/;
const PRIVATE_LINES_PATTERN = /Private-Lines:([^:]*?)Private-MAC:/;

/**
 * Validates the private values against the public key instead of checking Private-MAC. The MAC
 * also covers the comment, whose bytes change when the text is pasted or its encoding converted.
 */
export async function decodePuttyKey(context: ImportContext, text: string): Promise<DecodedKey> {
  const version = VERSION_PATTERN.exec(text)?.[1];
  if (!version) {
    throw new AppError('keyFormatUnsupported', 'PuTTY key version must be 2 or 3');
  }
  const publicKey = decodePublicKeyBlob(readBlob(text, PUBLIC_LINES_PATTERN));
  const storedBlob = readBlob(text, PRIVATE_LINES_PATTERN);
  const isEncrypted = readHeader(text, 'Encryption') !== 'none';
  const privateBlob = isEncrypted
    ? await decryptBlob(context, text, version, storedBlob)
    : storedBlob;
  try {
    const key = readPrivateFields(new WireReader(privateBlob), publicKey);
    assertKeyConsistent(context.crypto, key);
    return { key, comment: COMMENT_PATTERN.exec(text)?.[1] ?? '' };
  } catch (cause) {
    throw isEncrypted
      ? new AppError('keyPassphraseWrong', 'decrypted blob is not the private key', { cause })
      : cause;
  }
}

function readHeader(text: string, name: string): string {
  const match = new RegExp(`${name}:\\s*([\\w-]+?)(?=[^\\w-]|Comment:|Argon2-|Private-)`).exec(
    text,
  );
  if (!match) {
    throw new AppError('keyTruncated', `PuTTY key has no ${name} header`);
  }
  return match[1];
}

function readBlob(text: string, pattern: RegExp): Uint8Array {
  const match = pattern.exec(text);
  if (!match) {
    throw new AppError('keyTruncated', `PuTTY key does not match ${pattern.source}`);
  }
  // The base64 is padded to groups of 4 characters, so the remainder is the line count.
  const characters = match[1].replace(/[^A-Za-z0-9+/=]/g, '');
  const declaredLineCount = characters.slice(0, characters.length % 4);
  const blob = decodeBase64Lines(characters.slice(declaredLineCount.length));
  const lineCount = Math.ceil(blob.length / BYTES_PER_LINE);
  if (lineCount !== Number(declaredLineCount)) {
    throw new AppError('keyTruncated', `lineCount ${lineCount} differs from its header`);
  }
  return blob;
}

async function decryptBlob(
  context: ImportContext,
  text: string,
  version: string,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  const cipherName = readHeader(text, 'Encryption');
  if (cipherName !== 'aes256-cbc') {
    throw new AppError('keyFormatUnsupported', `unsupported PuTTY cipher ${cipherName}`);
  }
  if (ciphertext.length % AES_BLOCK_BYTES !== 0) {
    throw new AppError(
      'keyTruncated',
      `ciphertext of ${ciphertext.length} bytes ends inside a block`,
    );
  }
  const secret =
    version === '2' ? deriveVersion2Secret(context) : await deriveVersion3Secret(context, text);
  return decryptBlocks(context.crypto, { algorithm: 'aes-256-cbc', ...secret }, ciphertext);
}

interface CipherSecret {
  key: Uint8Array;
  iv: Uint8Array;
}

function deriveVersion2Secret(context: ImportContext): CipherSecret {
  const passphrase = encodeUtf8(requirePassphrase(context));
  const digests = [0, 1].map(counter =>
    calculateDigest(context.crypto, 'sha1', encodeFields([counter]), passphrase),
  );
  return {
    key: concatenateBytes(digests).subarray(0, AES_KEY_BYTES),
    iv: new Uint8Array(AES_BLOCK_BYTES),
  };
}

async function deriveVersion3Secret(context: ImportContext, text: string): Promise<CipherSecret> {
  const ivEndIndex = AES_KEY_BYTES + AES_BLOCK_BYTES;
  const derived = await deriveArgon2Key(
    context,
    readArgon2Parameters(text),
    ivEndIndex + MAC_KEY_BYTES,
  );
  return {
    key: derived.subarray(0, AES_KEY_BYTES),
    iv: derived.subarray(AES_KEY_BYTES, ivEndIndex),
  };
}

/** The lower bounds are those of RFC 9106, section 3.1. */
const argon2ParametersSchema = z
  .object({
    variant: z.enum(['argon2d', 'argon2i', 'argon2id']),
    salt: z
      .string()
      .regex(/^([0-9a-f]{2}){8,64}$/i)
      .transform(hex => fromHex(hex)),
    memoryKib: z.coerce.number().int(),
    passCount: z.coerce.number().int().min(1),
    laneCount: z.coerce.number().int().min(1),
  })
  .refine(({ memoryKib, laneCount }) => memoryKib >= 8 * laneCount);

function readArgon2Parameters(text: string): Argon2Parameters {
  const result = argon2ParametersSchema.safeParse({
    variant: readHeader(text, 'Key-Derivation').toLowerCase(),
    salt: readHeader(text, 'Argon2-Salt'),
    memoryKib: readHeader(text, 'Argon2-Memory'),
    passCount: readHeader(text, 'Argon2-Passes'),
    laneCount: readHeader(text, 'Argon2-Parallelism'),
  });
  if (!result.success) {
    throw new AppError('keyCorrupted', 'Argon2 parameters are invalid', { cause: result.error });
  }
  return result.data;
}

function readPrivateFields(reader: WireReader, publicKey: PublicKey): PrivateKey {
  switch (publicKey.type) {
    case 'ed25519': {
      // PuTTY treats the seed as a little-endian integer, and old versions drop its final zeros.
      const seed = new Uint8Array(ED25519_SEED_BYTES);
      seed.set(reader.readBytes());
      return { ...publicKey, seed };
    }
    case 'rsa':
      return {
        ...publicKey,
        d: reader.readMpint(),
        p: reader.readMpint(),
        q: reader.readMpint(),
        qInv: reader.readMpint(),
      };
    case 'ecdsa':
      return { ...publicKey, scalar: reader.readMpint() };
  }
}

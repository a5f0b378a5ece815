import { concatenateBytes, decodeUtf8, encodeUtf8 } from '../../../utils/bytes';
import { AppError } from '../../../utils/errors/AppError';
import { decryptBlocks, deriveBcryptKey } from './keyDecryption';
import { encodePemBlock } from './keyText';
import { assertKeyConsistent, ED25519_SEED_BYTES } from './keyValidation';
import { decodePublicKeyBlob, encodePublicKeyBlob, getAlgorithmName } from './publicKeyBlob';
import type { DecodedKey, ImportContext, PrivateKey, PublicKey } from './types';
import { encodeFields, WireReader } from './wireFormat';
import type { WireField } from './wireFormat';

// OpenSSH's PROTOCOL.key specifies this format.

export const OPENSSH_PEM_LABEL = 'OPENSSH PRIVATE KEY';
const MAGIC = 'openssh-key-v1\0';
const UNENCRYPTED_BLOCK_BYTES = 8;
/** The check integers only detect a wrong passphrase, so an unencrypted key can use any value. */
const UNENCRYPTED_CHECK_INTEGER = 0;
/** OpenSSL's ChaCha20 IV for block counter 1 and nonce 0, where OpenSSH's payload starts. */
const CHACHA20_IV = Uint8Array.of(1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0);

/** Every cipher that `ssh-keygen -Z` accepts. */
const CIPHERS_BY_NAME = new Map([
  ['aes128-ctr', { algorithm: 'aes-128-ctr', keyBytes: 16, derivedBytes: 32 }],
  ['aes192-ctr', { algorithm: 'aes-192-ctr', keyBytes: 24, derivedBytes: 40 }],
  ['aes256-ctr', { algorithm: 'aes-256-ctr', keyBytes: 32, derivedBytes: 48 }],
  ['aes128-cbc', { algorithm: 'aes-128-cbc', keyBytes: 16, derivedBytes: 32 }],
  ['aes192-cbc', { algorithm: 'aes-192-cbc', keyBytes: 24, derivedBytes: 40 }],
  ['aes256-cbc', { algorithm: 'aes-256-cbc', keyBytes: 32, derivedBytes: 48 }],
  ['3des-cbc', { algorithm: 'des-ede3-cbc', keyBytes: 24, derivedBytes: 32 }],
  ['aes128-gcm@openssh.com', { algorithm: 'aes-128-gcm', keyBytes: 16, derivedBytes: 28 }],
  ['aes256-gcm@openssh.com', { algorithm: 'aes-256-gcm', keyBytes: 32, derivedBytes: 44 }],
  ['chacha20-poly1305@openssh.com', { algorithm: 'chacha20', keyBytes: 32, derivedBytes: 64 }],
]);

interface Encryption {
  cipherName: string;
  kdfName: string;
  kdfOptions: Uint8Array;
}

export async function decodeOpenSshKey(
  context: ImportContext,
  bytes: Uint8Array,
): Promise<DecodedKey> {
  if (decodeUtf8(bytes.subarray(0, MAGIC.length)) !== MAGIC) {
    throw new AppError('keyTruncated', 'key does not start with openssh-key-v1');
  }
  const reader = new WireReader(bytes.subarray(MAGIC.length));
  const encryption = {
    cipherName: reader.readText(),
    kdfName: reader.readText(),
    kdfOptions: reader.readBytes(),
  };
  const keyCount = reader.readUint32();
  if (keyCount !== 1) {
    throw new AppError('keyCorrupted', `keyCount must be 1, received ${keyCount}`);
  }
  const publicBlob = reader.readBytes();
  const storedSection = reader.readBytes();
  const publicKey = decodePublicKeyBlob(publicBlob);

  const isEncrypted = encryption.cipherName !== 'none';
  const section = new WireReader(
    isEncrypted ? await decryptSection(context, encryption, storedSection) : storedSection,
  );
  const [firstCheck, secondCheck] = [section.readUint32(), section.readUint32()];
  if (firstCheck !== secondCheck) {
    throw new AppError(
      isEncrypted ? 'keyPassphraseWrong' : 'keyCorrupted',
      'check integers differ',
    );
  }
  if (section.readText() !== getAlgorithmName(publicKey)) {
    throw new AppError('keyCorrupted', 'private and public algorithm names differ');
  }
  const key = readPrivateFields(section, publicKey);
  assertKeyConsistent(context.crypto, key);
  return { key, comment: section.readText() };
}

async function decryptSection(
  context: ImportContext,
  { cipherName, kdfName, kdfOptions }: Encryption,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  const cipher = CIPHERS_BY_NAME.get(cipherName);
  if (!cipher || kdfName !== 'bcrypt') {
    throw new AppError('keyFormatUnsupported', 'cipherName or kdfName is unsupported');
  }
  const { algorithm, keyBytes, derivedBytes } = cipher;
  const options = new WireReader(kdfOptions);
  const parameters = { salt: options.readBytes(), roundCount: options.readUint32() };
  const derived = await deriveBcryptKey(context, parameters, derivedBytes);
  const key = derived.subarray(0, keyBytes);
  const iv = algorithm === 'chacha20' ? CHACHA20_IV : derived.subarray(keyBytes);
  return decryptBlocks(context.crypto, { algorithm, key, iv }, ciphertext);
}

function readPrivateFields(reader: WireReader, publicKey: PublicKey): PrivateKey {
  switch (publicKey.type) {
    case 'ed25519':
      return {
        type: 'ed25519',
        publicPoint: reader.readBytes(),
        seed: reader.readBytes().subarray(0, ED25519_SEED_BYTES),
      };
    case 'rsa':
      return {
        type: 'rsa',
        n: reader.readMpint(),
        e: reader.readMpint(),
        d: reader.readMpint(),
        qInv: reader.readMpint(),
        p: reader.readMpint(),
        q: reader.readMpint(),
      };
    case 'ecdsa':
      reader.readText(); // The curve name, which `publicKey` already holds.
      return { ...publicKey, publicPoint: reader.readBytes(), scalar: reader.readMpint() };
  }
}

function listPrivateFields(key: PrivateKey): WireField[] {
  switch (key.type) {
    case 'ed25519':
      return [key.publicPoint, concatenateBytes([key.seed, key.publicPoint])];
    case 'rsa':
      return [key.n, key.e, key.d, key.qInv, key.p, key.q];
    case 'ecdsa':
      return [key.curve.sshName, key.publicPoint, key.scalar];
  }
}

/** Returns the text of an unencrypted OpenSSH private key file. */
export function encodeOpenSshKey({ key, comment }: DecodedKey): string {
  const fields = encodeFields([
    UNENCRYPTED_CHECK_INTEGER,
    UNENCRYPTED_CHECK_INTEGER,
    getAlgorithmName(key),
    ...listPrivateFields(key),
    comment,
  ]);
  const paddedLength = Math.ceil(fields.length / UNENCRYPTED_BLOCK_BYTES) * UNENCRYPTED_BLOCK_BYTES;
  const padding = new Uint8Array(paddedLength - fields.length).map((_, index) => index + 1);
  const section = concatenateBytes([fields, padding]);
  const body = encodeFields(['none', 'none', '', 1, encodePublicKeyBlob(key), section]);
  return encodePemBlock(OPENSSH_PEM_LABEL, concatenateBytes([encodeUtf8(MAGIC), body]));
}

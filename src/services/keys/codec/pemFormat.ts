import { fromBase64any } from '@exodus/bytes/base64.js';
import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { concatenateBytes } from '../../../utils/bytes';
import { AppError } from '../../../utils/errors/AppError';
import { assertDerComplete, assertPkcs8EncryptionSupported } from './derInspection';
import { requirePassphrase } from './keyDecryption';
import { encodePemBlock } from './keyText';
import type { PemBlock } from './keyText';
import { assertKeyConsistent } from './keyValidation';
import { createUnsupportedTypeError, ECDSA_CURVES } from './publicKeyBlob';
import type { DecodedKey, ImportContext, PrivateJwk, PrivateKey, PrivateKeyObject } from './types';
import { decodeUnsignedInteger } from './wireFormat';

/** Older ciphers need OpenSSL's legacy provider, which is not loaded. */
const SUPPORTED_DEK_INFO_PATTERN = /^(AES-(128|192|256)|DES-EDE3)-CBC,/i;
const MIN_CIPHER_BLOCK_BYTES = 8;
const UNCOMPRESSED_POINT_PREFIX = Uint8Array.of(4);
/** DER as hex (RFC 8410, section 7): a SEQUENCE, the version, then the algorithm and the seed. */
const ED25519_PKCS8_VERSION_2_PATTERN = /^30(?:81)?..020101(300506032b657004220420.{64})/;
const ED25519_PKCS8_VERSION_1_HEADER = '302e020100';

/** Decodes a PKCS#1, SEC1 or PKCS#8 key. OpenSSL does the parsing and the decryption. */
export function decodePemKey(context: ImportContext, block: PemBlock): DecodedKey {
  assertBlockSupported(block);
  const key = convertKeyObject(parseBlock(context, block));
  assertKeyConsistent(context.crypto, key);
  return { key, comment: '' };
}

/** OpenSSL's errors do not tell these causes from a wrong passphrase. */
function assertBlockSupported({ label, dekInfo, bytes }: PemBlock): void {
  if (label === 'DSA PRIVATE KEY') {
    throw createUnsupportedTypeError('dsa');
  }
  if (dekInfo === undefined) {
    assertDerComplete(bytes);
  } else if (!SUPPORTED_DEK_INFO_PATTERN.test(dekInfo)) {
    throw new AppError('keyFormatUnsupported', `unsupported DEK-Info ${dekInfo}`);
  } else if (bytes.length % MIN_CIPHER_BLOCK_BYTES !== 0) {
    throw new AppError('keyTruncated', `ciphertext of ${bytes.length} bytes ends inside a block`);
  }
  if (label === 'ENCRYPTED PRIVATE KEY') {
    assertPkcs8EncryptionSupported(bytes);
  }
}

/** OpenSSL 3.0 rejects version 2, which appends the public key. Returns any other `der` unchanged. */
function convertPkcs8ToVersion1(der: Uint8Array): Uint8Array {
  const privateFields = ED25519_PKCS8_VERSION_2_PATTERN.exec(toHex(der))?.[1];
  return privateFields ? fromHex(ED25519_PKCS8_VERSION_1_HEADER + privateFields) : der;
}

function parseBlock(context: ImportContext, { label, dekInfo, bytes }: PemBlock): PrivateKeyObject {
  const isEncrypted = dekInfo !== undefined || label === 'ENCRYPTED PRIVATE KEY';
  const passphrase = isEncrypted ? requirePassphrase(context) : undefined;
  const key = encodePemBlock(label, isEncrypted ? bytes : convertPkcs8ToVersion1(bytes), dekInfo);
  try {
    return context.crypto.createPrivateKey({ key, format: 'pem', passphrase });
  } catch (cause) {
    const code = isEncrypted ? 'keyPassphraseWrong' : 'keyCorrupted';
    throw new AppError(code, `createPrivateKey rejected the ${label}`, { cause });
  }
}

function convertKeyObject(keyObject: PrivateKeyObject): PrivateKey {
  const keyType = keyObject.asymmetricKeyType ?? 'unknown';
  const jwk = exportJwk(keyObject, keyType);
  const readBytes = (member: keyof PrivateJwk): Uint8Array => fromBase64any(jwk[member] ?? '');
  const readInteger = (member: keyof PrivateJwk): bigint =>
    decodeUnsignedInteger(readBytes(member));

  if (keyType === 'ed25519') {
    return { type: 'ed25519', publicPoint: readBytes('x'), seed: readBytes('d') };
  }
  if (keyType === 'rsa') {
    const [n, e, d, p, q, qInv] = (['n', 'e', 'd', 'p', 'q', 'qi'] as const).map(readInteger);
    return { type: 'rsa', n, e, d, p, q, qInv };
  }
  const curve = ECDSA_CURVES.find(({ jwkName }) => jwkName === jwk.crv);
  if (!curve) {
    throw createUnsupportedTypeError(keyType);
  }
  const publicPoint = concatenateBytes([UNCOMPRESSED_POINT_PREFIX, readBytes('x'), readBytes('y')]);
  return { type: 'ecdsa', curve, publicPoint, scalar: readInteger('d') };
}

function exportJwk(keyObject: PrivateKeyObject, keyType: string): PrivateJwk {
  try {
    return keyObject.export({ format: 'jwk' });
  } catch {
    // JWK can represent every type and curve that SSH uses.
    throw createUnsupportedTypeError(keyType);
  }
}

import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { fromBase64any } from '@exodus/bytes/base64.js';
import { concatenateBytes } from '../../../utils/bytes';
import { AppError } from '../../../utils/errors/AppError';
import { encodePemBlock } from './keyText';
import type { KeyCrypto, PrivateKey } from './types';
import { encodeUnsignedInteger } from './wireFormat';

export const ED25519_SEED_BYTES = 32;
/** The DER that precedes the seed in a PKCS#8 Ed25519 key (RFC 8410, section 10.3). */
const ED25519_PKCS8_PREFIX_HEX = '302e020100300506032b657004220420';

export function deriveEd25519PublicPoint(crypto: KeyCrypto, seed: Uint8Array): Uint8Array {
  const der = concatenateBytes([fromHex(ED25519_PKCS8_PREFIX_HEX), seed]);
  const keyObject = crypto.createPrivateKey({
    key: encodePemBlock('PRIVATE KEY', der),
    format: 'pem',
  });
  return fromBase64any(keyObject.export({ format: 'jwk' }).x ?? '');
}

/** Throws `keyCorrupted` unless the private values produce the public values. */
export function assertKeyConsistent(crypto: KeyCrypto, key: PrivateKey): void {
  let isConsistent: boolean;
  try {
    isConsistent = checkConsistency(crypto, key);
  } catch (cause) {
    throw new AppError('keyCorrupted', `${key.type} private values are out of range`, { cause });
  }
  if (!isConsistent) {
    throw new AppError('keyCorrupted', `${key.type} private values do not match the public key`);
  }
}

function checkConsistency(crypto: KeyCrypto, key: PrivateKey): boolean {
  switch (key.type) {
    case 'ed25519':
      return toHex(deriveEd25519PublicPoint(crypto, key.seed)) === toHex(key.publicPoint);
    case 'rsa': {
      const { n, e, d, p, q, qInv } = key;
      return (
        p * q === n &&
        (e * d) % (p - 1n) === 1n &&
        (e * d) % (q - 1n) === 1n &&
        (q * qInv) % p === 1n
      );
    }
    case 'ecdsa': {
      const ecdh = crypto.createECDH(key.curve.openSslName);
      ecdh.setPrivateKey(toHex(encodeUnsignedInteger(key.scalar)), 'hex');
      return ecdh.getPublicKey('hex') === toHex(key.publicPoint);
    }
  }
}

import type { SshKeyCodec, SshKeyPair } from '../../types/sshKey';
import { encodeBase64 } from '../../utils/bytes';
import { AppError } from '../../utils/errors/AppError';
import { calculateDigest } from './codec/keyDecryption';
import { extractKeyContainer } from './codec/keyText';
import { deriveEd25519PublicPoint, ED25519_SEED_BYTES } from './codec/keyValidation';
import { decodeOpenSshKey, encodeOpenSshKey, OPENSSH_PEM_LABEL } from './codec/openSshFormat';
import { decodePemKey } from './codec/pemFormat';
import { countModulusBits, encodePublicKeyBlob, getAlgorithmName } from './codec/publicKeyBlob';
import { decodePuttyKey } from './codec/puttyFormat';
import type { DecodedKey, ImportContext, KeyCrypto, NativeArgon2, PrivateKey } from './codec/types';

/** A 16,384-bit RSA key, the largest that OpenSSH accepts, takes 13 KB. */
export const MAX_KEY_TEXT_LENGTH = 64 * 1024;
/** OpenSSH refuses a shorter modulus. */
const MIN_RSA_BITS = 1024;
/** Keeps the `authorized_keys` line well below the 3,000 characters that Dropbear reads. */
const MAX_COMMENT_LENGTH = 200;

/**
 * `crypto` is `node:crypto` or react-native-quick-crypto. Without `nativeArgon2`, Argon2 runs in
 * JavaScript, which takes Hermes over 20 s for a default PuTTY key.
 */
export function createSshKeyCodec(crypto: KeyCrypto, nativeArgon2?: NativeArgon2): SshKeyCodec {
  return {
    async generateKey(comment) {
      const seed = Uint8Array.from(crypto.randomBytes(ED25519_SEED_BYTES));
      const publicPoint = deriveEd25519PublicPoint(crypto, seed);
      return encodeKeyPair(crypto, { key: { type: 'ed25519', publicPoint, seed }, comment });
    },

    async importKey(text, passphrase, onProgress, signal) {
      if (text.length > MAX_KEY_TEXT_LENGTH) {
        throw new AppError(
          'keyTooLarge',
          `text length ${text.length} exceeds ${MAX_KEY_TEXT_LENGTH}`,
        );
      }
      const decodedKey = await decodeKey(
        { crypto, nativeArgon2, passphrase, onProgress, signal },
        text,
      );
      assertKeySizeSupported(decodedKey.key);
      return encodeKeyPair(crypto, decodedKey);
    },
  };
}

async function decodeKey(context: ImportContext, text: string): Promise<DecodedKey> {
  const container = extractKeyContainer(text);
  if (container.format === 'putty') {
    return decodePuttyKey(context, container.text);
  }
  return container.block.label === OPENSSH_PEM_LABEL
    ? decodeOpenSshKey(context, container.block.bytes)
    : decodePemKey(context, container.block);
}

function assertKeySizeSupported(key: PrivateKey): void {
  if (key.type === 'rsa' && countModulusBits(key.n) < MIN_RSA_BITS) {
    throw new AppError('keyTypeUnsupported', `RSA modulus is shorter than ${MIN_RSA_BITS} bits`, {
      detail: 'This RSA key is shorter than 1,024 bits, which servers refuse.',
    });
  }
}

function encodeKeyPair(crypto: KeyCrypto, { key, comment: rawComment }: DecodedKey): SshKeyPair {
  const comment = sanitizeComment(rawComment);
  const publicBlob = encodePublicKeyBlob(key);
  const digest = encodeBase64(calculateDigest(crypto, 'sha256', publicBlob));
  return {
    type: key.type,
    publicKey: `${getAlgorithmName(key)} ${encodeBase64(publicBlob)} ${comment}`.trimEnd(),
    fingerprint: `SHA256:${digest.replace(/[=]+$/, '')}`,
    privateKey: encodeOpenSshKey({ key, comment }),
  };
}

/** A line break in the comment would add a second entry to `authorized_keys`. */
function sanitizeComment(comment: string): string {
  const singleLine = comment.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim();
  return [...singleLine].slice(0, MAX_COMMENT_LENGTH).join('');
}

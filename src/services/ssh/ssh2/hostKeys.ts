import type { ServerHostKeyAlgorithm } from 'ssh2';
import type { HostKey } from '../../../types/ssh';
import type { SshCrypto } from '../../../types/sshCrypto';

const LENGTH_PREFIX_BYTES = 4;

/** In order of preference. One RSA key can sign with three hashes. */
const ALGORITHMS_BY_KEY_TYPE = new Map<string, ServerHostKeyAlgorithm[]>([
  ['ssh-ed25519', ['ssh-ed25519']],
  ['ecdsa-sha2-nistp256', ['ecdsa-sha2-nistp256']],
  ['ecdsa-sha2-nistp384', ['ecdsa-sha2-nistp384']],
  ['ecdsa-sha2-nistp521', ['ecdsa-sha2-nistp521']],
  ['ssh-rsa', ['rsa-sha2-512', 'rsa-sha2-256', 'ssh-rsa']],
]);

/** Lists `preferredKeyType` first, so that a server with several keys presents the stored one. */
export function listHostKeyAlgorithms(preferredKeyType = ''): ServerHostKeyAlgorithm[] {
  const preferredAlgorithms = ALGORITHMS_BY_KEY_TYPE.get(preferredKeyType) ?? [];
  return [...new Set([preferredAlgorithms, ...ALGORITHMS_BY_KEY_TYPE.values()].flat())];
}

/** `keyBlob` is a public key in SSH wire format, which starts with its length-prefixed type. */
export function parseHostKey(keyBlob: Buffer, crypto: SshCrypto): HostKey {
  const typeEnd = LENGTH_PREFIX_BYTES + keyBlob.readUInt32BE(0);
  const digest = crypto.createHash('sha256').update(keyBlob).digest('base64');
  return {
    keyType: keyBlob.toString('latin1', LENGTH_PREFIX_BYTES, typeEnd),
    fingerprint: `SHA256:${digest.replace(/[=]+$/, '')}`,
  };
}

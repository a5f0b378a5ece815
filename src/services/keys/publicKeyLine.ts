import type { SshKey } from '../../types/sshKey';
import { decodeBase64 } from '../../utils/bytes';
import { countModulusBits, decodePublicKeyBlob } from './codec/publicKeyBlob';

export function splitPublicKeyLine(publicKey: string): {
  algorithm: string;
  base64: string;
  comment: string;
} {
  const [algorithm, base64, ...commentWords] = publicKey.split(' ');
  return { algorithm, base64, comment: commentWords.join(' ') };
}

/** Returns "Ed25519", "RSA 3072" or "ECDSA P-256". */
export function describeKeyType({ publicKey }: Pick<SshKey, 'publicKey'>): string {
  const key = decodePublicKeyBlob(decodeBase64(splitPublicKeyLine(publicKey).base64));
  switch (key.type) {
    case 'ed25519':
      return 'Ed25519';
    case 'rsa':
      return `RSA ${countModulusBits(key.n)}`;
    case 'ecdsa':
      return `ECDSA ${key.curve.jwkName}`;
  }
}

import { AppError } from '../../../utils/errors/AppError';
import type { EcdsaCurve, PublicKey } from './types';
import { encodeFields, WireReader } from './wireFormat';

export const ECDSA_CURVES: EcdsaCurve[] = [
  { sshName: 'nistp256', jwkName: 'P-256', openSslName: 'prime256v1' },
  { sshName: 'nistp384', jwkName: 'P-384', openSslName: 'secp384r1' },
  { sshName: 'nistp521', jwkName: 'P-521', openSslName: 'secp521r1' },
];

/** Returns the first word of the key's `authorized_keys` line. */
export function getAlgorithmName(key: PublicKey): string {
  return key.type === 'ecdsa' ? `ecdsa-sha2-${key.curve.sshName}` : `ssh-${key.type}`;
}

export function countModulusBits(modulus: bigint): number {
  return modulus.toString(2).length;
}

export function encodePublicKeyBlob(key: PublicKey): Uint8Array {
  const algorithm = getAlgorithmName(key);
  switch (key.type) {
    case 'ed25519':
      return encodeFields([algorithm, key.publicPoint]);
    case 'rsa':
      return encodeFields([algorithm, key.e, key.n]);
    case 'ecdsa':
      return encodeFields([algorithm, key.curve.sshName, key.publicPoint]);
  }
}

export function decodePublicKeyBlob(blob: Uint8Array): PublicKey {
  const reader = new WireReader(blob);
  const algorithm = reader.readText();
  if (algorithm === 'ssh-ed25519') {
    return { type: 'ed25519', publicPoint: reader.readBytes() };
  }
  if (algorithm === 'ssh-rsa') {
    return { type: 'rsa', e: reader.readMpint(), n: reader.readMpint() };
  }
  const curve = ECDSA_CURVES.find(({ sshName }) => algorithm === `ecdsa-sha2-${sshName}`);
  if (curve && reader.readText() === curve.sshName) {
    return { type: 'ecdsa', curve, publicPoint: reader.readBytes() };
  }
  throw createUnsupportedTypeError(algorithm);
}

/** `algorithm` is an SSH algorithm name or an OpenSSL key type. */
export function createUnsupportedTypeError(algorithm: string): AppError {
  return new AppError('keyTypeUnsupported', `unsupported key algorithm ${algorithm.slice(0, 64)}`, {
    detail: describeUnsupportedAlgorithm(algorithm),
  });
}

function describeUnsupportedAlgorithm(algorithm: string): string | undefined {
  if (algorithm.startsWith('sk-')) {
    return 'This one needs a hardware security key.';
  }
  if (algorithm === 'ssh-dss' || algorithm === 'dsa') {
    return 'This one is DSA, which current servers no longer accept.';
  }
  if (algorithm === 'ec') {
    return 'This one uses a curve other than P-256, P-384 or P-521.';
  }
  return undefined;
}

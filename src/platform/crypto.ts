import QuickCrypto, { install } from 'react-native-quick-crypto';
import type { KeyCrypto } from '../services/keys/codec/types';
import type { WebCrypto } from '../types/crypto';
import type { SshCrypto } from '../types/sshCrypto';

type DeviceCrypto = WebCrypto & SshCrypto & KeyCrypto;

/** OpenSSL lists `AES-128-GCM` and `SHA2-256`, where Node lists `aes-128-gcm` and `sha256`. */
function convertAlgorithmName(openSslName: string): string {
  return openSslName.toLowerCase().replace(/^sha2-/, 'sha');
}

export function createCrypto(): DeviceCrypto {
  // Sets the global Buffer, whose base64 conversions are native.
  install();
  const crypto: unknown = {
    ...QuickCrypto,
    getCiphers: () => QuickCrypto.getCiphers().map(convertAlgorithmName),
    getHashes: () => QuickCrypto.getHashes().map(convertAlgorithmName),
  };
  // The library implements Node's API, but declares it with its own Buffer and key types.
  return crypto as DeviceCrypto;
}

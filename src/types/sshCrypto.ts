import type * as NodeCrypto from 'node:crypto';

/**
 * The part of `node:crypto` that ssh2 calls, with Node's behaviour: lowercase cipher and hash names
 * (`aes-128-gcm`, `sha256`).
 */
export type SshCrypto = Pick<
  typeof NodeCrypto,
  | 'createCipheriv'
  | 'createDecipheriv'
  | 'createDiffieHellman'
  | 'createDiffieHellmanGroup'
  | 'createECDH'
  | 'createHash'
  | 'createHmac'
  | 'createPrivateKey'
  | 'createPublicKey'
  | 'createSign'
  | 'createVerify'
  | 'diffieHellman'
  | 'generateKeyPairSync'
  | 'getCiphers'
  | 'getHashes'
  | 'randomBytes'
  | 'randomFillSync'
  | 'sign'
  | 'timingSafeEqual'
  | 'verify'
>;

import { z } from 'zod';
import type { WebCrypto } from '../../types/crypto';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../utils/bytes';

/** OWASP's recommendation for PBKDF2-HMAC-SHA256. */
const ITERATION_COUNT = 600_000;
/** Bounds the time that parameters from a damaged file can cost. */
const MAX_ITERATION_COUNT = 10_000_000;
const SALT_BYTES = 16;
const DERIVED_BITS = 256;

export const derivationParametersSchema = z.object({
  salt: z.string(),
  iterationCount: z.number().int().positive().max(MAX_ITERATION_COUNT),
});
export type DerivationParameters = z.infer<typeof derivationParametersSchema>;

export function createDerivationParameters(crypto: WebCrypto): DerivationParameters {
  return {
    salt: encodeBase64(crypto.getRandomValues(new Uint8Array(SALT_BYTES))),
    iterationCount: ITERATION_COUNT,
  };
}

/** Derives 32 bytes from a passcode or a passphrase, with PBKDF2-HMAC-SHA256. */
export async function deriveKeyBytes(
  crypto: WebCrypto,
  secret: string,
  { salt, iterationCount }: DerivationParameters,
): Promise<Uint8Array> {
  const key = await crypto.subtle.importKey('raw', encodeUtf8(secret), { name: 'PBKDF2' }, false, [
    'deriveBits',
  ]);
  const bits = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt: decodeBase64(salt), iterations: iterationCount },
    key,
    DERIVED_BITS,
  );
  return new Uint8Array(bits);
}

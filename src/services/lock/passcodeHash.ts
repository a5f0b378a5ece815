import { z } from 'zod';
import type { WebCrypto } from '../../types/crypto';
import { encodeBase64 } from '../../utils/bytes';
import {
  createDerivationParameters,
  derivationParametersSchema,
  deriveKeyBytes,
} from '../storage/keyDerivation';

export const PASSCODE_LENGTH = 6;

export const passcodeHashSchema = derivationParametersSchema.extend({ digest: z.string() });
type PasscodeHash = z.infer<typeof passcodeHashSchema>;

/** No passcode derives an empty digest. */
export const UNMATCHABLE_HASH: PasscodeHash = { salt: 'AAAA', iterationCount: 1, digest: '' };

export async function hashPasscode(crypto: WebCrypto, passcode: string): Promise<PasscodeHash> {
  const parameters = createDerivationParameters(crypto);
  return {
    ...parameters,
    digest: encodeBase64(await deriveKeyBytes(crypto, passcode, parameters)),
  };
}

export async function matchesPasscodeHash(
  crypto: WebCrypto,
  passcode: string,
  hash: PasscodeHash,
): Promise<boolean> {
  return encodeBase64(await deriveKeyBytes(crypto, passcode, hash)) === hash.digest;
}

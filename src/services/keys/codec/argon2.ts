import { argon2dAsync, argon2iAsync, argon2idAsync } from '@noble/hashes/argon2.js';
import { encodeUtf8 } from '../../../utils/bytes';
import { AppError } from '../../../utils/errors/AppError';
import { reportProgress, requirePassphrase } from './keyDecryption';
import type { Argon2Variant, ImportContext } from './types';

/** PuTTYgen's default is 8 MiB. iOS ends an app that allocates too much. */
const MAX_MEMORY_KIB = 256 * 1024;
/** Memory times passes. About 25 times PuTTYgen's usual 8 MiB and 21 passes. */
const MAX_WORK_KIB = 4 * 1024 * 1024;
const PROGRESS_STEP = 0.01;

export interface Argon2Parameters {
  variant: Argon2Variant;
  salt: Uint8Array;
  memoryKib: number;
  passCount: number;
  laneCount: number;
}

export async function deriveArgon2Key(
  context: ImportContext,
  { variant, salt, memoryKib, passCount, laneCount }: Argon2Parameters,
  byteCount: number,
): Promise<Uint8Array> {
  if (memoryKib > MAX_MEMORY_KIB || memoryKib * passCount > MAX_WORK_KIB) {
    throw new AppError(
      'keyDerivationTooCostly',
      `Argon2 memoryKib ${memoryKib} with passCount ${passCount} exceeds the limit`,
    );
  }
  const passphrase = encodeUtf8(requirePassphrase(context));
  const { nativeArgon2 } = context;
  if (nativeArgon2) {
    const parameters = {
      message: passphrase,
      nonce: salt,
      memory: memoryKib,
      passes: passCount,
      parallelism: laneCount,
      tagLength: byteCount,
    };
    return new Promise((resolve, reject) =>
      nativeArgon2(variant, parameters, (error, derivedKey) =>
        error ? reject(error) : resolve(Uint8Array.from(derivedKey)),
      ),
    );
  }
  const deriveKey = { argon2d: argon2dAsync, argon2i: argon2iAsync, argon2id: argon2idAsync }[
    variant
  ];
  const onProgress = createProgressListener(context);
  return deriveKey(passphrase, salt, {
    m: memoryKib,
    t: passCount,
    p: laneCount,
    dkLen: byteCount,
    onProgress,
  });
}

/** The library reports 10,000 times, and each report would render. */
function createProgressListener(context: ImportContext): (fraction: number) => void {
  let reportedFraction = 0;
  return fraction => {
    if (fraction === 1 || fraction - reportedFraction >= PROGRESS_STEP) {
      reportedFraction = fraction;
      reportProgress(context, fraction);
    }
  };
}

import { z } from 'zod';
import { passcodeHashSchema, UNMATCHABLE_HASH } from './passcodeHash';

const lockFieldsSchema = z.object({
  /** Null while the lock is off. */
  passcodeHash: passcodeHashSchema.nullable().default(null).catch(UNMATCHABLE_HASH),
  timeoutSec: z.number().nonnegative().catch(60),
  usesBiometrics: z.boolean().catch(true),
  failedAttemptCount: z.number().catch(0),
});
export type LockSettings = z.infer<typeof lockFieldsSchema>;

/** Damaged settings never turn the lock off. Biometrics and the reset still work with them. */
export const lockSettingsSchema = lockFieldsSchema.catch(() =>
  lockFieldsSchema.parse({ passcodeHash: UNMATCHABLE_HASH }),
);

import type { Biometrics } from '../../types/device';
import { AppError } from '../../utils/errors/AppError';

/** Resolves only after the device's own authentication. `reason` appears in the system's prompt. */
export async function requireDeviceOwner(biometrics: Biometrics, reason: string): Promise<void> {
  const result = await biometrics.verifyDeviceOwner(reason);
  if (result !== 'verified') {
    const code = result === 'rejected' ? 'deviceOwnerRejected' : 'deviceOwnerUnavailable';
    throw new AppError(code, `device owner authentication was ${result}`);
  }
}

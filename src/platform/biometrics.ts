import ReactNativeBiometrics, { BiometryTypes } from 'react-native-biometrics';
import type { Biometrics } from '../types/device';

/** The library resolves `success: false` on cancellation, and rejects on any other failure. */
async function showPrompt(policy: ReactNativeBiometrics, reason: string): Promise<boolean> {
  try {
    return (await policy.simplePrompt({ promptMessage: reason })).success;
  } catch {
    return false;
  }
}

export function createBiometrics(): Biometrics {
  const biometricsOnly = new ReactNativeBiometrics();
  const biometricsOrPasscode = new ReactNativeBiometrics({ allowDeviceCredentials: true });
  return {
    async getBiometryType() {
      const { available, biometryType } = await biometricsOnly.isSensorAvailable();
      if (!available) {
        return null;
      }
      return biometryType === BiometryTypes.FaceID ? 'faceId' : 'touchId';
    },

    verifyBiometrics: reason => showPrompt(biometricsOnly, reason),

    async verifyDeviceOwner(reason) {
      const { available } = await biometricsOrPasscode.isSensorAvailable();
      if (!available) {
        return 'unavailable';
      }
      return (await showPrompt(biometricsOrPasscode, reason)) ? 'verified' : 'rejected';
    },
  };
}

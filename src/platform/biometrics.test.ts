import { nativeModules } from '../../test/support/native/nativeModules';
import { createBiometrics } from './biometrics';

const { isSensorAvailable, simplePrompt } = nativeModules.ReactNativeBiometrics;

/** A user whose face is not recognised, and who knows the device passcode. */
async function acceptOnlyPasscode({ allowDeviceCredentials }) {
  if (!allowDeviceCredentials) {
    throw new Error('Application retry limit exceeded.');
  }
  return { success: true };
}

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'faceId'],
  [{ available: true, biometryType: 'TouchID' }, 'touchId'],
  [{ available: false }, null],
])('reports the sensor %j as %s', async (sensor, expectedType) => {
  isSensorAvailable.mockResolvedValue(sensor);

  expect(await createBiometrics().getBiometryType()).toBe(expectedType);
});

test.each([true, false])('resolves %s when the prompt does', async success => {
  simplePrompt.mockResolvedValue({ success });

  expect(await createBiometrics().verifyBiometrics('Unlock')).toBe(success);
});

test('does not accept the device passcode as biometrics', async () => {
  simplePrompt.mockImplementation(acceptOnlyPasscode);

  expect(await createBiometrics().verifyBiometrics('Unlock')).toBe(false);
});

test('verifies the owner by the device passcode', async () => {
  isSensorAvailable.mockResolvedValue({ available: true });
  simplePrompt.mockImplementation(acceptOnlyPasscode);

  expect(await createBiometrics().verifyDeviceOwner('Export')).toBe('verified');
});

test('rejects the owner when the prompt is cancelled', async () => {
  isSensorAvailable.mockResolvedValue({ available: true });
  simplePrompt.mockResolvedValue({ success: false });

  expect(await createBiometrics().verifyDeviceOwner('Export')).toBe('rejected');
});

test('cannot verify the owner of a device without a passcode', async () => {
  isSensorAvailable.mockResolvedValue({ available: false });

  expect(await createBiometrics().verifyDeviceOwner('Export')).toBe('unavailable');
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { LockGate } from './LockGate';

async function renderInBackground() {
  const services = await createTestServices();
  const { lifecycle, clock, biometrics } = services.platform;
  await services.appLock.replacePasscode('', '482913');
  biometrics.biometryType = 'faceId';
  await renderWithServices(
    <LockGate>
      <TextInput aria-label="Hostname" />
    </LockGate>,
    services,
  );
  await act(async () => lifecycle.setActivity('background'));
  clock.advanceTime(61_000);
  return { biometrics, returnToForeground: () => act(async () => lifecycle.setActivity('active')) };
}

test('conceals the app as soon as it enters the background', async () => {
  await renderInBackground();

  expect(screen.queryByLabelText('Hostname')).toBeNull();
});

test('unlocks with biometrics without a tap', async () => {
  const { returnToForeground } = await renderInBackground();

  await returnToForeground();

  expect(await screen.findByLabelText('Hostname')).toBeVisible();
});

test('falls back to the passcode when biometrics fail', async () => {
  const { biometrics, returnToForeground } = await renderInBackground();
  biometrics.isBiometricMatch = false;

  await returnToForeground();

  expect(screen.getByText('Enter your passcode')).toBeVisible();
  expect(screen.queryByLabelText('Hostname')).toBeNull();
});

test('dismisses the keyboard when a field behind the lock takes focus', async () => {
  const { biometrics, returnToForeground } = await renderInBackground();
  biometrics.isBiometricMatch = false;
  await returnToForeground();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  fireEvent(screen.getByLabelText('Hostname', { includeHiddenElements: true }), 'focus');

  expect(dismissKeyboard).toHaveBeenCalled();
});

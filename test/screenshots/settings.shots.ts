import { test } from '../e2e/support/fixtures';
import {
  enterPasscode,
  leaveAppPastTimeout,
  turnOnLock,
  WRONG_PASSCODE,
} from '../e2e/support/lock';
import { captureScreen } from './captureScreen';

test('app lock', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() =>
    Object.assign(window.rackside.biometrics, { biometryType: 'faceId', isBiometricMatch: false }),
  );
  await turnOnLock(app);
  await captureScreen(app, 'settings-app-lock');
  await app.tapButton('Change passcode');
  await captureScreen(app, 'settings-change-passcode');
  await leaveAppPastTimeout(app);
  await captureScreen(app, 'lock');
  await enterPasscode(app, WRONG_PASSCODE.repeat(5));
  await page
    .getByText(/^Try again/)
    .last()
    .waitFor();
  await captureScreen(app, 'lock-delay');
  await app.tapButton('Forgot passcode?');
  await captureScreen(app, 'lock-forgotten-passcode');
});

test('recovery and crash reports', async ({ app, page }) => {
  await app.launch({ scenario: 'fresh' });
  await page.evaluate(() =>
    window.rackside.uncaughtErrors.emit(new RangeError('Invalid array length')),
  );
  await app.openSettingsSection('Crash reports');
  await captureScreen(app, 'settings-crash-reports');
  await app.tapButton(/^RangeError/);
  await captureScreen(app, 'settings-crash-report');
  // The pane reads the clock while it renders. React logs the error that its boundary catches.
  await page.evaluate(() => {
    console.error = () => {};
    window.rackside.clock.getTime = () => {
      const error = new TypeError('clock failed');
      if (error.stack?.includes('CrashReportsPane')) {
        throw error;
      }
      return Date.now();
    };
  });
  await app.tapButton('Close');
  await app.getButton('Share report').waitFor();
  await captureScreen(app, 'recovery');
});

test('about', async ({ app }) => {
  await app.launch();
  await app.openSettingsSection('About');
  await captureScreen(app, 'settings-about');
  await app.tapButton(/^Licences/);
  await captureScreen(app, 'settings-licences');
});

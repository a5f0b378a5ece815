import { expect } from '@playwright/test';
import { randomInt } from 'node:crypto';
import type { PreviewApp } from './PreviewApp';

export const WRONG_PASSCODE = '000000';

export async function enterPasscode(app: PreviewApp, passcode: string) {
  for (const digit of passcode) {
    await app.tapButton(digit);
  }
}

/** Turns the lock on from the server list, and resolves the passcode. */
export async function turnOnLock(app: PreviewApp) {
  const passcode = String(randomInt(100_000, 1_000_000));
  await app.openSettingsSection('App lock');
  const lockSwitch = app.page.getByRole('switch', { name: /^Lock Rackside/ });
  await lockSwitch.tap();
  await enterPasscode(app, passcode);
  await enterPasscode(app, passcode);
  await expect(lockSwitch).toBeChecked();
  return passcode;
}

export function leaveAppPastTimeout(app: PreviewApp) {
  return app.page.evaluate(() => {
    const { lifecycle, clock } = window.rackside;
    lifecycle.setActivity('background');
    clock.advanceTime(61_000);
    lifecycle.setActivity('active');
  });
}

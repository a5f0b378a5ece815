import { expect, test } from './support/fixtures';
import { enterPasscode, leaveAppPastTimeout, turnOnLock, WRONG_PASSCODE } from './support/lock';

test('acceptance 10: the app locks after the timeout, and 5 wrong passcodes start the 30 s wait', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'fresh' });
  await turnOnLock(app);

  await leaveAppPastTimeout(app);
  await expect(page.getByRole('heading')).toHaveText('Rackside is locked');
  await enterPasscode(app, WRONG_PASSCODE.repeat(5));

  await expect(page.getByText(/^Try again in (30|2\d) s$/)).toBeVisible();
  await expect(app.getButton('1')).toBeDisabled();
});

test('an open sheet is hidden by the lock and returns after unlocking', async ({ app, page }) => {
  await app.launch({ scenario: 'fresh' });
  const passcode = await turnOnLock(app);
  await app.tapButton('Change passcode');

  await leaveAppPastTimeout(app);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await enterPasscode(app, passcode);

  await expect(page.getByRole('dialog', { name: 'Change passcode' })).toBeVisible();
});

test('a forgotten passcode is reset by erasing the local data', async ({ app, page }) => {
  await app.launch();
  await turnOnLock(app);
  await app.restart();

  await app.tapButton('Forgot passcode?');
  await app.tapButton('Erase and remove lock');

  await expect(page.getByRole('heading', { name: 'No servers yet' })).toBeVisible();
});

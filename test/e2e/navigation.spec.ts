import { expect, test } from './support/fixtures';

test('keeps the chosen appearance after a restart', async ({ app, page }) => {
  await app.launch({ scenario: 'fresh' });
  await app.openSettingsSection('Appearance');
  await page.getByRole('radio', { name: 'Light' }).tap();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();

  await app.restart();
  await app.openSettingsSection('Appearance');

  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('switches between pane, rail and drawer with the window width', async ({ app, page }) => {
  await app.launch({ scenario: 'fresh' });

  for (const [width, expectedButton] of [
    [1194, 'Hide sidebar'],
    [834, 'Show sidebar'],
    [390, 'Open menu'],
  ] as const) {
    await page.setViewportSize({ width, height: 834 });
    await expect(app.getButton(expectedButton)).toBeVisible();
  }
});

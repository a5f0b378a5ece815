import { expect, test } from '../e2e/support/fixtures';
import { THEME_FILES } from '../support/themeFiles';
import { captureScreen } from './captureScreen';

test('theme gallery and editor', async ({ app, page }) => {
  await app.launch();
  await app.openSettingsSection('Terminal theme');
  await captureScreen(app, 'themes');
  await app.pickFiles(() => app.tapButton('Import'), {
    Harbour: THEME_FILES.ghostty.replace('background', 'other'),
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'themes-import-error');
  await page.getByText(/^Import takes/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'themes-text-and-cursor');
  await app.tapButton('Duplicate');
  await captureScreen(app, 'theme-editor');
  await app.tapButton(/^Blue,/);
  await app.fillField('Hex colour', '#1020a0');
  await captureScreen(app, 'theme-editor-colour');
});

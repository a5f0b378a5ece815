import { THEME_FILES } from '../support/themeFiles';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'fresh' });
  await app.openSettingsSection('Terminal theme');
});

test('selects an imported theme', async ({ app, page }) => {
  await app.pickFiles(() => app.tapButton('Import'), { 'Harbour.itermcolors': THEME_FILES.iterm2 });

  await expect(page.getByRole('radio', { name: 'Harbour' })).toBeChecked();
});

test('warns about low contrast while a colour is edited', async ({ app, page }) => {
  await app.tapButton('Duplicate');
  await app.tapButton(/^Text,/);

  await app.fillField('Hex colour', '222222');

  await expect(page.getByRole('alert')).toContainText('Hard to read on this background: text.');
});

test('saves an edited duplicate with the exact colour', async ({ app, page }) => {
  await app.tapButton('Duplicate');
  await app.fillField('Name', 'Production');
  await app.tapButton(/^Background,/);
  await app.fillField('Hex colour', '#2B0A0D');
  await app.tapButton('Done');
  await app.tapButton('Save');

  await page.getByRole('radio', { name: 'Production' }).tap();

  await expect(page.getByRole('img', { name: 'Preview of Production' })).toHaveCSS(
    'background-color',
    'rgb(43, 10, 13)',
  );
});

import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('settings and navigation', async ({ app }) => {
  await app.launch();
  await app.openDestination('Settings');
  await captureScreen(app, 'settings');
  await app.tapButton(/^Appearance/);
  await captureScreen(app, 'settings-appearance');
  if (app.isCompact) {
    await app.tapButton('Back');
    await app.tapButton('Open menu');
    await captureScreen(app, 'navigation-drawer');
  }
});

test('server menu', async ({ app }) => {
  await app.launch();
  await app.openServer('web-01');
  await app.tapButton('Server actions');
  await captureScreen(app, 'server-menu');
});

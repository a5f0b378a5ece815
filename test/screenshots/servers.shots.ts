import { expect, test } from '../e2e/support/fixtures';
import { swipeServerCard } from '../e2e/support/servers';
import { captureScreen } from './captureScreen';

test('server list', async ({ app }) => {
  await app.launch();
  await expect(app.getServerCard('web-01')).toContainText('Online');
  await captureScreen(app, 'servers-list');
  await swipeServerCard(app, 'backup-nas');
  await captureScreen(app, 'servers-swiped');
});

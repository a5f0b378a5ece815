import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import {
  chooseFileAction,
  filterFiles,
  getFileRow,
  goToPath,
  selectFiles,
  uploadFiles,
} from '../e2e/support/files';
import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import { buildSshdRecords } from '../e2e/support/sshdRecords';
import { startSshd, type Sshd } from '../support/sshd';
import { startTcpProxy, type TcpProxy } from '../support/tcpProxy';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'quarterly-access-report-for-the-eu-west-cluster-2026-q4.json';
const MEGABYTE = 1024 * 1024;

test('listing and operations', async ({ app, page }) => {
  await app.launch();
  await app.openServer('web-01', 'Files');
  await goToPath(app, '/etc/nginx');
  await expect(getFileRow(app, 'nginx.conf')).toBeVisible();
  await captureScreen(app, 'files-listing');

  await app.tapButton('Go to a path or bookmark');
  await app.tapButton('Bookmark this folder');
  await captureScreen(app, 'files-go-to');
  await app.tapButton('Close');

  await app.tapButton('Actions for conf.d');
  await captureScreen(app, 'files-menu');
  await app.tapMenuItem('Permissions');
  await captureScreen(app, 'files-permissions');
  await app.tapButton('Close');

  await app.tapButton('New folder');
  await app.fillField('Name', 'conf.d');
  await app.tapButton('Create');
  await expect(page.getByText('That name is taken').first()).toBeVisible();
  await captureScreen(app, 'files-name-taken');
  await app.tapButton('Cancel');

  await selectFiles(app, ['sites-enabled', 'mime.types', 'blocklist.json']);
  await captureScreen(app, 'files-selection');
  await app.tapButton('Move');
  await captureScreen(app, 'files-move');
  await app.tapButton('Close');
  await app.tapButton('Delete');
  await expect(page.getByText(/^This removes/)).toBeVisible();
  await captureScreen(app, 'files-delete');
  await app.tapButton('Cancel');
  await app.tapButton('Clear selection');

  await filterFiles(app, 'apache');
  await captureScreen(app, 'files-no-matches');
  await goToPath(app, '/root');
  await expect(app.getButton('Go up')).toBeVisible();
  await captureScreen(app, 'files-denied');
});

test.describe('on a real server', () => {
  let sshd: Sshd;
  let proxy: TcpProxy;

  test.beforeEach(async () => {
    sshd = await startSshd();
    proxy = await startTcpProxy({ targetPort: sshd.port, roundTripMs: 40 });
  });

  test.afterEach(async () => {
    await proxy.stop();
    await sshd.stop();
  });

  async function openFilesTab(app: PreviewApp) {
    await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd, { port: proxy.port }) });
    sshd.writeFile('screenshot.png', await app.page.screenshot());
    await app.openServer('local', 'Files');
    await expect(app.getButton(/^Actions for/).first()).toBeVisible();
  }

  test('unusual entries', async ({ app, page }) => {
    sshd.createDirectory('empty');
    sshd.writeFile(LONG_NAME, '{}');
    sshd.writeFile('line\nbreak.txt', '');
    fs.symlinkSync('empty', `${sshd.homeDirectory}/current`);
    fs.symlinkSync('releases/41', `${sshd.homeDirectory}/previous`);
    execFileSync('mkfifo', [`${sshd.homeDirectory}/events.fifo`]);
    await openFilesTab(app);
    await expect(page.getByText('Broken link to')).toBeVisible();
    await captureScreen(app, 'files-unusual-entries');

    await getFileRow(app, 'screenshot.png').tap();
    await expect(app.getButton('Share')).toBeEnabled();
    await captureScreen(app, 'files-image');
    await app.tapButton('Close');

    await chooseFileAction(app, 'current', 'Permissions');
    await expect(page.getByText('This is a link').first()).toBeVisible();
    await captureScreen(app, 'files-link-permissions');
    await app.tapButton('Close');

    await getFileRow(app, 'empty').tap();
    await expect(page.getByText('This folder is empty')).toBeVisible();
    await captureScreen(app, 'files-empty');

    proxy.stallConnections();
    await app.tapButton('Go to empty');
    await captureScreen(app, 'files-loading');
  });

  test('transfers', async ({ app, page }) => {
    fs.truncateSync(sshd.writeFile('orders.dump', ''), 900 * MEGABYTE);
    sshd.writeFile('cache.conf', 'expires 1h;', 0o000);
    sshd.writeFile('error-pages.tar.gz', Buffer.alloc(9000));
    await openFilesTab(app);

    await chooseFileAction(app, 'cache.conf', 'Download');
    await uploadFiles(app, { 'error-pages.tar.gz': Buffer.alloc(12_000), 'cache.conf': '' });
    await expect(app.getButton('Replace')).toBeVisible();
    await captureScreen(app, 'files-conflict');
    await page.getByRole('switch', { name: 'Apply to all' }).tap();
    await app.tapButton('Replace');

    await chooseFileAction(app, 'orders.dump', 'Download');
    await expect.poll(proxy.getForwardedByteCount).toBeGreaterThan(10 * MEGABYTE);
    await captureScreen(app, 'files-transfers');
    await app.tapButton(/^Show all transfers/);
    await captureScreen(app, 'files-transfer-queue');
    await app.tapButton('Close');

    proxy.setRejecting(true);
    proxy.dropConnections();
    await expect(page.getByText(/1 paused/)).toBeVisible();
    await captureScreen(app, 'files-offline');
  });
});

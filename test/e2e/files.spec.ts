import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { startSshd, type Sshd } from '../support/sshd';
import { startTcpProxy, type TcpProxy } from '../support/tcpProxy';
import {
  chooseFileAction,
  filterFiles,
  getFileRow,
  goToPath,
  selectFiles,
  uploadFiles,
} from './support/files';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { buildSshdRecords } from './support/sshdRecords';
import { typeInTerminal, waitForTerminalText } from './support/terminal';

const MEGABYTE = 1024 * 1024;

let sshd: Sshd;
let proxy: TcpProxy;

test.beforeEach(async () => {
  sshd = await startSshd();
  proxy = await startTcpProxy({ targetPort: sshd.port });
  sshd.writeFile('notes.txt', 'old notes');
});

test.afterEach(async () => {
  await proxy.stop();
  await sshd.stop();
});

async function openFilesTab(app: PreviewApp) {
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd, { port: proxy.port }) });
  await app.openServer('local', 'Files');
  await expect(getFileRow(app, 'notes.txt')).toBeVisible();
}

test('acceptance 8: uploads a file, then deletes it with confirmation', async ({ app, page }) => {
  await openFilesTab(app);

  await uploadFiles(app, { 'report.csv': 'a,b\n1,2\n' });
  await expect(getFileRow(app, 'report.csv')).toBeVisible();
  expect(sshd.readFile('report.csv')).toBe('a,b\n1,2\n');

  await chooseFileAction(app, 'report.csv', 'Delete');
  await expect(page.getByText('This removes 1 file (8 B) from local')).toBeVisible();
  expect(sshd.hasFile('report.csv')).toBe(true);
  await app.tapButton('Delete');

  await expect(getFileRow(app, 'notes.txt')).toBeVisible();
  await expect(getFileRow(app, 'report.csv')).toBeHidden();
  expect(sshd.hasFile('report.csv')).toBe(false);
});

test('an upload resumes after the connection drops in its middle', async ({ app }) => {
  const content = randomBytes(6 * MEGABYTE);
  await openFilesTab(app);
  const loginCount = sshd.countLogins();

  proxy.dropAfterBytes(4 * MEGABYTE);
  await uploadFiles(app, { 'backup.tar': content });

  await expect(getFileRow(app, 'backup.tar')).toBeVisible({ timeout: 60_000 });
  expect(sshd.countLogins()).toBe(loginCount + 1);
  expect(fs.readFileSync(`${sshd.homeDirectory}/backup.tar`).equals(content)).toBe(true);
});

test('an existing name asks, and Keep both keeps both', async ({ app }) => {
  await openFilesTab(app);

  await uploadFiles(app, { 'notes.txt': 'new notes' });
  await app.tapButton('Keep both');

  await expect(getFileRow(app, 'notes 2.txt')).toBeVisible();
  expect(sshd.readFile('notes.txt')).toBe('old notes');
});

test('downloads a directory to the device', async ({ app, page }) => {
  sshd.writeFile('site/index.html', '<h1>Shop</h1>');
  await openFilesTab(app);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseFileAction(app, 'site', 'Download'),
  ]);

  expect(download.suggestedFilename()).toBe('index.html');
  expect(fs.readFileSync(await download.path(), 'utf8')).toBe('<h1>Shop</h1>');
});

test('moves selected files into a new directory', async ({ app }) => {
  sshd.writeFile('-rf "x".txt', 'awkward');
  await openFilesTab(app);

  await selectFiles(app, ['notes.txt', '-rf "x".txt']);
  await app.tapButton('Move');
  await app.tapButton('New folder');
  await app.fillField('Name', 'old stuff');
  await app.tapButton('Create');
  await app.tapButton('Move here');
  await getFileRow(app, 'old stuff').tap();

  await expect(getFileRow(app, '-rf "x".txt')).toBeVisible();
  expect(sshd.readFile('old stuff/notes.txt')).toBe('old notes');
});

test('opens a terminal in a directory whose name has quotes', async ({ app }) => {
  sshd.writeFile(`it's $HOME/marker`, 'found it\n');
  await openFilesTab(app);

  await chooseFileAction(app, `it's $HOME`, 'Open terminal here');
  await waitForTerminalText(app, `it's $HOME$`);
  await typeInTerminal(app, 'cat marker\n');

  await waitForTerminalText(app, 'found it');
});

test('a bookmark survives a restart', async ({ app }) => {
  sshd.writeFile('site/logs/access.log', '');
  await openFilesTab(app);
  await goToPath(app, '~/site/logs');
  await app.tapButton('Go to a path or bookmark');
  await app.tapButton('Bookmark this folder');
  await expect(app.getButton(/^Remove bookmark/)).toBeVisible();

  await app.restart();
  await app.openServer('local', 'Files');
  await app.tapButton('Go to a path or bookmark');
  await app.tapButton(/^logs/);

  await expect(getFileRow(app, 'access.log')).toBeVisible();
});

test('going up scrolls to the directory that was left', async ({ app }) => {
  for (let index = 0; index < 150; index += 1) {
    sshd.createDirectory(`releases/${index}`);
  }
  await openFilesTab(app);
  await goToPath(app, 'releases/120');

  await app.tapButton('Go to releases');

  await expect(getFileRow(app, '120')).toBeInViewport();
});

test('a large directory renders a screenful and filters', async ({ app, page }) => {
  const directory = sshd.createDirectory('spool');
  for (let index = 0; index < 5000; index += 1) {
    // A hard link needs no inode, so it is several times faster to create than a file.
    fs.linkSync(`${sshd.homeDirectory}/notes.txt`, `${directory}/job-${index}`);
  }
  await openFilesTab(app);

  await getFileRow(app, 'spool').tap();
  await expect(page.getByText('5,000 items', { exact: true })).toBeVisible({ timeout: 60_000 });
  expect(await app.getButton(/^job-/).count()).toBeLessThan(100);
  await filterFiles(app, 'job-4999');

  await expect(getFileRow(app, 'job-4999')).toBeVisible();
});

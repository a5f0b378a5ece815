import { startSshd, type Sshd } from '../support/sshd';
import { agreeToSend } from './support/ai';
import { getEditorContent, openInEditor, typeAtLineEnd } from './support/editor';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { buildSshdRecords } from './support/sshdRecords';

let sshd: Sshd;
test.beforeAll(async () => {
  sshd = await startSshd();
});
test.afterAll(() => sshd.stop());

async function openSshdFile(app: PreviewApp, name: string, text: string) {
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
  await app.openServer('local', 'Files');
  await openInEditor(app, sshd.writeFile(name, text), 'port');
}

test('shows the diff, then saves only the edited bytes', async ({ app, page }) => {
  await openSshdFile(app, 'app.yml', '\ufeffport: 80\r\nhost: a\nuser: b\r\nend: c');
  await typeAtLineEnd(app, 'port', '80\ntls: "on"');

  await page.keyboard.press('ControlOrMeta+s');
  await expect(page.getByLabel('Added line 1: port: 8080')).toBeVisible();
  await expect(page.getByText('Valid YAML.')).toBeVisible();
  await app.tapButton('Save to server');

  await expect(page.getByText('No changes', { exact: true })).toBeVisible();
  expect(sshd.readFile('app.yml')).toBe(
    '\ufeffport: 8080\r\ntls: "on"\r\nhost: a\nuser: b\r\nend: c',
  );
});

test('keeps unsaved edits through a restart', async ({ app, page }) => {
  await openSshdFile(app, 'draft.conf', 'port 80\n');
  await typeAtLineEnd(app, 'port', '8');
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.rackside.database.executeStatement(
          "SELECT id FROM localRecords WHERE type = 'editorDraft'",
        ),
      ),
    )
    .toHaveLength(1);
  // Any write resolves only after the preview has stored its database.
  await page.evaluate(() => window.rackside.database.executeTransaction([]));

  await app.restart();
  await app.openServer('local', 'Files');
  await app.tapButton('1 open file, 1 unsaved');

  await expect(getEditorContent(app)).toContainText('port 808');
});

test('shows a change made on the server, and merges it with the edits', async ({ app, page }) => {
  await openSshdFile(app, 'shared.conf', 'port 80\nhost a\nuser b\n');
  await typeAtLineEnd(app, 'port', '80');
  sshd.writeFile('shared.conf', 'port 80\nhost a\nuser theirs\n');

  await app.tapButton('Save');
  await expect(page.getByLabel('Added line 3: user theirs')).toBeVisible();
  await app.tapButton('Merge both');
  await app.tapButton('Save');
  await app.tapButton('Save to server');

  await expect.poll(() => sshd.readFile('shared.conf')).toBe('port 8080\nhost a\nuser theirs\n');
});

test('finds and replaces with a regular expression', async ({ app, page }) => {
  await openSshdFile(app, 'ports.conf', 'port 80\nport 443\n');

  await app.tapButton('Find');
  await app.tapButton('Regular expression');
  await app.fillField('Find', 'port (\\d+)');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await app.tapButton('Show replace');
  await app.fillField('Replace with', 'listen $1;');
  await app.tapButton('Replace all');

  await expect(getEditorContent(app)).toHaveText('listen 80;listen 443;');
});

test('can undo after a visit to the listing', async ({ app }) => {
  await openSshdFile(app, 'undo.conf', 'port 80');
  await app.tapButton('{');
  await expect(getEditorContent(app)).toHaveText('{port 80');
  await app.tapButton('Back to files');
  await app.tapButton('1 open file, 1 unsaved');

  await app.tapButton('Undo');

  await expect(getEditorContent(app)).toHaveText('port 80');
});

test('explains the selection', async ({ app, page }) => {
  await app.launch();
  await app.openServer('web-01', 'Files');
  await openInEditor(app, '/etc/nginx/nginx.conf', 'www-data');
  await getEditorContent(app).press('ControlOrMeta+a');

  await app.tapButton('Explain');
  await agreeToSend(app);

  await expect(page.getByText('This passes API requests to the orders service')).toBeVisible();
});

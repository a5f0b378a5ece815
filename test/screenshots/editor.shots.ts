import { execFileSync } from 'node:child_process';
import { agreeToSend } from '../e2e/support/ai';
import { getEditorContent, openInEditor, typeAtLineEnd } from '../e2e/support/editor';
import { goToPath } from '../e2e/support/files';
import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import { buildSshdRecords } from '../e2e/support/sshdRecords';
import { startSshd } from '../support/sshd';
import { startTcpProxy } from '../support/tcpProxy';
import { captureScreen } from './captureScreen';

async function captureWithText(app: PreviewApp, name: string, text: string | RegExp) {
  await expect(app.page.getByText(text).first()).toBeVisible();
  await captureScreen(app, `editor-${name}`);
}

test('editing and review', async ({ app, page }) => {
  await app.launch();
  await app.openServer('web-01', 'Files');
  await openInEditor(app, '/etc/nginx/renew-certs.sh', '#!');
  await captureScreen(app, 'editor-shell');
  await app.tapButton('Back to files');
  await openInEditor(app, '/etc/nginx/nginx.conf', 'www-data');
  await typeAtLineEnd(app, 'worker_connections', '4096;', 4);
  await typeAtLineEnd(app, 'gzip on', '\nclient_max_body_size 25m;');
  await typeAtLineEnd(app, 'proxy_read_timeout', '90s;\nproxy_connect_timeout 5s;', 4);
  await captureScreen(app, 'editor-edited');

  await app.tapButton('Editor actions');
  await captureScreen(app, 'editor-menu');
  await app.tapMenuItem('Text size and wrapping');
  await captureScreen(app, 'editor-display');
  await app.tapButton('Close');

  await app.tapButton('Find');
  await app.fillField('Find', 'proxy_');
  await app.tapButton('Show replace');
  await captureWithText(app, 'find', '1 of 4');
  await app.tapButton('Show replace');
  await app.tapButton('Save');
  await captureWithText(app, 'review', /hasn’t changed/);
  await app.tapButton('Save to server');
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.tapButton('Close find');
  await app.tapButton('Explain');
  await agreeToSend(app);
  await captureWithText(app, 'explain', 'check the configuration');
  await app.tapButton('Close');
  await app.tapButton('Editor actions');
  await app.tapMenuItem('Previous versions');
  await captureWithText(app, 'versions', 'Before your last save');
});

test('files that cannot be edited', async ({ app }) => {
  const sshd = await startSshd();
  const logLines =
    '2027-01-08 14:02:11 INFO 192.0.2.7 "GET /api/orders" 200\n2027-01-08 14:02:12 WARN slow query\n2027-01-08 14:02:13 ERROR connection refused\n';
  execFileSync('mkfifo', [`${sshd.homeDirectory}/events.pipe`]);
  const states = [
    ['tail', sshd.writeFile('api.log', logLines.repeat(80_000)), /^Showing the last/],
    [
      'not-utf8',
      sshd.writeFile(
        `${'quarterly-report-'.repeat(3)}final.csv`,
        Buffer.from('café,1\n', 'latin1'),
      ),
      'This file isn’t UTF-8',
    ],
    ['binary', sshd.writeFile('geo.mmdb', Buffer.alloc(90_000)), 'This isn’t a text file'],
    ['denied', sshd.writeFile('secret.env', '', 0), 'Open with sudo'],
    ['pipe', `${sshd.homeDirectory}/events.pipe`, 'Not a regular file'],
  ] as const;
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
  await app.openServer('local', 'Files');
  for (const [name, path, text] of states) {
    await goToPath(app, path);
    await captureWithText(app, name, text);
    await app.tapButton('Back to files');
  }
  await sshd.stop();
});

test('saves that need a decision', async ({ app, page }) => {
  const sshd = await startSshd({ extraConfig: ['ForceCommand internal-sftp'] });
  const proxy = await startTcpProxy({ targetPort: sshd.port });
  const json = '{\n  "port": 8080,\n  "debug": false,\n  "workers": 4,\n  "name": "orders"\n}\n';
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd, { port: proxy.port }) });
  await app.openServer('local', 'Files');
  await openInEditor(app, sshd.writeFile('config.json', json), 'orders');
  await typeAtLineEnd(app, 'orders', ',');
  await app.tapButton('Save');
  await captureWithText(app, 'invalid-json', 'Invalid JSON on line 5');
  await app.tapButton('Show line 5');

  await typeAtLineEnd(app, 'orders', '-api"', 2);
  sshd.writeFile('config.json', json.replace('8080', '9090'));
  await app.tapButton('Save');
  await captureWithText(app, 'conflict', 'The server’s copy has changed');
  await app.tapButton('Merge both');
  await expect(getEditorContent(app)).toContainText('9090');

  await getEditorContent(app).press('ControlOrMeta+End');
  await page.keyboard.insertText(' '.repeat(200_000));
  await page.keyboard.press('ControlOrMeta+Home');
  await app.tapButton('Save');
  await expect(page.getByText(/hasn’t changed/)).toBeVisible();
  proxy.dropAfterBytes(100_000);
  proxy.setRejecting(true);
  await app.tapButton('Save to server');
  await captureWithText(app, 'unconfirmed', 'The last save isn’t confirmed');
  sshd.writeFile('config.json', json.slice(0, 40));
  proxy.setRejecting(false);
  await page.evaluate(() => window.rackside.lifecycle.setActivity('background'));
  await page.evaluate(() => window.rackside.lifecycle.setActivity('active'));
  await captureWithText(app, 'interrupted', 'The last save was interrupted');
  await proxy.stop();
  await sshd.stop();
});

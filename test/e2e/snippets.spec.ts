import { buildServer } from '../support/buildServer';
import { findFreePort } from '../support/sshDaemon';
import { startSshd, type Sshd } from '../support/sshd';
import { agreeToSend, sendAiMessage } from './support/ai';
import { buildDemoHostRecords } from './support/connections';
import { expect, test } from './support/fixtures';
import {
  buildSnippetRecord,
  chooseServers,
  chooseSnippets,
  getScriptEditor,
  startBatch,
} from './support/snippets';
import { buildSshdRecords } from './support/sshdRecords';
import { tapTerminalAction, waitForShellPrompt, waitForTerminalText } from './support/terminal';

let sshd: Sshd;

test.beforeAll(async () => {
  sshd = await startSshd();
});
test.afterAll(() => sshd.stop());

test('acceptance 9: a batch succeeds on the reachable server and fails on the other', async ({
  app,
}) => {
  const closedServer = buildServer({
    name: 'closed',
    hostname: '127.0.0.1',
    port: await findFreePort('127.0.0.1'),
  });
  await app.launch({
    scenario: 'fresh',
    records: [
      ...buildSshdRecords(sshd),
      { type: 'server', value: closedServer },
      buildSnippetRecord({ title: 'First', body: 'echo 1 >order.txt' }),
      buildSnippetRecord({ title: 'Second', body: 'echo 2 >>order.txt' }),
    ],
  });
  await app.openDestination('Snippets');

  await chooseSnippets(app, ['First', 'Second']);
  await chooseServers(app, 'all');
  await startBatch(app);

  await expect(app.getButton(/^(First|Second) on local, OK/)).toHaveCount(2);
  await expect(app.getButton(/^(First|Second) on closed, Failed, offline/)).toHaveCount(2);
  expect(sshd.readFile('order.txt')).toBe('1\n2\n');
});

test('runs a snippet on ten servers, two of them down, and explains a failure', async ({
  app,
  page,
}) => {
  const hostLabels = [
    'web-02',
    'refused',
    'unknown',
    ...[1, 2, 3, 4, 5, 6, 7].map(number => `edge-${number}`),
  ];
  await app.launch({
    records: hostLabels.flatMap((label, index) =>
      buildDemoHostRecords(`${label}.example.com`, { name: `node-${index}`, tags: ['fleet'] }),
    ),
  });
  await app.openDestination('Snippets');
  await chooseSnippets(app, ['Test nginx config']);
  await chooseServers(app, ['#fleet']);
  await startBatch(app);
  await expect(page.getByText('7 OK', { exact: true })).toBeVisible();
  await expect(page.getByText('3 failed', { exact: true })).toBeVisible();
  await expect(app.getButton(/Failed, offline$/)).toHaveCount(2);

  await app.tapButton('Test nginx config on node-0, Failed, exit 1');
  await app.tapButton('Explain');
  await agreeToSend(app);

  await expect(page.getByText('A directive is misspelled')).toBeVisible();
});

test('T2: a snippet runs with the quotes and dashes that were typed', async ({ app }) => {
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
  await app.openDestination('Snippets');
  await app.tapButton('Write a snippet');
  await app.fillField('Title', 'Count');
  sshd.writeFile('b', 'a\na\nc\n');

  await getScriptEditor(app).pressSequentially(`grep --count 'a' "b" >count.txt`);
  await app.tapButton('Save');
  await chooseSnippets(app, ['Count']);
  await chooseServers(app, ['local']);
  await startBatch(app);

  await expect(app.getButton(/^Count on local, OK/)).toBeVisible();
  expect(sshd.readFile('count.txt')).toBe('2\n');
});

test('puts a generated script into the editor when the user accepts it', async ({ app }) => {
  await app.launch();
  await app.openDestination('Snippets');
  await app.tapButton('New snippet with AI');

  await sendAiMessage(app, 'list the largest files');
  await agreeToSend(app);
  await app.tapButton('Use this script');

  await expect(getScriptEditor(app)).toContainText('directory={{directory=/var}}');
});

test('runs a snippet with a variable in the terminal', async ({ app }) => {
  const snippet = buildSnippetRecord({
    title: 'Greet',
    body: 'set -e\necho "Hello {{name}}" >greeting.txt\necho "done $((1 + 1))"',
  });
  await app.launch({ scenario: 'fresh', records: [...buildSshdRecords(sshd), snippet] });
  await app.openServer('local');
  await waitForShellPrompt(app);

  await tapTerminalAction(app, 'Run snippet');
  await app.tapButton('Greet');
  await app.fillField('name', '$(id) "Ada"');
  await app.tapButton('Review');
  await app.tapButton('Run');

  await waitForTerminalText(app, 'done 2');
  expect(sshd.readFile('greeting.txt')).toBe('Hello $(id) "Ada"\n');
});

test('a run goes on while the user is on another screen', async ({ app }) => {
  const snippet = buildSnippetRecord({
    title: 'Wait',
    body: 'until [ -e proceed ]; do sleep 0.1; done',
  });
  await app.launch({ scenario: 'fresh', records: [...buildSshdRecords(sshd), snippet] });
  await app.openDestination('Snippets');
  await chooseSnippets(app, ['Wait']);
  await chooseServers(app, 'all');
  await startBatch(app);
  await expect(app.getButton('Wait on local, Running')).toBeVisible();

  if (app.isCompact) {
    await app.tapButton('Back');
  }
  await app.openDestination('Keys');
  sshd.writeFile('proceed', '');
  await app.openDestination('Snippets');
  await app.tapButton('Run history');

  await expect(app.getButton(/^Wait\s*OK/, app.page.getByRole('dialog'))).toBeVisible();
});

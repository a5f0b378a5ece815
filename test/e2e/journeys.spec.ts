import { LLMock } from '@copilotkit/aimock';
import { spawnSync } from 'node:child_process';
import { listMissingRequirements } from '../support/requirements';
import { startSshd, type Sshd } from '../support/sshd';
import { installStandInPrograms } from '../support/standInPrograms';
import { startSudoSshd, SUDO_REQUIREMENTS } from '../support/sudoSshd';
import { startTcpProxy, type TcpProxy } from '../support/tcpProxy';
import { buildProviderRecords } from './support/ai';
import { getFinding } from './support/diagnose';
import { openInEditor, typeAtLineEnd } from './support/editor';
import { expect, test } from './support/fixtures';
import { buildSshdRecords } from './support/sshdRecords';
import {
  openNewTerminal,
  openSshdTerminal,
  typeInTerminal,
  waitForShellPrompt,
  waitForTerminalText,
} from './support/terminal';

function skipUnlessAvailable(requirements: string[]) {
  const missingNames = listMissingRequirements(requirements).join(', ');
  test.skip(!process.env.CI && missingNames !== '', `needs ${missingNames}`);
}

test.describe('a service is down', () => {
  skipUnlessAvailable(SUDO_REQUIREMENTS);

  /** Root owns these files, so both the edit and the restart need sudo. */
  const FAILED_SERVICE_SCRIPT = `
    mkdir -p /run/systemd/system orders
    printf 'host = 127.0.0.1\\nport = 80800\\n' >orders/orders.conf
    echo 'failed failed' >orders/state
    echo 'orders: invalid port 80800 in orders.conf' >orders/journal`;
  const DIAGNOSIS_REPLY = [
    '## Critical: orders has an invalid port',
    'Correct the port in orders.conf, then restart the service.',
    '> orders: invalid port 80800 in orders.conf',
    '```bash\nsudo systemctl restart orders\n```',
  ].join('\n');

  let provider: LLMock;
  let sshd: Sshd;

  test.beforeEach(async () => {
    provider = new LLMock({ host: '127.0.0.1', port: 0 });
    provider.onMessage('invalid port 80800', { content: DIAGNOSIS_REPLY });
    await provider.start();
    sshd = await startSudoSshd({ sudoPolicy: 'password', setupScript: FAILED_SERVICE_SCRIPT });
    installStandInPrograms(sshd);
  });
  test.afterEach(() => Promise.all([provider.stop(), sshd.stop()]));

  test('the user diagnoses it, corrects its config and restarts it', async ({ app, page }) => {
    const finding = getFinding(app, 'orders has an invalid port');
    await app.launch({
      scenario: 'fresh',
      records: [...buildSshdRecords(sshd), ...buildProviderRecords(provider.url)],
    });

    await test.step('diagnose the service', async () => {
      await app.openServer('local', 'AI');
      await app.tapTab('Service');
      await app.tapButton(/^orders/);
      await app.tapButton('Diagnose');
      await expect(finding).toBeVisible();
    });

    await test.step('edit the config and review the diff', async () => {
      await app.tapTab('Files');
      await openInEditor(app, `${sshd.homeDirectory}/orders/orders.conf`, 'port = 80800');
      await typeAtLineEnd(app, 'port', '', 1);
      await app.tapButton('Save');
      await expect(page.getByLabel('Removed line 2: port = 80800')).toBeVisible();
      await expect(page.getByLabel('Added line 2: port = 8080')).toBeVisible();
    });

    await test.step('save with sudo', async () => {
      await app.tapButton('Save to server');
      await app.tapButton('Save with sudo');
      await app.fillField('Password', sshd.password);
      await app.tapButton('Continue');
      await expect(page.getByText('No changes', { exact: true })).toBeVisible();
      expect(sshd.readFile('orders/orders.conf')).toBe('host = 127.0.0.1\nport = 8080\n');
    });

    await test.step('restart the service without a second password prompt', async () => {
      await app.tapButton('Back to files');
      await app.tapTab('AI');
      await app.tapButton('Run', finding);
      await expect(finding.getByText('Exit code 0')).toBeVisible();
    });

    await test.step('follow its log', async () => {
      await app.tapTab('Terminal');
      await waitForShellPrompt(app);
      await typeInTerminal(app, 'journalctl -f -u orders\n');
      await waitForTerminalText(app, /listening on port 8080$/m);
    });
  });
});

test.describe('the connection drops in the middle of vim', () => {
  skipUnlessAvailable(['tmux', 'vim']);

  let sshd: Sshd;
  let proxy: TcpProxy;

  test.beforeEach(async () => {
    sshd = await startSshd();
    proxy = await startTcpProxy({ targetPort: sshd.port });
  });
  test.afterEach(() => Promise.all([proxy.stop(), sshd.stop()]));

  function countTmuxClients() {
    const socketPath = `${sshd.environment.TMUX_TMPDIR}/tmux-${sshd.uid}/rackside`;
    const { stdout } = spawnSync('tmux', ['-S', socketPath, 'list-clients'], { encoding: 'utf8' });
    return stdout.split('\n').filter(Boolean).length;
  }

  test('the user comes back and goes on typing', async ({ app, page }) => {
    await openSshdTerminal(app, sshd, { port: proxy.port, keepsTerminalsRunning: true });
    await typeInTerminal(app, 'vim notes.txt\n');
    await waitForTerminalText(app, /^~/m);
    await typeInTerminal(app, 'ibefore the drop');
    await waitForTerminalText(app, 'before the drop');

    await page.evaluate(() => window.rackside.network.setState({ isConnected: false }));
    proxy.setRejecting(true);
    proxy.dropConnections();
    await expect.poll(countTmuxClients).toBe(0);
    await expect(page.getByRole('alert')).toBeVisible();
    proxy.setRejecting(false);
    await page.evaluate(() => window.rackside.network.setState({ isConnected: true }));
    await expect.poll(countTmuxClients).toBe(1);

    await page.keyboard.type(', and after it');
    await waitForTerminalText(app, 'before the drop, and after it');
    await app.tapButton('Esc');
    await page.keyboard.type(':wq\n');
    await waitForShellPrompt(app);

    expect(sshd.readFile('notes.txt')).toBe('before the drop, and after it\n');
  });

  test('a plain terminal offers to keep the next ones running', async ({ app }) => {
    await openSshdTerminal(app, sshd, { port: proxy.port });
    await typeInTerminal(app, 'vim notes.txt\n');
    await waitForTerminalText(app, /^~/m);

    proxy.dropConnections();
    await app.tapButton('Turn on');
    await expect(app.getButton('Turn on')).toBeHidden();
    await openNewTerminal(app);

    await expect.poll(countTmuxClients).toBe(1);
  });
});

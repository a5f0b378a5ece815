import { LLMock } from '@copilotkit/aimock';
import { DEMO_PASSWORD } from '../../dev/demoServer/demoHosts';
import { agreeToSend, buildProviderRecords } from '../e2e/support/ai';
import { buildDemoHostRecords } from '../e2e/support/connections';
import { getFinding, openProbe, waitForFindings } from '../e2e/support/diagnose';
import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import { captureScreen } from './captureScreen';

const PLAIN_REPLY = `Nothing stands out. To watch the load for a while:

\`\`\`bash
uptime; sleep 600
\`\`\``;

/** The trailing spaces keep the reply streaming until the test stops it. */
const SLOW_REPLY = `## Critical: eu-central-production-order-events-consumer-for-reports-12 is down
Its port is taken by another process.
> bind() to 0.0.0.0:8080 failed (98: Address already in use)
\`\`\`bash
sudo ss -tlnp
\`\`\`
${' '.repeat(50_000)}`;

/** Captures once `text` is on screen, after scrolling to it. */
async function captureText(app: PreviewApp, text: string | RegExp, name: string) {
  await app.page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(app, `diagnose-${name}`);
}

async function openDemoHost(app: PreviewApp, records: ReturnType<typeof buildDemoHostRecords>) {
  await app.launch({ scenario: 'fresh', records });
  await app.openServer('local', 'AI');
}

test('findings, a fix and the history', async ({ app, page }) => {
  await app.launch();
  await app.openServer('web-01', 'AI');
  await captureText(app, 'Find out what’s wrong', 'idle');
  await app.tapButton('Diagnose');
  await app.tapButton('Don’t send');
  await captureText(app, 'Nothing was sent', 'unsent');
  await app.tapButton('Review and send');
  await agreeToSend(app);
  await waitForFindings(app);
  await captureScreen(app, 'diagnose-findings');
  await app.tapButton('Run', getFinding(app, 'Port 9100'));
  await captureText(app, /Status: active/, 'fix-output');
  await app.tapButton('Explain');
  await expect(app.getButton('Copy answer')).toBeInViewport();
  await captureScreen(app, 'diagnose-follow-up');
  await openProbe(app, 'Disk space');
  await captureText(app, 'Copy output', 'probe');
  await app.tapButton('Close');

  await app.tapTab('Service');
  await captureText(app, 'Orders API', 'service-picker');
  await app.tapButton(/^orders-api/);
  await captureText(app, 'Whole system', 'history');
  await page.getByText('Whole system').tap();
  await captureText(app, /secrets hidden/, 'history-reopened');
});

test('denied probes and unusual replies', async ({ app }) => {
  const provider = new LLMock({ host: '127.0.0.1', port: 0 });
  provider.addFixture({
    match: { predicate: () => true },
    response: { content: SLOW_REPLY },
    chunkSize: 20,
    latency: 100,
  });
  await provider.start();
  try {
    const records = [
      ...buildDemoHostRecords('no-sudo.example.com'),
      ...buildProviderRecords(provider.url),
    ];
    await app.launch({ scenario: 'fresh', records });
    await app.openServer('local', 'AI');
    await app.tapButton('Diagnose');
    await captureText(app, 'You can run this once', 'streaming');
    await app.tapButton('Stop');
    await captureText(app, 'Stopped', 'stopped');
    await app.tapButton('Repeat with sudo');
    await app.fillField('Password', DEMO_PASSWORD);
    await captureScreen(app, 'diagnose-probing');
    await app.tapButton('Continue');
    await captureText(app, 'Can’t use sudo', 'sudo-refused');

    provider
      .clearFixtures()
      .addFixture({ match: { predicate: () => true }, response: { content: PLAIN_REPLY } });
    await app.tapButton('Diagnose again');
    await app.tapButton('Run');
    await captureText(app, /load average/, 'plain-reply-running');
    await app.tapButton('Stop command');
    await app.tapButton('Edit');
    await app.fillField('Command', 'seq 20; exit 2');
    await app.tapButton('Run');
    await captureText(app, 'Show 8 earlier lines', 'fix-failed');
  } finally {
    await provider.stop();
  }
});

test('container scope without a provider', async ({ app }) => {
  await openDemoHost(app, buildDemoHostRecords('docker-fleet.example.com'));
  await app.tapTab('Container');
  const firstRow = app.getButton(/^eu-central/).first();
  await expect(firstRow).toBeVisible();
  await captureScreen(app, 'diagnose-container-picker');
  await firstRow.tap();
  await app.tapButton('Diagnose');
  await app.tapButton('Cancel');
  await captureText(app, /^Set up$/, 'no-provider');
});

test('account without a shell', async ({ app }) => {
  await openDemoHost(app, buildDemoHostRecords('sftp-only.example.com'));
  await captureText(app, 'Can’t run commands', 'no-shell');
});

test('offline server', async ({ app }) => {
  await openDemoHost(app, buildDemoHostRecords('refused.example.com'));
  await captureText(app, 'Edit server', 'offline');
});

test('Windows', async ({ app }) => {
  await openDemoHost(app, buildDemoHostRecords('192.0.2.52', { osFamily: 'windows' }));
  await captureText(app, 'No conversations yet', 'windows');
});

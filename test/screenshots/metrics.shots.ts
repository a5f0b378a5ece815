import { agreeToSend } from '../e2e/support/ai';
import { buildDemoHostRecords } from '../e2e/support/connections';
import { expect, test } from '../e2e/support/fixtures';
import { buildScheduleRecord, getChart, waitUntilLive } from '../e2e/support/metrics';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import { searchServers } from '../e2e/support/servers';
import { buildSshdRecords } from '../e2e/support/sshdRecords';
import { buildLaterWindow } from '../support/metrics';
import { createSshAccount } from '../support/sshAccount';
import { startSshd } from '../support/sshd';
import { captureScreen } from './captureScreen';

async function openMetrics(app: PreviewApp, serverName: string) {
  await searchServers(app, serverName);
  await app.openServer(serverName, 'Metrics');
}

async function returnToServerList(app: PreviewApp) {
  await (app.isCompact ? app.tapButton('Back') : app.openDestination('Servers'));
}

async function captureWhileScrubbing(app: PreviewApp, chartTitle: string, name: string) {
  await getChart(app, chartTitle).scrollIntoViewIfNeeded();
  const { x, y } = await app.getCenter(getChart(app, chartTitle));
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 55, y }],
  });
  await expect(app.page.getByText(/at \d\d:\d\d:\d\d$/).first()).toBeVisible();
  await captureScreen(app, name);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('charts, details and recommendations', async ({ app }) => {
  await app.launch();
  await app.openServer('web-01', 'Metrics');
  await waitUntilLive(app);
  await captureWhileScrubbing(app, 'CPU', 'metrics-live');
  await app.tapButton('Get recommendations');
  await agreeToSend(app);
  await expect(app.page.getByText('look for a leak')).toBeAttached();
  await captureScreen(app, 'metrics-recommendations');
  await app.tapButton('Close', app.page.getByRole('dialog', { name: 'Recommendations' }));
  await app.tapTab('24 h');
  await captureWhileScrubbing(app, 'Network', 'metrics-gaps');
  await app.tapButton('Show top processes');
  await app.page.getByText('100% CPU is one whole core').scrollIntoViewIfNeeded();
  await captureScreen(app, 'metrics-details');
});

test('schedule', async ({ app }) => {
  const [server, knownHost] = buildDemoHostRecords('web-02.example.com');
  const schedule = buildScheduleRecord(server.value.id, {
    ...buildLaterWindow(),
    metrics: ['cpu', 'disk'],
  });
  await app.launch({ scenario: 'fresh', records: [server, knownHost, schedule] });
  await app.openServer('local', 'Metrics');
  await expect(app.getButton('Go live now')).toBeVisible();
  await captureScreen(app, 'metrics-paused');
  await app.tapButton('Go live now');
  await captureScreen(app, 'metrics-starting');
  await app.tapButton('Edit schedule');
  await captureScreen(app, 'metrics-schedule');
  await app.fillField('Sample every', '1');
  await app.fillField('Until', '25:00');
  await app.tapButton('Save schedule');
  await captureScreen(app, 'metrics-schedule-errors');
});

test('limited and failed servers', async ({ app }) => {
  await app.launch({ records: buildDemoHostRecords('sftp-only.example.com') });
  await openMetrics(app, 'build-mac');
  await waitUntilLive(app);
  await captureScreen(app, 'metrics-macos');
  await returnToServerList(app);
  await openMetrics(app, 'win-files');
  await captureScreen(app, 'metrics-windows');
  await returnToServerList(app);
  await openMetrics(app, 'local');
  await expect(app.page.getByText('Stopped', { exact: true })).toBeVisible();
  await captureScreen(app, 'metrics-no-shell');
  await returnToServerList(app);
  await openMetrics(app, 'backup-nas');
  await expect(app.getButton('Show saved samples')).toBeVisible();
  await captureScreen(app, 'metrics-offline');
  await app.tapButton('Show saved samples');
  await captureScreen(app, 'metrics-saved-samples');
});

test('missing sources and a lost connection', async ({ app }) => {
  const account = createSshAccount();
  // The disk chart needs df, and the process list needs sed.
  ['df', 'sed'].forEach(name => account.writeFile(`bin/${name}`, '#!/bin/sh\nexit 1\n', 0o755));
  const sessionEnvironment = { PATH: `${account.homeDirectory}/bin:/usr/bin:/bin` };
  const sshd = await startSshd({ account, sessionEnvironment });
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
  await app.openServer('local', 'Metrics');
  await app.page.getByText('isn’t reporting this').scrollIntoViewIfNeeded();
  await captureScreen(app, 'metrics-unavailable');
  await app.tapButton('Show top processes');
  await app.page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(app, 'metrics-processes-failed');
  await sshd.stop();
  await app.page.getByText('Paused', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'metrics-connection-lost');
});

import { startSshd, type Sshd } from '../support/sshd';
import { agreeToSend } from './support/ai';
import { buildDemoHostRecords } from './support/connections';
import { expect, test } from './support/fixtures';
import {
  buildScheduleRecord,
  countPlottedSamples,
  getChart,
  waitUntilLive,
} from './support/metrics';
import { buildSshdRecords } from './support/sshdRecords';
import { waitForTerminalText } from './support/terminal';

const TOOLTIP_TEXT = /^\d+% at \d\d:\d\d:\d\d$/;

test.describe('with OpenSSH', () => {
  let sshd: Sshd;
  test.beforeEach(async () => {
    sshd = await startSshd();
  });
  test.afterEach(() => sshd.stop());

  test('acceptance 6: at an interval of 5 s, 20 s add at least 4 CPU points', async ({ app }) => {
    const [server, knownHost] = buildSshdRecords(sshd);
    const slowSchedule = buildScheduleRecord(server.value.id, { intervalSec: 300 });
    await app.launch({ scenario: 'fresh', records: [server, knownHost, slowSchedule] });
    await app.openServer('local', 'Metrics');
    const initialCount = await countPlottedSamples(app, 'CPU');

    await app.tapButton('Edit schedule');
    await app.fillField('Sample every', '5');
    await app.tapButton('Save schedule');

    await expect
      .poll(() => countPlottedSamples(app, 'CPU'), { timeout: 60_000 })
      .toBeGreaterThanOrEqual(initialCount + 4);
    // The samples' own times prove the 20 s, however slowly the test runs.
    const [{ sampleCount }] = await app.page.evaluate(() =>
      window.rackside.database.executeStatement(`
        SELECT COUNT(cpuPct) AS sampleCount FROM metricSamples WHERE intervalSec = 5
        AND sampledAt < 20000 + (SELECT MIN(sampledAt) FROM metricSamples WHERE intervalSec = 5)`),
    );
    expect(sampleCount).toBeGreaterThanOrEqual(4);
  });
});

test('a sideways drag shows the value of a sample', async ({ app }) => {
  await app.launch();
  await app.openServer('web-01', 'Metrics');
  const center = await app.getCenter(getChart(app, 'CPU'));

  await app.dragFinger(center, { x: center.x + 60, y: center.y });

  await expect(app.page.getByText(TOOLTIP_TEXT)).toBeVisible();
});

test('a recommended command runs in the terminal after review', async ({ app }) => {
  await app.launch();
  await app.openServer('web-01', 'Metrics');
  await waitUntilLive(app);
  await app.tapButton('Get recommendations');
  await agreeToSend(app);
  await expect(app.page.getByText('look for a leak')).toBeAttached();

  await app.getButton('Run').first().tap();

  await waitForTerminalText(app, /\d+(\.\d)?G\s+\/var/);
});

test('an enabled schedule fills the server card from the list', async ({ app }) => {
  const [server, knownHost] = buildDemoHostRecords('web-02.example.com');
  const schedule = buildScheduleRecord(server.value.id, { enabled: true });

  await app.launch({ scenario: 'fresh', records: [server, knownHost, schedule] });

  await expect(app.getServerCard('local')).toHaveAccessibleName(
    /, CPU \d+%, Memory \d+%, Disk 52%/,
  );
});

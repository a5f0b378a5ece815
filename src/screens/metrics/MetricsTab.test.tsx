import { screen } from '@testing-library/react-native';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { buildLaterWindow, buildSample } from '../../../test/support/metrics';
import { renderRoute } from '../../../test/support/renderWithServices';
import { createDefaultSchedule, type MetricSchedule } from '../../services/metrics/schedule';

const SERVER_ID = 'server';
const SAMPLE_TIMEOUT = { timeout: 20_000 };
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function renderTab(hostname: string, schedule: Partial<MetricSchedule> = {}) {
  await addDemoServer(services, { id: SERVER_ID, hostname });
  await services.metricSchedules.saveRecord({ ...createDefaultSchedule(SERVER_ID), ...schedule });
  return renderRoute(services, 'ServerDetail', { serverId: SERVER_ID, tab: 'metrics' });
}

function findButton(name: string) {
  return screen.findByRole('button', { name }, SAMPLE_TIMEOUT);
}

test('shows limited support on Windows', async () => {
  await renderTab('192.0.2.52');

  expect(screen.getByText('Limited support')).toBeVisible();
});

test('has no disk or network card on macOS', async () => {
  await renderTab('build.example.com');

  await screen.findByLabelText(/^Memory chart/, {}, SAMPLE_TIMEOUT);

  expect(screen.queryByRole('heading', { name: /Disk|Network/ })).toBeNull();
});

test('shows the disk while CPU is unavailable', async () => {
  services.platform.sshTransport.getMachine('web-01.example.com').addFile('/proc/stat', '');

  await renderTab('web-01.example.com');

  expect(await screen.findByLabelText(/^Disk chart.*latest 93%/, {}, SAMPLE_TIMEOUT)).toBeVisible();
  expect(screen.getByText(/^Unavailable/)).toBeVisible();
});

test('goes live outside the capture window on request', async () => {
  const user = await renderTab('web-01.example.com', buildLaterWindow());

  await user.press(await findButton('Go live now'));

  expect(await screen.findByLabelText(/^CPU chart/, {}, SAMPLE_TIMEOUT)).toBeVisible();
});

test('shows the saved samples of a server that is down', async () => {
  await services.metricSamples.saveSamples([
    buildSample({ sampledAt: Date.now() - 3_600_000, cpuPct: 99 }),
  ]);
  const user = await renderTab('refused.example.com');

  await user.press(await findButton('Show saved samples'));

  expect(await screen.findByLabelText(/^CPU chart, last 24 h.*peak 99%/)).toBeVisible();
});

test('saves a window across midnight', async () => {
  const user = await renderTab('web-01.example.com', buildLaterWindow());
  await user.press(await findButton('Edit schedule'));

  await user.paste(screen.getByLabelText('From'), '10pm');
  await user.paste(screen.getByLabelText('Until'), '6');
  await user.press(await findButton('Save schedule'));

  await screen.findByText('Sampling every 5 s, 22:00–06:00', {}, SAMPLE_TIMEOUT);
  expect(services.metricSchedules.listRecords()).toMatchObject([
    { windowStart: '22:00', windowEnd: '06:00' },
  ]);
});

test('asks before discarding an edited schedule', async () => {
  const user = await renderTab('web-01.example.com', buildLaterWindow());
  await user.press(await findButton('Edit schedule'));
  await user.press(screen.getByRole('checkbox', { name: 'Disk' }));

  await user.press(await findButton('Close'));

  expect(await findButton('Discard changes')).toBeOnTheScreen();
});

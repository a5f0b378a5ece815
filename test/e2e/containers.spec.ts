import { DEMO_PASSWORD } from '../../dev/demoServer/demoHosts';
import { PODMAN_REQUIREMENTS, startPodmanSshd } from '../support/podmanSshd';
import { listMissingRequirements } from '../support/requirements';
import { agreeToSend } from './support/ai';
import { getContainerRow, openContainerSheet, openDemoContainers } from './support/containers';
import { expect, test } from './support/fixtures';
import { buildSshdRecords } from './support/sshdRecords';
import { waitForTerminalText } from './support/terminal';

test('acceptance 7: Pause makes a running container paused, and Unpause restores it', async ({
  app,
}) => {
  const missingNames = listMissingRequirements(PODMAN_REQUIREMENTS);
  test.skip(!process.env.CI && missingNames.length > 0, `needs ${missingNames.join(', ')}`);
  const sshd = await startPodmanSshd();
  const readRealState = () => sshd.runPodman('inspect', '--format', '{{.State.Status}}', 'web');
  try {
    await sshd.runContainer('web');
    await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
    await app.openServer('local', 'Containers');
    await app.tapButton('Use sudo');

    await app.tapButton('Pause web');
    await expect(getContainerRow(app, 'web', 'Paused')).toBeVisible();
    expect(await readRealState()).toBe('paused');

    await app.tapButton('Unpause web');
    await expect(getContainerRow(app, 'web', 'Running')).toBeVisible();
    expect(await readRealState()).toBe('running');
  } finally {
    await sshd.stop();
  }
});

test('a followed log holds its position while the user reads older lines', async ({ app }) => {
  await openDemoContainers(app, 'app-01');
  await openContainerSheet(app, 'checkout-api');
  const logList = app.page.getByLabel('Log lines');
  await logList.evaluate(element => element.scrollBy(0, 200));
  await expect(app.getButton(/^(Latest|New) lines$/)).toBeVisible();
  const timeText = await logList
    .getByText(/^\d\d:\d\d:\d\d$/)
    .nth(12)
    .innerText();
  const readLinePosition = async () =>
    (await logList.getByText(timeText).boundingBox())!.y - (await logList.boundingBox())!.y;
  const initialPosition = await readLinePosition();
  const summary = app.page.getByText(/^Last \d+ lines$/);

  await expect(summary).not.toHaveText(await summary.innerText());

  expect(await readLinePosition()).toBeCloseTo(initialPosition, 0);
  await app.tapButton('New lines');
  await expect(app.page.getByText('Following new lines')).toBeInViewport();
});

test('Explain answers about the logs', async ({ app }) => {
  await app.launch();
  await app.openServer('app-01', 'Containers');
  await openContainerSheet(app, 'db-migrate');

  await app.tapButton('Explain');
  await agreeToSend(app);

  await expect(app.page.getByText('The migration could not get its lock')).toBeVisible();
});

test('Inspect finds a value inside a folded section', async ({ app }) => {
  await openDemoContainers(app, 'app-01');
  await openContainerSheet(app, 'checkout-api');
  await app.tapTab('Inspect');
  await expect(app.getButton('"Config": { … }')).toBeAttached();

  await app.tapButton('Search JSON');
  await app.page.getByRole('searchbox', { name: 'Search JSON' }).fill('pool_size');

  await expect(app.page.getByText('"DB_POOL_SIZE=20",')).toBeVisible();
});

test('Open shell opens a terminal tab for the container', async ({ app }) => {
  await openDemoContainers(app, 'app-01');
  await openContainerSheet(app, 'checkout-api');

  await app.tapButton('Container actions');
  await app.tapMenuItem('Open shell');

  await waitForTerminalText(app, 'checkout-api is a demo');
});

test('the New container form keeps its input after a failure', async ({ app }) => {
  await openDemoContainers(app, 'web-02');
  await app.tapButton('New container');
  await app.fillField('Image', 'caddy:2.9');
  await app.fillField('Name', 'cache');
  await app.tapButton('Add port');
  await app.fillField('Server port', '8081');
  await app.fillField('Container port', '80');
  await app.tapButton('Create and start');
  await expect(app.page.getByText(/is already in use/)).toBeVisible();

  await app.fillField('Name', 'blog');
  await app.tapButton('Create and start');
  await app.tapButton('Done');

  await expect(getContainerRow(app, 'blog', 'Running, caddy:2.9, 8081 → 80/tcp')).toBeVisible();
});

test('a cancelled sudo prompt returns to the permission message', async ({ app }) => {
  await openDemoContainers(app, 'docker-denied');
  await app.tapButton('Use sudo');
  await app.tapButton('Cancel');
  await expect(app.page.getByRole('heading', { name: 'Permission denied' })).toBeVisible();

  await app.tapButton('Use sudo');
  await app.page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await app.tapButton('Continue');

  await expect(getContainerRow(app, 'cache', 'Running')).toBeVisible();
});

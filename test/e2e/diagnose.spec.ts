import { DEMO_PASSWORD } from '../../dev/demoServer/demoHosts';
import { getFinding, openProbe, runFirstDiagnosis, waitForFindings } from './support/diagnose';
import { expect, test } from './support/fixtures';

test('a confirmed fix is gone from the next diagnosis', async ({ app }) => {
  await app.launch();
  await app.openServer('web-01', 'AI');
  await runFirstDiagnosis(app);
  const fullDisk = getFinding(app, '/var is 93% full');

  await app.tapButton('Run', fullDisk);
  await app.tapButton('Run anyway');
  await expect(fullDisk.getByText('Exit code 0')).toBeVisible();
  await app.tapButton('Diagnose again');
  await expect(fullDisk).toBeHidden();
  await waitForFindings(app);

  await expect(getFinding(app, 'orders-api is down')).toBeVisible();
  await expect(fullDisk).toBeHidden();
});

test('repeats the denied probes with sudo', async ({ app, page }) => {
  await app.launch();
  await app.openServer('db-primary', 'AI');
  await runFirstDiagnosis(app);

  await app.tapButton('Repeat with sudo');
  await app.fillField('Password', DEMO_PASSWORD);
  await app.tapButton('Continue');
  await expect(page.getByText('14 of 14 done')).toBeVisible();
  await openProbe(app, 'Recent errors');

  await expect(page.getByText('Done · with sudo · exit code 0')).toBeVisible();
});

test('diagnoses a container chosen from the list', async ({ app }) => {
  await app.launch();
  await app.openServer('app-01', 'AI');

  await app.tapTab('Container');
  await app.tapButton(/^mail-worker/);
  await runFirstDiagnosis(app);

  await expect(getFinding(app, 'mail-worker lacks a setting')).toContainText('214 times');
});

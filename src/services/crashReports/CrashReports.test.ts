import { randomUUID } from 'node:crypto';
import { buildServer } from '../../../test/support/buildServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { waitUntil } from '../../../test/support/waitUntil';

test('records an uncaught error', async () => {
  const { crashReports, platform } = await createTestServices();

  platform.uncaughtErrors.emit(new RangeError('index out of range'));

  await waitUntil(() => crashReports.store.getState().reports);
  expect(crashReports.store.getState().reports[0].text).toContain('RangeError: index out of range');
});

test('redacts a secret in the message', async () => {
  const { crashReports } = await createTestServices();
  const secret = randomUUID();

  const report = await crashReports.recordError(new Error(`DB_PASSWORD=${secret}`));

  expect(report.text).not.toContain(secret);
});

test("redacts a saved server's username and hostname", async () => {
  const { crashReports, servers } = await createTestServices();
  await servers.saveRecord(buildServer());

  const report = await crashReports.recordError(new Error('lost deploy@WEB-01.example.com:22'));

  expect(report.text).toContain('lost [server]@[server]:22');
});

test('keeps the newest 20 reports', async () => {
  const { crashReports } = await createTestServices();

  for (let index = 0; index < 22; index += 1) {
    await crashReports.recordError(`failure ${index}`);
  }

  const { reports } = crashReports.store.getState();
  expect(reports).toHaveLength(20);
  expect(reports[0].text).toContain('failure 21');
});

test('opting out deletes the stored reports', async () => {
  const { crashReports } = await createTestServices();
  await crashReports.recordError('failure');

  await crashReports.setEnabled(false);

  expect(crashReports.store.getState().reports).toEqual([]);
});

test('records nothing after opting out', async () => {
  const { crashReports } = await createTestServices();
  await crashReports.setEnabled(false);

  expect(await crashReports.recordError('failure')).toBeNull();
});

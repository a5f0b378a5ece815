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

test.each([
  ['a name with spaces and accents', { name: 'Büro NAS (alt)' }, 'Büro NAS (alt)'],
  ['an IPv6 address', { hostname: '2001:db8::7' }, '2001:db8::7'],
  ['the IPv4 address that a hostname resolved to', {}, '192.0.2.44'],
])('redacts %s', async (_title, fields, text) => {
  const { crashReports, servers } = await createTestServices();
  await servers.saveRecord(buildServer(fields));

  const report = await crashReports.recordError(`lost ${text} again`);

  expect(report.text).toContain('lost [server] again');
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

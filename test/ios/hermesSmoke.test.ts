import path from 'node:path';
import { runOnHermes } from '../support/hermes';
import { BUILD_TIMEOUT_MS } from './buildTimeout';
import { SMOKE_CHECKS } from './hermes/smokeChecks';

let report;

beforeAll(async () => {
  report = JSON.parse(await runOnHermes(path.join(__dirname, 'hermes/smokeEntry.ts')));
}, BUILD_TIMEOUT_MS);

test('loads every service module on Hermes', () => {
  expect(report.modulePaths).toContain('./ssh/Ssh2Transport.ts');
  expect(report.loadErrors).toEqual({});
});

test.each(Object.keys(SMOKE_CHECKS))('%s on Hermes as on Node', async name => {
  const nodeResult = JSON.parse(JSON.stringify(await SMOKE_CHECKS[name]()));

  expect(report.results[name]).toEqual(nodeResult);
});

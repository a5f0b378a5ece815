import { inspect } from 'node:util';
import { FakeClock } from '../../../../dev/standIns/fakeDevice';
import { LinuxReader } from './LinuxReader';

const DF_REPORT = 'Filesystem\n/dev/vda 100 40 60 40% /\nend-of-df -Pk\n';

function buildProcOutput(uptimeSec: number) {
  return `cpu  ${uptimeSec * 25} 0 0 ${uptimeSec * 75} 0 0 0 0 0 0
${uptimeSec}.00 1.00
0.50 0.40 0.30 1/100 42
MemTotal: 1000 kB
MemFree: 400 kB
SwapTotal: 0 kB
SwapFree: 0 kB
  eth0: ${uptimeSec * 1000} 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0
`;
}

/** Resolves the reading of the last result, and the script that requested it. */
async function readResults(...results: { stdout?: string; stderr?: string }[]) {
  const runScript = jest.fn();
  const reader = new LinuxReader(
    { runScript },
    { cpuCount: 1, includesDisk: true, clock: new FakeClock() },
  );
  let reading;
  for (const result of results) {
    runScript.mockResolvedValueOnce({ stdout: '', stderr: '', ...result });
    reading = await reader.readMetrics();
  }
  return { reading: reading!, script: runScript.mock.lastCall[0] };
}

test('calculates rates over the uptime that passed on the server', async () => {
  const { reading } = await readResults(
    { stdout: buildProcOutput(100) },
    { stdout: buildProcOutput(105) },
  );

  expect(reading).toMatchObject({ cpuPct: 25, network: { rxBps: 1000 } });
});

test('reports no rates across a reboot', async () => {
  const { reading } = await readResults(
    { stdout: buildProcOutput(9000) },
    { stdout: buildProcOutput(20) },
  );

  expect(reading).toMatchObject({ cpuPct: null, network: null });
});

test('never yields NaN or Infinity for truncated output', async () => {
  const output = buildProcOutput(105);
  for (let length = 0; length <= output.length; length += 1) {
    const { reading } = await readResults(
      { stdout: buildProcOutput(100) },
      { stdout: output.slice(0, length) },
    );

    expect(inspect(reading)).not.toMatch(/NaN|Infinity/);
  }
});

test('joins a df report that spans two results', async () => {
  const { reading } = await readResults(
    { stderr: DF_REPORT.slice(0, 22) },
    { stderr: DF_REPORT.slice(22) },
  );

  expect(reading.fileSystems).toMatchObject([{ usedPct: 40 }]);
});

test('drops the disk values once df has stopped answering', async () => {
  const { reading } = await readResults({ stderr: DF_REPORT }, {}, {}, {});

  expect(reading.fileSystems).toEqual([]);
});

test('reuses the df options that worked', async () => {
  const { script } = await readResults({ stderr: DF_REPORT }, {});

  expect(script).toMatch(/start_df -Pk$/);
});

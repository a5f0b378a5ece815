import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import { FakeClock } from '../../dev/standIns/fakeDevice';
import { listProcesses } from '../../src/services/metrics/processList';
import { createMetricReader } from '../../src/services/metrics/sampling/createMetricReader';
import { createDefaultSchedule } from '../../src/services/metrics/schedule';
import { METRIC_KINDS, type MetricReading } from '../../src/services/metrics/types';
import { addSshdServer } from '../support/addSshdServer';
import { createTestServices } from '../support/createTestServices';
import { describeIfAvailable } from '../support/describeIfAvailable';
import { findProgram } from '../support/requirements';
import { connectRunner } from '../support/scriptRunner';
import { createSshAccount } from '../support/sshAccount';
import { startSshd, type Sshd } from '../support/sshd';
import { startSudoSshd, SUDO_REQUIREMENTS } from '../support/sudoSshd';
import { waitUntil } from '../support/waitUntil';

/** Starts an sshd whose PATH begins with a directory that `installPrograms` fills. */
function startSshdWithPath(
  installPrograms: (directory: string) => void,
  otherDirectories: string[] = [],
) {
  const account = createSshAccount('sh');
  const programDirectory = account.createDirectory('bin');
  installPrograms(programDirectory);
  return startSshd({
    account,
    sessionEnvironment: { PATH: [programDirectory, ...otherDirectories].join(':') },
  });
}

async function openReader(sshd: Sshd) {
  const { runner, connection } = await connectRunner(sshd);
  const reader = await createMetricReader(
    await runner.openScriptSession(connection),
    METRIC_KINDS,
    new FakeClock(),
  );
  return async function readUntil(condition: (reading: MetricReading) => unknown) {
    let reading!: MetricReading;
    await waitUntil(async () => condition((reading = await reader.readMetrics())));
    return reading;
  };
}

function installBusyBox(directory: string) {
  execFileSync(findProgram('busybox')!, ['--install', '-s', directory]);
}

const SERVERS = [
  {
    program: 'bash',
    startServer: () =>
      startSshd({ sessionEnvironment: { LC_ALL: 'de_DE.UTF-8', BLOCK_SIZE: 'human-readable' } }),
  },
  { program: 'fish', startServer: () => startSshd({ loginShell: 'fish' }) },
  { program: 'tcsh', startServer: () => startSshd({ loginShell: 'tcsh' }) },
  { program: 'busybox', startServer: () => startSshdWithPath(installBusyBox) },
];

for (const { program, startServer } of SERVERS) {
  describeIfAvailable([program], `metrics with ${program} and noisy rc files`, () => {
    let sshd: Sshd;

    beforeAll(async () => {
      sshd = await startServer();
      for (const rcPath of ['.bashrc', '.tcshrc', '.config/fish/config.fish']) {
        sshd.writeFile(rcPath, 'echo "MemTotal: 1 kB"\n');
      }
    });

    afterAll(() => sshd.stop());

    test('stores a complete sample', async () => {
      const services = await createTestServices({ sshTransport: createNodeSshTransport() });
      const server = await addSshdServer(services, sshd);
      const getLatestSample = async () =>
        (await services.metricSamples.listLatestSamples(server.id, 1))[0];

      await services.metricSchedules.saveRecord({
        ...createDefaultSchedule(server.id),
        enabled: true,
      });

      await waitUntil(async () => (await getLatestSample())?.diskUsedPct);
      expect(await getLatestSample()).toMatchObject({
        cpuPct: expect.any(Number),
        memUsedMb: expect.any(Number),
        memTotalMb: Math.round(os.totalmem() / 1024 ** 2),
        netRxBps: expect.any(Number),
        netTxBps: expect.any(Number),
      });
    });

    test('reads cores, load, uptime, swap and the size of the root file system', async () => {
      const readUntil = await openReader(sshd);
      const { blocks, bsize } = fs.statfsSync('/');

      const reading = await readUntil(({ fileSystems }) => fileSystems.length > 0);

      expect(reading).toMatchObject({
        cpuCount: expect.any(Number),
        loadAverages: [expect.any(Number), expect.any(Number), expect.any(Number)],
        uptimeSec: expect.closeTo(os.uptime(), -2),
        swap: { totalBytes: expect.any(Number) },
        fileSystems: expect.arrayContaining([
          expect.objectContaining({ mountPath: '/', totalBytes: blocks * bsize }),
        ]),
      });
    });

    test('lists the test process', async () => {
      const services = await createTestServices({ sshTransport: createNodeSshTransport() });
      const server = await addSshdServer(services, sshd);

      const processes = await listProcesses(services, server.id);

      expect(processes.find(({ pid }) => pid === process.pid)?.residentBytes).toBeGreaterThan(10e6);
    });
  });
}

describe('with a df that hangs', () => {
  let sshd: Sshd;
  const HANGING_DF = `#!/bin/sh
echo started >>"$HOME/df.log"
while [ -e "$HOME/hang" ]; do sleep 0.1; done
exec ${findProgram('df')} "$@"`;
  const releaseDf = () => fs.rmSync(`${sshd.homeDirectory}/hang`, { force: true });

  beforeEach(async () => {
    const installDf = (directory: string) =>
      fs.writeFileSync(`${directory}/df`, HANGING_DF, { mode: 0o755 });
    sshd = await startSshdWithPath(installDf, ['/usr/bin', '/bin']);
    sshd.writeFile('hang', '');
    sshd.writeFile('df.log', '');
  });

  afterEach(() => {
    releaseDf();
    return sshd.stop();
  });

  function countDfStarts() {
    return String(sshd.readFile('df.log')).split('\n').length - 1;
  }

  test('reads the other metrics', async () => {
    const readUntil = await openReader(sshd);

    const reading = await readUntil(({ cpuPct }) => cpuPct !== null);

    expect(reading).toMatchObject({ memory: { totalBytes: os.totalmem() }, fileSystems: [] });
  });

  test('starts no second df', async () => {
    const readUntil = await openReader(sshd);
    let readingCount = 0;

    await readUntil(() => countDfStarts() > 0 && ++readingCount === 10);

    expect(countDfStarts()).toBe(1);
  });

  test('runs df again after it recovers', async () => {
    const readUntil = await openReader(sshd);
    await readUntil(() => countDfStarts() > 0);

    releaseDf();

    const reading = await readUntil(
      ({ fileSystems }) => countDfStarts() > 1 && fileSystems.length > 0,
    );
    expect(reading.fileSystems.map(usage => usage.mountPath)).toContain('/');
  });
});

describeIfAvailable(SUDO_REQUIREMENTS, 'with an unreadable /proc/stat', () => {
  let sshd: Sshd;

  beforeAll(async () => {
    // The mount exists only in the private namespace of this sshd.
    const setupScript =
      'root_file=$(mktemp); mount --bind "$root_file" /proc/stat; rm "$root_file"';
    sshd = await startSudoSshd({ sudoPolicy: 'denied', setupScript });
  });

  afterAll(() => sshd.stop());

  test('reports disk and memory without CPU', async () => {
    const readUntil = await openReader(sshd);

    const reading = await readUntil(
      ({ fileSystems, network }) => fileSystems.length > 0 && network,
    );

    expect(reading).toMatchObject({ cpuPct: null, memory: { totalBytes: os.totalmem() } });
  });
});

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
import { connectRunner } from '../support/scriptRunner';
import { createSshAccount } from '../support/sshAccount';
import { startSshd, type Sshd } from '../support/sshd';
import { startSudoSshd, SUDO_REQUIREMENTS, type SudoSshdOptions } from '../support/sudoSshd';
import { waitUntil } from '../support/waitUntil';

const FULL_DISK_PATH = '/run/Full Disk';
/**
 * Runs in the sshd's private mount namespace, so that no result depends on the machine's own disks
 * or interfaces: it adds a full disk, and makes loopback the only physical interface.
 */
const HOST_SCRIPT = `
mkdir '${FULL_DISK_PATH}'
mount -t tmpfs -o size=64k /dev/test-disk '${FULL_DISK_PATH}'
head -c 65536 /dev/zero > '${FULL_DISK_PATH}/data'
mount -t tmpfs tmpfs /sys
mkdir -p /sys/class/net/lo/device
`;

function startHost({ setupScript = '', ...options }: Partial<SudoSshdOptions>) {
  return startSudoSshd({
    sudoPolicy: 'denied',
    setupScript: HOST_SCRIPT + setupScript,
    ...options,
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

/** df answers in the background, and rates need two readings. */
function hasDiskAndRates({ fileSystems, network }: MetricReading) {
  return fileSystems.length > 0 && network !== null;
}

const HOST_OPTIONS_BY_PROGRAM: Record<string, Partial<SudoSshdOptions>> = {
  bash: { sessionEnvironment: { LC_ALL: 'de_DE.UTF-8', BLOCK_SIZE: 'human-readable' } },
  fish: { loginShell: 'fish' },
  tcsh: { loginShell: 'tcsh' },
  busybox: {
    setupScript: 'mkdir /run/bin; "$(command -v busybox)" --install -s /run/bin',
    sessionEnvironment: { PATH: '/run/bin' },
  },
};

for (const [program, hostOptions] of Object.entries(HOST_OPTIONS_BY_PROGRAM)) {
  describeIfAvailable([...SUDO_REQUIREMENTS, program], `with ${program} and noisy rc files`, () => {
    let sshd: Sshd;

    beforeAll(async () => {
      sshd = await startHost(hostOptions);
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
        diskUsedPct: 100,
        netRxBps: expect.any(Number),
        netTxBps: expect.any(Number),
      });
    });

    test('reads the details that a sample does not store', async () => {
      const readUntil = await openReader(sshd);

      const reading = await readUntil(hasDiskAndRates);

      expect(reading).toMatchObject({
        cpuCount: expect.any(Number),
        loadAverages: [expect.any(Number), expect.any(Number), expect.any(Number)],
        uptimeSec: expect.closeTo(os.uptime(), -2),
        swap: { totalBytes: expect.any(Number) },
        network: { interfaceNames: ['lo'] },
        fileSystems: expect.arrayContaining([
          expect.objectContaining({ mountPath: FULL_DISK_PATH, totalBytes: 65_536 }),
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
echo '/dev/test-disk 100 40 60 40% /'`;
  const releaseDf = () => fs.rmSync(`${sshd.homeDirectory}/hang`, { force: true });

  beforeEach(async () => {
    const account = createSshAccount('sh');
    account.writeFile('bin/df', HANGING_DF, 0o755);
    const sessionEnvironment = { PATH: `${account.homeDirectory}/bin:/usr/bin:/bin` };
    sshd = await startSshd({ account, sessionEnvironment });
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
    const setupScript =
      'root_file=$(mktemp); mount --bind "$root_file" /proc/stat; rm "$root_file"';
    sshd = await startHost({ setupScript });
  });

  afterAll(() => sshd.stop());

  test('reports disk and memory without CPU', async () => {
    const readUntil = await openReader(sshd);

    const reading = await readUntil(hasDiskAndRates);

    expect(reading).toMatchObject({ cpuPct: null, memory: { totalBytes: os.totalmem() } });
  });
});

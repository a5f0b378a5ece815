import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import type { DiagnosisScope } from '../../src/services/diagnose/types';
import { addSshdServer } from '../support/addSshdServer';
import { buildProvider } from '../support/buildProvider';
import { createTestServices } from '../support/createTestServices';
import { describeIfAvailable } from '../support/describeIfAvailable';
import {
  AGREEING_PROMPTS,
  getFixRun,
  getProbeResult,
  openDiagnosis,
  waitForPrompt,
} from '../support/diagnoses';
import { FakeLlmServer } from '../support/FakeLlmServer';
import { PODMAN_REQUIREMENTS, startPodmanSshd, type PodmanSshd } from '../support/podmanSshd';
import { createUniqueSleep } from '../support/scriptRunner';
import type { Sshd } from '../support/sshd';
import { buildHideProgramScript, startSudoSshd, SUDO_REQUIREMENTS } from '../support/sudoSshd';
import { waitUntil } from '../support/waitUntil';

/** Runs in the sshd's private mount namespace. The overlay's whiteout file removes vmstat there. */
const UNHEALTHY_HOST_SCRIPT = `
mount -t tmpfs tmpfs /var
mount -t tmpfs tmpfs /home
mkdir /var/log /var/full /var/inodes /run/upper /run/work
mount -t tmpfs -o size=64k,mode=755 tmpfs /var/full
head -c 65536 /dev/zero > /var/full/data
mount -t tmpfs -o nr_inodes=3 tmpfs /var/inodes
touch /var/inodes/1 /var/inodes/2
echo 'web: bind() to 0.0.0.0:80 failed (98: Address already in use)' > /var/log/syslog
chmod 600 /var/log/syslog
mount -t tmpfs tmpfs /etc/init.d
printf '#!/bin/sh\\necho "web is not running"; exit 3\\n' > /etc/init.d/web
chmod 755 /etc/init.d/web
mknod /run/upper/vmstat c 0 0
mount -t overlay -o lowerdir=/usr/bin,upperdir=/run/upper,workdir=/run/work overlay /usr/bin
${buildHideProgramScript('docker')}
${buildHideProgramScript('podman')}
`;

async function connectDiagnosis(sshd: Sshd, scope?: DiagnosisScope) {
  const services = await createTestServices({
    http: new FakeLlmServer(),
    sshTransport: createNodeSshTransport(),
  });
  await services.aiProviders.records.saveRecord(buildProvider('https://llm.example.com/v1'));
  const server = await addSshdServer(services, sshd);
  const diagnosis = await openDiagnosis(services, server.id, scope);
  const getReport = () =>
    diagnosis.session.store.getState().sentRequest?.prompt.messages[0].content;
  return { services, server, diagnosis, getReport };
}

async function diagnoseServer(sshd: Sshd, scope?: DiagnosisScope) {
  const setup = await connectDiagnosis(sshd, scope);
  await setup.diagnosis.runDiagnosis(AGREEING_PROMPTS);
  return setup;
}

describeIfAvailable([...SUDO_REQUIREMENTS, 'ss', 'service'], 'Diagnose through sshd', () => {
  let sshd: Sshd;
  beforeAll(async () => {
    sshd = await startSudoSshd({ sudoPolicy: 'password', setupScript: UNHEALTHY_HOST_SCRIPT });
  });
  afterAll(() => sshd.stop());

  test('the report shows a full disk', async () => {
    const { getReport } = await diagnoseServer(sshd);

    expect(getReport()).toMatch(/64K +0 +100% \/var\/full$/m);
  });

  test('the report shows exhausted inodes', async () => {
    const { getReport } = await diagnoseServer(sshd);

    expect(getReport()).toMatch(/3 +0 +100% \/var\/inodes$/m);
  });

  test('a probe shows the ports in use', async () => {
    const { diagnosis } = await diagnoseServer(sshd);

    expect(getProbeResult(diagnosis, 'Listening ports').stdout).toContain(`127.0.0.1:${sshd.port}`);
  });

  test('a missing tool does not stop the other probes', async () => {
    const { diagnosis } = await diagnoseServer(sshd);

    expect(getProbeResult(diagnosis, 'CPU and disk activity').status).toBe('missing');
    expect(getProbeResult(diagnosis, 'Busiest processes').status).toBe('done');
  });

  test('repeats only the denied probes with sudo', async () => {
    const { services, diagnosis, getReport } = await diagnoseServer(sshd);
    expect(getProbeResult(diagnosis, 'Recent errors').status).toBe('denied');

    const repetition = diagnosis.repeatWithSudo(AGREEING_PROMPTS);
    (await waitForPrompt(services)).submit([sshd.password]);
    await repetition;

    expect(getReport()).toContain('Address already in use');
    expect(getProbeResult(diagnosis, 'Memory and swap').usedSudo).toBe(false);
  });

  test('lists the init scripts as services', async () => {
    const { diagnosis } = await connectDiagnosis(sshd);

    expect(await diagnosis.host.listServices('initScripts')).toMatchObject([{ name: 'web' }]);
  });

  test('reports the status of a stopped service', async () => {
    const { getReport } = await diagnoseServer(sshd, { kind: 'service', name: 'web' });

    expect(getReport()).toContain('web is not running');
  });

  test('a fix can use sudo', async () => {
    const { services, diagnosis } = await connectDiagnosis(sshd);
    const command = 'sudo touch /var/full/fixed && stat -c %U /var/full/fixed';

    const run = diagnosis.fixes.runFix(command, command);
    (await waitForPrompt(services)).submit([sshd.password]);
    await run;

    expect(getFixRun(diagnosis, command)).toMatchObject({ exitCode: 0, output: 'root' });
  });

  test('a failed fix has both streams in order, and its exit code', async () => {
    const { diagnosis } = await connectDiagnosis(sshd);
    const command = 'echo first; echo second >&2; echo third; exit 7';

    await diagnosis.fixes.runFix(command, command);

    expect(getFixRun(diagnosis, command)).toMatchObject({
      exitCode: 7,
      output: 'first\nsecond\nthird',
    });
  });

  test('Stop ends the process of a fix', async () => {
    const { diagnosis } = await connectDiagnosis(sshd);
    const { command, countProcesses } = createUniqueSleep();
    const run = diagnosis.fixes.runFix(command, command);
    await waitUntil(() => countProcesses() === 1);

    diagnosis.fixes.stopFix(command);
    await run;

    await waitUntil(() => countProcesses() === 0);
    expect(getFixRun(diagnosis, command)?.status).toBe('stopped');
  });
});

describeIfAvailable(PODMAN_REQUIREMENTS, 'Diagnose with Podman', () => {
  let sshd: PodmanSshd;
  beforeAll(async () => {
    sshd = await startPodmanSshd();
    await sshd.runContainer('worker', 'echo "SMTP_HOST is not set" >&2; exit 1', [
      '--restart',
      'on-failure:2',
    ]);
    const readState = () =>
      sshd.runPodman('inspect', '--format', '{{.RestartCount}} {{.State.ExitCode}}', 'worker');
    await waitUntil(async () => (await readState()) === '2 1');
  });
  afterAll(() => sshd.stop());

  test('the system scope shows a container that keeps crashing', async () => {
    const { diagnosis, getReport } = await diagnoseServer(sshd);

    await diagnosis.repeatWithSudo(AGREEING_PROMPTS);

    expect(getReport()).toContain('2 restarts, exit code 1: worker');
  });

  test('the container scope uses the sudo choice of the Containers tab', async () => {
    const scope = { kind: 'container', name: 'worker', runtimeName: 'podman' } as const;
    const { services, server, diagnosis, getReport } = await connectDiagnosis(sshd, scope);
    services.containers.getServerContainers(server.id).changeAccess({ usesSudo: true });

    await diagnosis.runDiagnosis(AGREEING_PROMPTS);

    expect(getReport()).toMatch(/restarts=2 [\s\S]*restart=on-failure[\s\S]*SMTP_HOST is not set/);
  });
});

import { DEMO_PASSWORD } from '../../../dev/demoServer/demoHosts';
import { FakeSshTransport } from '../../../dev/demoServer/FakeSshTransport';
import { followOutput } from '../../../dev/demoServer/commands/programHelpers';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { buildProvider } from '../../../test/support/buildProvider';
import { createTestServices } from '../../../test/support/createTestServices';
import {
  AGREEING_PROMPTS,
  getFixRun,
  getProbeResult,
  openDiagnosis,
  waitForPrompt,
} from '../../../test/support/diagnoses';
import { FakeLlmServer } from '../../../test/support/FakeLlmServer';
import { waitUntil } from '../../../test/support/waitUntil';
import type { DiagnosisScope } from './types';

const SYSTEM: DiagnosisScope = { kind: 'system' };

async function setUpDiagnosis(hostName: string, scope?: DiagnosisScope) {
  const hostname = `${hostName}.example.com`;
  const llm = new FakeLlmServer();
  const transport = new FakeSshTransport();
  const services = await createTestServices({ http: llm, sshTransport: transport });
  await services.aiProviders.records.saveRecord(buildProvider('https://llm.example.com/v1'));
  const server = await addDemoServer(services, { hostname });
  const diagnosis = await openDiagnosis(services, server.id, scope);
  const stallProbe = () =>
    transport
      .getMachine(hostname)
      .addPrograms({ vmstat: (_, process) => followOutput(process, 1000, () => '') });
  return { services, llm, transport, server, diagnosis, stallProbe };
}

async function startSudoRepeat(hostName: string) {
  const setup = await setUpDiagnosis(hostName);
  setup.llm.queueReply('## Note: First');
  await setup.diagnosis.runDiagnosis(AGREEING_PROMPTS);
  const repetition = setup.diagnosis.repeatWithSudo(AGREEING_PROMPTS);
  return { ...setup, repetition, prompt: await waitForPrompt(setup.services) };
}

test.each<[string, DiagnosisScope]>([
  ['web-01', SYSTEM],
  ['web-01', { kind: 'service', name: 'orders-api.service' }],
  ['app-01', { kind: 'container', name: 'mail-worker', runtimeName: 'docker' }],
  ['docker-empty', SYSTEM],
  ['build', SYSTEM],
  ['build', { kind: 'service', name: 'homebrew.mxcl.redis' }],
])('every probe succeeds on the demo host %s for %j', async (hostName, scope) => {
  const { diagnosis } = await setUpDiagnosis(hostName, scope);

  await diagnosis.runDiagnosis(AGREEING_PROMPTS);

  const { results } = diagnosis.store.getState();
  expect(results.filter(({ status, stderr }) => status !== 'done' || stderr !== '')).toEqual([]);
});

test('counts the secrets that it removed from the report', async () => {
  const { diagnosis } = await setUpDiagnosis('web-01');

  await diagnosis.runDiagnosis(AGREEING_PROMPTS);

  const { sentRequest } = diagnosis.session.store.getState();
  expect(sentRequest?.redactionCount).toBe(2);
  expect(JSON.stringify(sentRequest)).not.toContain('example-pass');
});

test('a stop after the last probe sends nothing', async () => {
  const { diagnosis } = await setUpDiagnosis('web-01');
  diagnosis.store.subscribe(({ results }) => {
    if (results.every(({ status }) => status === 'done')) {
      diagnosis.stopProbes();
    }
  });

  await diagnosis.runDiagnosis(AGREEING_PROMPTS);

  expect(diagnosis.session.store.getState().sentRequest).toBeNull();
});

test('a journal that silently hides entries counts as denied', async () => {
  const { diagnosis } = await setUpDiagnosis('sudo-password');

  await diagnosis.runDiagnosis(AGREEING_PROMPTS);

  expect(getProbeResult(diagnosis, 'Recent errors')).toMatchObject({
    status: 'denied',
    stderr: '',
    exitCode: 0,
  });
});

test('cancelling the sudo prompt keeps the findings', async () => {
  const { diagnosis, repetition, prompt } = await startSudoRepeat('sudo-password');

  prompt.cancel();
  await repetition;

  expect(diagnosis.session.store.getState().conversation.messages[1].content).toBe(
    '## Note: First',
  );
  expect(getProbeResult(diagnosis, 'Recent errors').status).toBe('denied');
});

test('reports an account that may not use sudo', async () => {
  const { diagnosis, repetition, prompt } = await startSudoRepeat('no-sudo');

  prompt.submit([DEMO_PASSWORD]);
  await repetition;

  expect(diagnosis.store.getState().sudoError).toMatchObject({ code: 'sudoUnavailable' });
});

test('a later run uses sudo again for the denied probes', async () => {
  const { diagnosis, repetition, prompt } = await startSudoRepeat('sudo-password');
  prompt.submit([DEMO_PASSWORD]);
  await repetition;

  await diagnosis.runDiagnosis(AGREEING_PROMPTS);

  expect(getProbeResult(diagnosis, 'Recent errors')).toMatchObject({
    status: 'done',
    usedSudo: true,
  });
});

test('sends nothing after Stop', async () => {
  const { diagnosis, llm, stallProbe } = await setUpDiagnosis('web-01');
  stallProbe();
  const run = diagnosis.runDiagnosis(AGREEING_PROMPTS);
  await waitUntil(() => getProbeResult(diagnosis, 'Disk space').status === 'done');

  diagnosis.stopProbes();
  await run;

  expect(diagnosis.store.getState()).toMatchObject({ phase: 'idle', error: null });
  expect(llm.requests).toEqual([]);
});

test('reports a connection that drops during the probes', async () => {
  const { diagnosis, transport, stallProbe } = await setUpDiagnosis('web-01');
  stallProbe();
  const run = diagnosis.runDiagnosis(AGREEING_PROMPTS);
  await waitUntil(() => getProbeResult(diagnosis, 'Disk space').status === 'done');

  transport.dropConnections();
  await run;

  expect(diagnosis.store.getState().error).toMatchObject({ code: 'connectionLost' });
});

test('disconnecting ends a running fix', async () => {
  const { diagnosis, services, server } = await setUpDiagnosis('web-01');
  const command = 'echo started; sleep 600';
  const run = diagnosis.fixes.runFix(command, command);
  await waitUntil(() => getFixRun(diagnosis, command)?.output);

  services.connections.disconnectServer(server.id);
  await run;

  expect(getFixRun(diagnosis, command)?.status).not.toBe('running');
});

test('keeps the diagnosis of a scope while another is selected', async () => {
  const { diagnosis, services, server } = await setUpDiagnosis('web-01');
  const diagnoses = services.getServerDiagnoses(server.id);

  diagnoses.selectScope({ kind: 'service', name: 'nginx.service' });

  expect(diagnoses.selectScope(SYSTEM)).toBe(diagnosis);
});

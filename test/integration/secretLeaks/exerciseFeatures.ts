import { randomBytes, randomInt } from 'node:crypto';
import type { ConversationSession } from '../../../src/services/ai/conversation/ConversationSession';
import { ContainerLog } from '../../../src/services/containers/logs/ContainerLog';
import {
  applyServerFields,
  createServerDraft,
  createServerForm,
  createServerFormSchema,
  type ServerForm,
} from '../../../src/services/servers/serverForm';
import { exportBackupText, importBackupText } from '../../support/backups';
import { runScripts } from '../../support/batchRuns';
import type { TestServices } from '../../support/createTestServices';
import { AGREEING_PROMPTS, openDiagnosis } from '../../support/diagnoses';
import { editFile, saveEdits } from '../../support/editorFiles';
import type { FakeLlmServer } from '../../support/FakeLlmServer';
import { connectFileManager } from '../../support/fileSession';
import { generateWithSshKeygen } from '../../support/keyFiles';
import type { Sshd } from '../../support/sshd';
import { installStandInPrograms } from '../../support/standInPrograms';
import { createTerminalDriver } from '../../support/terminalDriver';
import { waitUntil } from '../../support/waitUntil';

/** The line of an unencrypted OpenSSH Ed25519 key file that holds most of the private seed. */
const KEY_SEED_LINE_INDEX = 4;

/** A host key prompt has no fields, and submitting it trusts the key. */
const TRUST_HOST_KEY: string[] = [];

export interface Scenario {
  services: TestServices;
  llm: FakeLlmServer;
  /** The app logs in to this one with a password. */
  passwordSshd: Sshd;
  /** The app logs in to this one with a key, and uses its password only for sudo. */
  sudoSshd: Sshd;
}

function createSecret() {
  return `s7${randomBytes(12).toString('hex')}`;
}

/** The worst case for a failure: nothing catches it, and it becomes a crash report. */
async function reportRejection({ platform }: TestServices, operation: Promise<unknown>) {
  await operation.catch(error => platform.uncaughtErrors.emit(error));
}

/** Submits `answers` to each prompt that appears until `operation` settles. */
function answerPrompts<Result>(
  services: TestServices,
  operation: Promise<Result>,
  answers: string[],
) {
  const unsubscribe = services.prompts.store.subscribe(({ prompts: [prompt] }) =>
    setImmediate(() => prompt?.submit(answers)),
  );
  return operation.finally(unsubscribe);
}

async function saveServerForm(services: TestServices, sshd: Sshd, values: Partial<ServerForm>) {
  const draft = createServerDraft(services);
  const { hostname, port, username } = sshd;
  const form = { ...createServerForm({ ...draft, hostname, port, username }), ...values };
  const fields = createServerFormSchema(draft.id, services).parse(form);
  const server = await applyServerFields(services, draft, fields);
  await services.servers.saveRecord(server);
  return server;
}

async function logInWithSavedPassword({ services, passwordSshd }: Scenario) {
  const { password } = passwordSshd;
  const server = await saveServerForm(services, passwordSshd, { name: 'saved-password', password });
  await answerPrompts(services, services.connections.connectServer(server.id), TRUST_HOST_KEY);
  return password;
}

/** The password is wrong, so the login fails. */
async function logInWithTypedPassword({ services, passwordSshd }: Scenario) {
  const password = createSecret();
  const server = await saveServerForm(services, passwordSshd, { name: 'typed-password' });
  await reportRejection(
    services,
    answerPrompts(services, services.connections.connectServer(server.id), [password]),
  );
  return password;
}

async function logInWithKey({ services, sudoSshd }: Scenario) {
  const keyPassphrase = createSecret();
  const { text, publicKey } = generateWithSshKeygen('-t ed25519 -a 2', keyPassphrase);
  await reportRejection(
    services,
    services.keys.importKey({ text, passphrase: `${keyPassphrase}!` }),
  );
  const sshKey = await services.keys.importKey({ text, passphrase: keyPassphrase });
  const keyText = await services.storage.secrets.decryptSecret(sshKey.privateKeyEnc);
  sudoSshd.writeFile('.ssh/authorized_keys', `${publicKey}\n`, 0o600);
  const server = await saveServerForm(services, sudoSshd, {
    name: 'key-server',
    authType: 'key',
    keyId: sshKey.id,
  });
  await answerPrompts(services, services.connections.connectServer(server.id), TRUST_HOST_KEY);
  return { server, keyPassphrase, privateKey: keyText.split('\n')[KEY_SEED_LINE_INDEX] };
}

async function addProvider({ services }: Scenario) {
  const apiKey = createSecret();
  await services.aiProviders.saveProvider({
    kind: 'compatible',
    label: 'Test AI',
    baseUrl: 'https://llm.example.com/v1',
    model: 'test-model',
    apiKey,
    keepsSavedKey: false,
  });
  return apiKey;
}

function waitForReply(session: ConversationSession) {
  return waitUntil(() => !session.store.getState().isBusy);
}

async function askAi({ services }: Scenario, serverId: string, text: string, attachment?: string) {
  const session = services.createConversationSession({ serverId, purpose: 'explain' });
  await session.sendMessage({ text, attachment }, AGREEING_PROMPTS);
  await waitForReply(session);
  return session.store.getState();
}

async function explainOutput(scenario: Scenario, serverId: string, output: string, secret: string) {
  expect(output).toContain(secret);
  scenario.llm.queueReply('It looks fine.');
  await askAi(scenario, serverId, 'Explain this.', output);
}

/** Some providers quote the key that they refuse. */
async function provokeKeyRefusal(scenario: Scenario, serverId: string, apiKey: string) {
  scenario.llm.queueUnauthorized(`${apiKey} is not valid`);
  const { error } = await askAi(scenario, serverId, 'Is the disk full?');
  scenario.services.platform.uncaughtErrors.emit(error);
}

async function plantInQuestion(scenario: Scenario, serverId: string) {
  const secret = createSecret();
  scenario.llm.queueReply('Check the grants.');
  await askAi(scenario, serverId, `Why does mysql -u app -p${secret} fail?`);
  return secret;
}

async function plantInTerminal(scenario: Scenario, serverId: string) {
  const secret = createSecret();
  const terminal = createTerminalDriver(
    (await scenario.services.terminals.ensureTerminal(serverId))!,
  );
  await terminal.waitForPrompt();
  await terminal.enterCommand(`API_TOKEN=${secret} env | grep API`);
  await explainOutput(scenario, serverId, terminal.readText(), secret);
  return secret;
}

/** Uploads a file, saves it with sudo, and leaves an unsaved draft. */
async function plantInFile(scenario: Scenario, serverId: string) {
  const { services, sudoSshd } = scenario;
  const secret = createSecret();
  const fileManager = await connectFileManager(services, serverId);
  await fileManager.startUploads(sudoSshd.homeDirectory, {
    'app.env': `PORT=80\nDATABASE_URL=postgres://app:${secret}@db/app\n`,
  });
  await fileManager.waitForTransfer('completed');
  const file = await services.editor.openFile(serverId, `${sudoSshd.homeDirectory}/app.env`);
  editFile(file, 'PORT=80', 'PORT=81');
  await answerPrompts(services, saveEdits(file, { usesSudo: true }), [sudoSshd.password]);
  editFile(file, 'PORT=81', `OLD_PASSWORD=${secret}`);
  await services.editor.flushDrafts();
  await services.bookmarks.addBookmark(serverId, sudoSshd.homeDirectory);
  await explainOutput(scenario, serverId, file.getFileText(), secret);
  return secret;
}

async function plantInContainerLog(scenario: Scenario, serverId: string) {
  const secret = createSecret();
  scenario.sudoSshd.writeFile(
    'container.log',
    `2027-01-01T00:00:00.000000000Z Authorization: Bearer ${secret}\n`,
  );
  const log = new ContainerLog(
    scenario.services.containers.getServerContainers(serverId).runRuntime,
    'web',
  );
  void log.startFollowing();
  await waitUntil(() => log.store.getState().lines);
  log.stopFollowing();
  await explainOutput(scenario, serverId, log.store.getState().lines![0].text, secret);
  return secret;
}

async function plantInProbe({ services, llm, sudoSshd }: Scenario, serverId: string) {
  const secret = createSecret();
  sudoSshd.writeFile('container.log', `{"level":"error","client_secret":"${secret}"}\n`);
  llm.queueReply('## Warning: The login fails');
  const diagnosis = await openDiagnosis(services, serverId, {
    kind: 'container',
    name: 'web',
    runtimeName: 'docker',
  });
  await diagnosis.runDiagnosis(AGREEING_PROMPTS);
  await waitForReply(diagnosis.session);
  expect(llm.requests.at(-1)!.body).toContain('client_secret');
  return secret;
}

async function plantInSnippet(scenario: Scenario, serverId: string) {
  const { services } = scenario;
  const secret = createSecret();
  const { body } = await services.snippetLibrary.saveSnippet({
    title: 'Print the database login',
    body: `echo PGPASSWORD=${secret}`,
    language: 'bash',
    tags: [],
  });
  const [{ output }] = await runScripts(services, [body], [services.servers.findRecord(serverId)!]);
  await explainOutput(scenario, serverId, output, secret);
  return secret;
}

async function plantInError({ services }: Scenario) {
  const secret = createSecret();
  await services.crashReports.recordError(new SyntaxError(`cannot parse "password=${secret}"`));
  return secret;
}

async function sampleMetrics({ services }: Scenario, serverId: string) {
  const stopWatching = services.metricScheduler.watchServer(serverId);
  await waitUntil(async () => (await services.metricSamples.listLatestSamples(serverId, 1))[0]);
  stopWatching();
}

async function setUpAppLock({ services }: Scenario) {
  // Six digits, the length that the keypad takes, would also occur by chance in timestamps.
  const passcode = String(randomInt(1e13, 1e14));
  await services.appLock.replacePasscode('', passcode);
  expect(await services.appLock.unlockWithPasscode(passcode)).toBe(true);
  return passcode;
}

async function exportAndImportBackup({ services }: Scenario) {
  const passphrase = createSecret();
  const text = await exportBackupText(services, passphrase);
  await reportRejection(
    services,
    importBackupText(services, text, { passphrase: `${passphrase}!` }),
  );
  await importBackupText(services, text, { passphrase });
  return passphrase;
}

/** Uses every feature, and resolves the secrets that it gave to them, by name. */
export async function exerciseFeatures(scenario: Scenario) {
  const { services, sudoSshd } = scenario;
  installStandInPrograms(sudoSshd);
  await services.sync.enableSync();
  const savedPassword = await logInWithSavedPassword(scenario);
  const typedPassword = await logInWithTypedPassword(scenario);
  const { server, keyPassphrase, privateKey } = await logInWithKey(scenario);
  const apiKey = await addProvider(scenario);
  await provokeKeyRefusal(scenario, server.id, apiKey);
  await sampleMetrics(scenario, server.id);
  const contentSecrets = {
    question: await plantInQuestion(scenario, server.id),
    terminalOutput: await plantInTerminal(scenario, server.id),
    file: await plantInFile(scenario, server.id),
    containerLog: await plantInContainerLog(scenario, server.id),
    probeOutput: await plantInProbe(scenario, server.id),
    snippet: await plantInSnippet(scenario, server.id),
    errorMessage: await plantInError(scenario),
  };
  const credentials = {
    savedPassword,
    typedPassword,
    keyPassphrase,
    privateKey,
    apiKey,
    sudoPassword: sudoSshd.password,
    passcode: await setUpAppLock(scenario),
    backupPassphrase: await exportAndImportBackup(scenario),
  };
  await services.sync.syncNow();
  return { server, credentials, contentSecrets };
}

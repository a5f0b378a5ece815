import type { AppServices } from '../../src/services/createAppServices';
import { createDefaultSchedule } from '../../src/services/metrics/schedule';
import { TmuxSessions } from '../../src/services/terminal/tmux/TmuxSessions';
import type { Server } from '../../src/types/server';
import { addDemoServer } from '../../test/support/addDemoServer';
import { runScripts } from '../../test/support/batchRuns';
import { AGREEING_PROMPTS } from '../../test/support/diagnoses';
import { editFile } from '../../test/support/editorFiles';
import type { FakeLlmServer } from '../../test/support/FakeLlmServer';
import { buildSample } from '../../test/support/metrics';
import { waitUntil } from '../../test/support/waitUntil';
import { FIXTURE_PASSCODE } from './fixtureFiles';

const CONFIG_PATH = '/etc/nginx/nginx.conf';

async function addSyncedRecords(services: AppServices): Promise<Server> {
  const { terminalThemes, platform } = services;
  const theme = {
    ...terminalThemes.resolveTheme('dark'),
    id: platform.crypto.randomUUID(),
    name: 'Night shift',
  };
  await terminalThemes.customThemes.saveRecord(theme);
  await terminalThemes.chooseTheme('dark', theme.id);
  const sshKey = await services.keys.generateKey('Fixture key');
  const server = await addDemoServer(services, {
    tags: ['production', 'zürich'],
    macAddress: '00:00:5E:00:53:01',
    broadcast: '192.0.2.255',
    wolAuthorized: true,
    keepsTerminalsRunning: true,
    terminalThemeId: theme.id,
  });
  await addDemoServer(services, {
    name: 'behind-web-01',
    authType: 'key',
    keyId: sshKey.id,
    secretEnc: null,
    jumpServerId: server.id,
  });
  await services.bookmarks.addBookmark(server.id, '/etc/nginx');
  await services.metricSchedules.saveRecord({
    ...createDefaultSchedule(server.id),
    intervalSec: 30,
    windowStart: '22:00',
    windowEnd: '06:00',
  });
  await services.aiProviders.saveProvider({
    kind: 'compatible',
    label: 'Fixture AI',
    baseUrl: 'https://llm.example.com/v1',
    model: 'fixture-model',
    apiKey: 'fixture-api-key',
    keepsSavedKey: false,
  });
  const snippet = await services.snippetLibrary.saveSnippet({
    title: 'Disk usage',
    body: 'df -h',
    language: 'bash',
    tags: ['disks'],
  });
  const deletedSnippet = await services.snippetLibrary.duplicateSnippet(snippet);
  await services.snippets.deleteRecord(deletedSnippet.id);
  return server;
}

/** The first write stores a snapshot, and the second stores the edits that follow it. */
async function addDraft({ editor }: AppServices, server: Server): Promise<void> {
  const file = await editor.openFile(server.id, CONFIG_PATH);
  editFile(file, 'www-data', 'web');
  await editor.flushDrafts();
  editFile(file, 'web', 'nginx');
  await editor.flushDrafts();
}

async function addLocalRecords(
  services: AppServices,
  server: Server,
  llm: FakeLlmServer,
): Promise<void> {
  await services.serverFacts.getFacts(await services.connections.connectServer(server.id));
  await addDraft(services, server);
  await services.fileVersions.addVersion(server.id, CONFIG_PATH, 'user nobody;\r\n');
  await new TmuxSessions(services).rememberTab(
    server.id,
    services.platform.crypto.randomUUID(),
    'Logs',
  );
  await runScripts(services, ['df -h'], [server]);
  await services.metricSamples.saveSamples([buildSample({ serverId: server.id })]);
  await services.crashReports.recordError('TypeError: undefined is not a function');
  llm.queueReply('```bash\ndf -h\n```\nShows the free space.');
  const session = services.createConversationSession({ serverId: server.id, purpose: 'command' });
  await session.sendMessage(
    { text: 'Is the disk full?', attachment: 'No space left on device' },
    AGREEING_PROMPTS,
  );
  await waitUntil(() => !session.store.getState().isBusy);
}

/** Each value differs from its default, which a schema substitutes for a value that it cannot read. */
async function changeSettings(services: AppServices, server: Server): Promise<void> {
  await services.appearanceSettings.updateValues({ colorScheme: 'light', isPaneCollapsed: true });
  await services.terminalSettings.updateValues({
    fontSize: 16,
    lineHeight: 1.3,
    cursorShape: 'bar',
    isCursorBlinking: false,
  });
  await services.editorSettings.updateValues({ fontSize: 15, wrapsLines: true });
  await services.fileSettings.updateValues({
    sortField: 'size',
    isDescending: true,
    showsHiddenFiles: true,
  });
  await services.serverListSettings.updateValues({ sortField: 'hostname' });
  await services.crashReports.settings.updateValues({ isEnabled: false });
  await services.appLock.replacePasscode('', FIXTURE_PASSCODE);
  await services.appLock.settings.updateValues({
    timeoutSec: 300,
    usesBiometrics: false,
    failedAttemptCount: 1,
  });
  await services.sync.enableSync();
  services.containers
    .getServerContainers(server.id)
    .changeAccess({ usesSudo: true, preferredRuntimeName: 'podman' });
  services.lastSeenTimes.markSeen(server.id);
  await waitUntil(
    async () => 'settings.lastSeen' in (await services.platform.keyValueStore.getAllItems()),
  );
}

/** Stores a record of every synced and local type, and a value in every settings group. */
export async function populateDevice(services: AppServices, llm: FakeLlmServer): Promise<void> {
  const server = await addSyncedRecords(services);
  await addLocalRecords(services, server, llm);
  await changeSettings(services, server);
}

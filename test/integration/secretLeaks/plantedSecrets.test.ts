import { webcrypto } from 'node:crypto';
import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import * as redaction from '../../../src/services/ai/redaction';
import { createAppServices } from '../../../src/services/createAppServices';
import { createTestPlatform } from '../../support/createTestPlatform';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { FakeLlmServer } from '../../support/FakeLlmServer';
import { listEncodings } from '../../support/listEncodings';
import { startSshd } from '../../support/sshd';
import { startSudoSshd, SUDO_REQUIREMENTS } from '../../support/sudoSshd';
import { exerciseFeatures } from './exerciseFeatures';
import { recordOutputs } from './recordOutputs';

const SCENARIO_TIMEOUT_MS = 180_000;

/** Resolves the planted values, and all the text that reached each destination. */
async function runScenario() {
  const llm = new FakeLlmServer();
  const platform = await createTestPlatform({ http: llm, sshTransport: createNodeSshTransport() });
  const outputs = recordOutputs(platform);
  const services = await createAppServices(platform);
  const passwordSshd = await startSshd();
  const sudoSshd = await startSudoSshd({ sudoPolicy: 'password' });
  try {
    const { server, credentials, contentSecrets } = await exerciseFeatures({
      services,
      llm,
      passwordSshd,
      sudoSshd,
    });
    const [snippet] = services.snippets.listRecords();
    await services.crashReports.loadReports();
    return {
      serverId: server.id,
      credentials,
      allSecrets: { ...credentials, ...contentSecrets },
      userText: {
        serverName: server.name,
        hostname: server.hostname,
        username: server.username,
        remotePath: sudoSshd.homeDirectory,
        snippetTitle: snippet.title,
        snippetBody: snippet.body,
      },
      textsByDestination: {
        'the database file': outputs.readDatabaseFile(),
        'SQL statements': outputs.readDatabaseWrites(),
        settings: outputs.readSettings(),
        'the sync store': outputs.readSyncStore(),
        'the console': outputs.readConsole(),
        'store states': outputs.readStoreStates(),
        'the backup file': Buffer.from(platform.deviceFiles.sharedFiles[0].bytes).toString(),
        'decrypted crash reports': JSON.stringify(services.crashReports.store.getState()),
        'decrypted conversations': JSON.stringify(
          await services.conversations.listConversations(server.id),
        ),
        'AI requests': llm.requests.map(({ url, body }) => `${url}\n${body}`).join('\n'),
      },
    };
  } finally {
    services.dispose();
    jest.restoreAllMocks();
    await Promise.all([passwordSshd.stop(), sudoSshd.stop()]);
  }
}

let result: Awaited<ReturnType<typeof runScenario>>;

/** Returns the names of the values that reached `destination`, raw or encoded. */
function findLeaks(destination: string, valuesByName: Record<string, string>) {
  const text = result.textsByDestination[destination];
  return Object.keys(valuesByName).filter(name =>
    listEncodings(valuesByName[name]).some(encoding => text.includes(encoding)),
  );
}

describeIfAvailable(SUDO_REQUIREMENTS, 'after every feature has handled secrets', () => {
  beforeAll(async () => {
    result = await runScenario();
  }, SCENARIO_TIMEOUT_MS);

  test.each([
    'the database file',
    'SQL statements',
    'settings',
    'the sync store',
    'the console',
    'the backup file',
    'decrypted crash reports',
    'decrypted conversations',
    'AI requests',
  ])('no secret is in %s', destination => {
    expect(findLeaks(destination, result.allSecrets)).toEqual([]);
  });

  // The stores of a log, a file or a snippet hold the content that their screen shows.
  test('no credential has been in any store', () => {
    expect(findLeaks('store states', result.credentials)).toEqual([]);
  });

  test.each(['the database file', 'settings', 'the sync store', 'the backup file'])(
    'no server name, address, path or snippet is readable in %s',
    destination => {
      expect(findLeaks(destination, result.userText)).toEqual([]);
    },
  );

  test.each(['the database file', 'settings', 'the sync store'])(
    'the search finds the server ID, which is not encrypted, in %s',
    destination => {
      expect(findLeaks(destination, { serverId: result.serverId })).toEqual(['serverId']);
    },
  );
});

describeIfAvailable(SUDO_REQUIREMENTS, 'with encryption and redaction disabled', () => {
  beforeAll(async () => {
    const copyAndLogInput = async (_algorithm, _key, bytes) => {
      console.debug(bytes);
      return Uint8Array.from(bytes).buffer;
    };
    jest.spyOn(webcrypto.subtle, 'encrypt').mockImplementation(copyAndLogInput);
    jest.spyOn(webcrypto.subtle, 'decrypt').mockImplementation(copyAndLogInput);
    jest
      .spyOn(redaction, 'redactSecrets')
      .mockImplementation(text => ({ text, redactionCount: 0 }));
    result = await runScenario();
  }, SCENARIO_TIMEOUT_MS);

  test.each([
    ['the database file', ['file', 'snippet', 'terminalOutput']],
    ['SQL statements', ['file', 'snippet', 'terminalOutput']],
    ['the sync store', ['snippet']],
    ['the console', ['savedPassword']],
    ['store states', ['savedPassword', 'privateKey', 'apiKey']],
    ['the backup file', ['savedPassword', 'privateKey', 'apiKey']],
    ['decrypted crash reports', ['errorMessage']],
    ['decrypted conversations', ['question', 'probeOutput']],
    [
      'AI requests',
      ['question', 'terminalOutput', 'file', 'containerLog', 'probeOutput', 'snippet'],
    ],
  ])('the search finds the leaks in %s', (destination, expectedNames) => {
    expect(findLeaks(destination, result.allSecrets)).toEqual(
      expect.arrayContaining(expectedNames),
    );
  });
});

import { LLMock } from '@copilotkit/aimock';
import path from 'node:path';
import type { ProviderKind } from '../../src/types/ai';
import { describeError } from '../../src/utils/errors/describeError';
import { buildProvider } from '../support/buildProvider';
import { createTestServices } from '../support/createTestServices';
import { waitUntil } from '../support/waitUntil';

const provider = new LLMock({ host: '127.0.0.1', port: 0 });

beforeAll(() =>
  provider.loadFixtureFile(path.join(__dirname, '../fixtures/ai/aimock-input.json')).start(),
);
afterAll(() => provider.stop());

async function askProvider(kind: ProviderKind, text: string, serverUrl = provider.url) {
  const services = await createTestServices();
  const apiKeyEnc = await services.storage.secrets.encryptSecret('test-key');
  await services.aiProviders.records.saveRecord(
    buildProvider(`${serverUrl}/v1`, { kind, apiKeyEnc }),
  );
  const session = services.createConversationSession({ serverId: null, purpose: 'command' });
  await session.sendMessage(
    { text },
    { requestProviderSetup: jest.fn(), requestConsent: jest.fn() },
  );
  await waitUntil(() => !session.store.getState().isBusy);
  const { conversation, error } = session.store.getState();
  return { reply: conversation.messages[1], error };
}

describe.each(['openai', 'anthropic'] as const)('the %s protocol', kind => {
  test('streams multi-byte text', async () => {
    const { reply } = await askProvider(kind, 'hello');

    expect(reply).toMatchObject({ content: 'Run `df -h` — ディスク 💾', status: 'complete' });
  });

  test('omits reasoning', async () => {
    expect((await askProvider(kind, 'reasoning')).reply.content).toBe('uptime');
  });

  test('marks a reply that reached the token limit', async () => {
    expect((await askProvider(kind, 'truncated')).reply).toMatchObject({ status: 'truncated' });
  });

  test('fails a reply whose connection closes early', async () => {
    expect(await askProvider(kind, 'disconnect')).toMatchObject({
      reply: { status: 'failed' },
      error: { code: 'replyInterrupted' },
    });
  });

  test.each([
    ['unauthorized', 'Invalid API key'],
    ['throttled', 'Rate limit exceeded'],
    ['overloaded', 'Overloaded'],
  ])('shows the provider’s message when %s', async (text, expectedMessage) => {
    const { error } = await askProvider(kind, text);

    expect(describeError(error).message).toContain(expectedMessage);
  });
});

test('lists the models of an endpoint', async () => {
  const { aiProviders } = await createTestServices();
  const form = { ...buildProvider(`${provider.url}/v1`), apiKey: '', keepsSavedKey: false };

  expect(await aiProviders.listModels(form)).toContain('gpt-4o');
});

test('shows "No network" for a provider that has stopped', async () => {
  const stoppedProvider = new LLMock({ host: '127.0.0.1', port: 0 });
  const serverUrl = await stoppedProvider.start();
  await stoppedProvider.stop();

  const { error } = await askProvider('compatible', 'hello', serverUrl);

  expect(describeError(error).title).toBe('No network');
});

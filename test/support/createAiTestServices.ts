import type { AiProvider } from '../../src/types/ai';
import type { CommandTarget } from '../../src/types/commandTarget';
import { buildProvider } from './buildProvider';
import { buildServer } from './buildServer';
import { createTestServices } from './createTestServices';
import { FakeLlmServer } from './FakeLlmServer';

/** Services with one server, and a provider that `llm` plays. Pass null for no provider. */
export async function createAiTestServices(providerOverrides: Partial<AiProvider> | null = {}) {
  const llm = new FakeLlmServer();
  const services = await createTestServices({ http: llm });
  const server = buildServer();
  await services.servers.saveRecord(server);
  if (providerOverrides) {
    await services.aiProviders.records.saveRecord(
      buildProvider('https://llm.example.com/v1', providerOverrides),
    );
  }
  return { services, llm, server };
}

export function createMockTarget(overrides: Partial<CommandTarget> = {}): CommandTarget {
  return {
    serverName: 'web-01',
    isConnected: true,
    runCommand: jest.fn(async () => true),
    canInsertCommand: command => !command.includes('\n'),
    insertCommand: jest.fn(async () => true),
    ...overrides,
  };
}

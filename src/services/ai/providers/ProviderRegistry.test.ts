import { createAiTestServices } from '../../../../test/support/createAiTestServices';
import { createTestServices } from '../../../../test/support/createTestServices';
import type { ProviderForm } from './providerForm';

const FORM: ProviderForm = {
  kind: 'compatible',
  label: 'First',
  baseUrl: 'https://llm.example.com/v1',
  model: 'test-model',
  apiKey: 'first-api-key',
  keepsSavedKey: false,
};
const FORM_WITH_SAVED_KEY = { ...FORM, apiKey: '', keepsSavedKey: true };
const OTHER_BASE_URL = 'https://other.example.com/v1';

async function createRegistry() {
  const { services, llm } = await createAiTestServices(null);
  const registry = services.aiProviders;
  return { services, llm, registry, provider: await registry.saveProvider(FORM) };
}

test('keeps the API key out of the store', async () => {
  const { registry } = await createRegistry();

  expect(JSON.stringify(registry.records.listRecords())).not.toContain(FORM.apiKey);
});

test('keeps the first provider as the default when another is added', async () => {
  const { registry } = await createRegistry();

  await registry.saveProvider({ ...FORM, label: 'Second' });

  expect(registry.findDefaultProvider()?.label).toBe('First');
});

test('restores the chosen default after a restart', async () => {
  const { registry, services } = await createRegistry();
  await registry.setDefaultProvider((await registry.saveProvider({ ...FORM, label: 'Second' })).id);

  const { aiProviders } = await createTestServices(services.platform);

  expect(aiProviders.findDefaultProvider()?.label).toBe('Second');
});

test('falls back to another provider when the default is deleted', async () => {
  const { registry, provider } = await createRegistry();
  await registry.saveProvider({ ...FORM, label: 'Second' });

  await registry.records.deleteRecord(provider.id);

  expect(registry.findDefaultProvider()?.label).toBe('Second');
});

test('tests an edited provider with its saved key', async () => {
  const { registry, provider, llm } = await createRegistry();
  llm.queueReply('OK');

  await registry.testProvider(FORM_WITH_SAVED_KEY, provider.id);

  expect(llm.requests[0].headers.Authorization).toBe('Bearer first-api-key');
});

test('never sends the saved key to another host', async () => {
  const { registry, provider, llm } = await createRegistry();
  llm.queueReply('OK');

  await registry.testProvider({ ...FORM_WITH_SAVED_KEY, baseUrl: OTHER_BASE_URL }, provider.id);

  expect(llm.requests[0].headers).not.toHaveProperty('Authorization');
});

test('keeps consent when the model changes', async () => {
  const { registry, provider } = await createRegistry();
  await registry.recordConsent(provider);

  const editedProvider = await registry.saveProvider({ ...FORM, model: 'other' }, provider.id);

  expect(registry.hasConsent(editedProvider)).toBe(true);
});

test('needs consent again when the host changes', async () => {
  const { registry, provider } = await createRegistry();
  await registry.recordConsent(provider);

  const editedProvider = await registry.saveProvider(
    { ...FORM, baseUrl: OTHER_BASE_URL },
    provider.id,
  );

  expect(registry.hasConsent(editedProvider)).toBe(false);
});

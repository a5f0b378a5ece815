import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createAiTestServices } from '../../../../test/support/createAiTestServices';
import { renderRoute } from '../../../../test/support/renderWithServices';

async function renderProviders() {
  const { services, llm } = await createAiTestServices({ label: 'Home' });
  const { aiProviders } = services;
  await aiProviders.saveProvider({
    kind: 'openai',
    label: 'Work',
    baseUrl: 'https://work.example.com/v1',
    model: 'small',
    apiKey: 'work-key',
    keepsSavedKey: false,
  });
  const user = await renderRoute(services, 'SettingsSection', { sectionId: 'providers' });
  const pressControl = async (name: string, role = 'button') =>
    user.press(await screen.findByRole(role, { name }));
  return { aiProviders, llm, pressControl };
}

test('sets the default provider', async () => {
  const { aiProviders, pressControl } = await renderProviders();

  await pressControl('Actions for Work');
  await pressControl('Use by default', 'menuitem');

  await waitFor(() => expect(aiProviders.findDefaultProvider()?.label).toBe('Work'));
});

test('adds a self-hosted server without a key', async () => {
  const { pressControl } = await renderProviders();
  await pressControl('Add provider');

  await pressControl('Ollama', 'checkbox');
  await fireEventAsync.changeText(screen.getByLabelText('Base URL'), ' gpu.local:11434/ ');
  await fireEventAsync.changeText(screen.getByLabelText('Model'), 'qwen3');
  await pressControl('Save');

  expect(await screen.findByText('qwen3 · gpu.local:11434')).toBeVisible();
});

test('asks for the API key again when the host changes', async () => {
  const { pressControl } = await renderProviders();
  await pressControl('Work');

  await fireEventAsync.changeText(screen.getByLabelText('Base URL'), 'https://other.example.com');
  await pressControl('Save');

  expect(await screen.findByText(/enter the API key again/)).toBeVisible();
});

test('fills in a model from the endpoint’s list', async () => {
  const { llm, pressControl } = await renderProviders();
  llm.queueResponse({ chunks: ['{"data":[{"id":"small"},{"id":"large"}]}'] });
  await pressControl('Work');

  await pressControl('Choose a model');
  await pressControl('large', 'radio');

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('large');
});

test('shows the provider’s message when a test fails', async () => {
  const { llm, pressControl } = await renderProviders();
  llm.queueUnauthorized('The key has expired.');
  await pressControl('Work');

  await pressControl('Test provider');

  expect(await screen.findByText(/The key has expired/)).toBeVisible();
});

test('clears a test result when a field changes', async () => {
  const { llm, pressControl } = await renderProviders();
  llm.queueReply('OK');
  await pressControl('Work');
  await pressControl('Test provider');
  await screen.findByText('Provider works');

  await fireEventAsync.changeText(screen.getByLabelText('Model'), 'large');

  await waitFor(() => expect(screen.queryByText('Provider works')).toBeNull());
});

test('deletes a provider after confirmation', async () => {
  const { aiProviders, pressControl } = await renderProviders();
  await pressControl('Work');

  await pressControl('Delete provider');
  await pressControl('Delete');

  await waitFor(() => expect(aiProviders.records.listRecords()).toHaveLength(1));
});

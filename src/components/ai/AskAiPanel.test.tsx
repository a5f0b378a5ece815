import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProvider } from '../../../test/support/buildProvider';
import { createAiTestServices, createMockTarget } from '../../../test/support/createAiTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import type { AiProvider } from '../../types/ai';
import { AskAiPanel } from './AskAiPanel';

async function renderPanel(provider?: Partial<AiProvider>) {
  const { services, llm, server } = await createAiTestServices(provider);
  const user = await renderWithServices(
    <AskAiPanel
      serverId={server.id}
      target={createMockTarget()}
      getRecentOutput={() => 'recent output'}
      onClose={jest.fn()}
    />,
    services,
  );
  const pressButton = (name: string | RegExp) => user.press(screen.getByRole('button', { name }));
  async function sendQuestion() {
    fireEvent.changeText(screen.getByLabelText('Message to AI'), 'disk space');
    await pressButton('Send');
  }
  return { services, llm, user, pressButton, sendQuestion };
}

test('attaches no terminal output by default', async () => {
  const { llm, sendQuestion } = await renderPanel();
  llm.queueReply('df -h');

  await sendQuestion();
  await screen.findByText('Review command');

  expect(llm.requests[0].body).not.toContain('recent output');
});

test('attaches terminal output when the user turns it on', async () => {
  const { llm, user, sendQuestion } = await renderPanel();
  llm.queueReply('df -h');

  await user.press(screen.getByRole('switch', { name: 'Attach output' }));
  await sendQuestion();
  await screen.findByText('Review command');

  expect(llm.requests[0].body).toContain('recent output');
});

test('keeps the text if the user declines to send it', async () => {
  const { pressButton, sendQuestion } = await renderPanel({ consentedOrigin: null });
  await sendQuestion();
  await screen.findByText('Send to Test AI?');

  await pressButton('Don’t send');

  expect(screen.getByLabelText('Message to AI')).toHaveDisplayValue('disk space');
});

test('shows a reply without a command as text', async () => {
  const { llm, sendQuestion } = await renderPanel();
  llm.queueReply('Which disk do you mean?');

  await sendQuestion();

  expect(await screen.findByText('Which disk do you mean?')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Run' })).toBeNull();
});

test('offers no Run for a truncated command', async () => {
  const { llm, sendQuestion } = await renderPanel();
  llm.queueReply('rm -rf /var/', 'length');

  await sendQuestion();

  expect(await screen.findByText('The answer was cut off')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Run' })).toBeNull();
});

test('lets the user stop a slow request', async () => {
  const { llm, pressButton, sendQuestion } = await renderPanel();
  llm.queueStall();
  await sendQuestion();
  await screen.findByText('Thinking…');

  await pressButton('Stop');

  expect(await screen.findByText('Stopped')).toBeVisible();
});

test('shows "No network" while offline', async () => {
  const { services, sendQuestion } = await renderPanel();
  services.platform.network.setState({ isConnected: false });

  await sendQuestion();

  expect(await screen.findByText('No network')).toBeVisible();
});

test('retries after the provider refused the key', async () => {
  const { llm, pressButton, sendQuestion } = await renderPanel();
  llm.queueUnauthorized('The key has expired.');
  llm.queueReply('df -h');
  await sendQuestion();
  await screen.findByText(/The key has expired/);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Run' })).toBeEnabled();
});

test('shows the instructions among what was sent', async () => {
  const { llm, pressButton, sendQuestion } = await renderPanel();
  llm.queueReply('df -h');
  await sendQuestion();
  await screen.findByText('Review command');

  await pressButton(/View what was sent/);

  expect(screen.getByText(llm.getLastBody().messages[0].content)).toBeOnTheScreen();
});

test('names the next recipient after the user changes the provider', async () => {
  const { services, llm, sendQuestion } = await renderPanel();
  const otherProvider = buildProvider('https://other.example.com/v1', {
    id: 'other',
    label: 'Other AI',
  });
  llm.queueReply('df -h');
  await sendQuestion();
  await screen.findByText('Review command');

  await act(() => services.aiProviders.records.saveRecord(otherProvider));
  await act(() => services.aiProviders.setDefaultProvider(otherProvider.id));

  expect(screen.getByText(/go to Other AI. The last request went to Test AI/)).toBeVisible();
});

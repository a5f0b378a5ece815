import { fireEvent, screen } from '@testing-library/react-native';
import { createAiTestServices, createMockTarget } from '../../../test/support/createAiTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { ConversationHistory } from './ConversationHistory';

async function renderHistory() {
  const { services, llm, server } = await createAiTestServices();
  const session = services.createConversationSession({ serverId: server.id, purpose: 'explain' });
  llm.queueReply('## The disk is full\n\nOld logs use it.');
  await session.sendMessage(
    { text: 'Explain this.' },
    { requestProviderSetup: jest.fn(), requestConsent: jest.fn() },
  );
  await waitUntil(() => !session.store.getState().isBusy);
  const user = await renderWithServices(
    <ConversationHistory serverId={server.id} target={createMockTarget()} />,
    services,
  );
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  return { llm, pressButton };
}

test('reopens a conversation', async () => {
  const { pressButton } = await renderHistory();

  await pressButton('The disk is full');

  expect(screen.getByText('Old logs use it.')).toBeOnTheScreen();
});

test('continues a conversation', async () => {
  const { llm, pressButton } = await renderHistory();
  llm.queueReply('Rotate them.');
  await pressButton('The disk is full');

  fireEvent.changeText(screen.getByLabelText('Message to AI'), 'What now?');
  await pressButton('Send');

  expect(await screen.findByText('Rotate them.')).toBeOnTheScreen();
  expect(llm.requests[1].body).toContain('Old logs use it.');
});

test('deletes a conversation after confirmation', async () => {
  const { pressButton } = await renderHistory();

  await pressButton('Delete The disk is full');
  await pressButton('Delete');

  expect(await screen.findByText('No conversations yet')).toBeVisible();
});

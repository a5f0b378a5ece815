import { screen } from '@testing-library/react-native';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createAiTestServices } from '../../../test/support/createAiTestServices';
import { renderRoute } from '../../../test/support/renderWithServices';

const FINDING = '## Warning: Clock is off\nIt is late.\n```bash\nuname; exit 3\n```\n';

async function renderAiTab(hostname = 'web-01.example.com') {
  const { services, llm } = await createAiTestServices();
  const server = await addDemoServer(services, { hostname });
  const renderTab = () => renderRoute(services, 'ServerDetail', { serverId: server.id, tab: 'ai' });
  const user = await renderTab();
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  const startDiagnosis = async () => {
    await pressButton('Diagnose');
    // The history says this once the new conversation is saved.
    await screen.findByText('No other conversations');
  };
  return { llm, renderTab, pressButton, startDiagnosis };
}

test('shows the output and the exit code of a fix in place', async () => {
  const { llm, pressButton, startDiagnosis } = await renderAiTab();
  llm.queueReply(FINDING);
  await startDiagnosis();

  await pressButton('Run');

  expect(await screen.findByText('Exit code 3')).toBeVisible();
  expect(screen.getByText('Linux')).toBeVisible();
});

test('a fix from a reply that was cut off cannot run', async () => {
  const { llm, startDiagnosis } = await renderAiTab();
  llm.queueReply(FINDING, 'length');

  await startDiagnosis();

  expect(await screen.findByText('The answer was cut off')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Run' })).toBeNull();
});

test('shows a reply in the wrong format as text', async () => {
  const { llm, startDiagnosis } = await renderAiTab();
  llm.queueReply('The disk looks full to me.');

  await startDiagnosis();

  expect(await screen.findByText('The disk looks full to me.')).toBeVisible();
});

test('a reply continues while the screen is closed', async () => {
  const { llm, startDiagnosis, renderTab } = await renderAiTab();
  llm.queueStall(FINDING);
  await startDiagnosis();
  await screen.findByText('Clock is off');

  await screen.unmountAsync();
  llm.resumeReply('## Note: Memory is fine');
  await renderTab();

  expect(await screen.findByText('Memory is fine')).toBeVisible();
});

test('a Windows server has no Diagnose, but has its history', async () => {
  await renderAiTab('192.0.2.52');

  expect(await screen.findByText('No conversations yet')).toBeVisible();
  expect(screen.getByText('Limited support')).toBeVisible();
});

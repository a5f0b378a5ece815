import { randomBytes } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { buildSnippet, startScripts } from '../../../test/support/batchRuns';
import { createAiTestServices, createMockTarget } from '../../../test/support/createAiTestServices';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderRoute, renderWithServices } from '../../../test/support/renderWithServices';
import { waitUntil } from '../../../test/support/waitUntil';
import type { Snippet } from '../../types/snippet';
import { GenerateSheet } from './editor/GenerateSheet';
import { RunSnippetPanel } from './RunSnippetPanel';

type User = Awaited<ReturnType<typeof renderRoute>>;

async function pressButtons(user: User, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name, disabled: false }));
  }
}

async function renderLibrary(...snippets: Partial<Snippet>[]) {
  const services = await createTestServices();
  await services.snippets.saveRecords(snippets.map(buildSnippet));
  await addDemoServer(services, { hostname: 'app.example.com' });
  await addDemoServer(services, { hostname: 'web.example.com' });
  return { services, user: await renderRoute(services, 'Snippets') };
}

describe('the library', () => {
  test('searches the body', async () => {
    const { user } = await renderLibrary({ title: 'Disks', body: 'df -h' }, { title: 'Load' });

    await user.paste(screen.getByLabelText('Search snippets'), 'DF');

    expect(screen.getAllByRole('checkbox', { name: /^Select / })).toEqual([
      screen.getByRole('checkbox', { name: 'Select Disks' }),
    ]);
  });

  test('filters by tag', async () => {
    const { user } = await renderLibrary({ title: 'Disks', tags: ['disk'] }, { title: 'Load' });

    await user.press(screen.getByRole('checkbox', { name: '#disk' }));

    expect(screen.queryByRole('checkbox', { name: 'Select Load' })).toBeNull();
  });

  test('duplicates a snippet', async () => {
    const { user } = await renderLibrary({ title: 'Load' });

    await user.longPress(screen.getByRole('button', { name: 'Load' }));
    await user.press(await screen.findByRole('menuitem', { name: 'Duplicate' }));

    expect(await screen.findByRole('heading', { name: 'Load copy' })).toBeOnTheScreen();
  });

  test('deletes the selection after a confirmation', async () => {
    const { user, services } = await renderLibrary({ title: 'Load' });
    await user.press(screen.getByRole('checkbox', { name: 'Select Load' }));

    await pressButtons(user, 'Delete selected snippets');
    expect(services.snippets.listRecords()).toHaveLength(1);
    await pressButtons(user, 'Delete');

    expect(await screen.findByText('No snippets yet')).toBeOnTheScreen();
  });
});

describe('a batch', () => {
  async function reviewBatch(body: string) {
    const library = await renderLibrary({ title: 'Clean', body });
    await library.user.press(screen.getByRole('checkbox', { name: 'Select Clean' }));
    await pressButtons(library.user, 'Run 1 snippet', 'Select all', 'Continue with 2 servers');
    return library;
  }

  test('names the servers in the second confirmation, before anything runs', async () => {
    const { user, services } = await reviewBatch('rm -rf /tmp/x');

    await pressButtons(user, 'Run on 2 servers');

    expect(await screen.findByText('app, web')).toBeOnTheScreen();
    expect(services.platform.sshTransport.executedCommands).toEqual([]);
  });

  test('asks for a missing variable', async () => {
    const { user } = await reviewBatch('ls {{path}}');

    await pressButtons(user, 'Run on 2 servers');

    expect(screen.getByText('Enter a value.')).toBeOnTheScreen();
  });

  test('classifies the last typed value of a long script', async () => {
    const { user } = await reviewBatch(`${'# filler\n'.repeat(300)}systemctl {{action=status}}`);

    await user.paste(screen.getByLabelText('action'), 'poweroff');
    await pressButtons(user, 'Run on 2 servers');

    expect(await screen.findByText('Run destructive command?')).toBeOnTheScreen();
  });

  test('needs the second confirmation again for a rerun', async () => {
    const services = await createTestServices();
    const server = await addDemoServer(services, { hostname: 'refused.example.com' });
    const run = await startScripts(services, ['rm -rf /tmp/x'], [server]);
    await run.waitForResults();
    const user = await renderRoute(services, 'BatchRun', { runId: run.runId });

    await pressButtons(user, 'Run failed again', 'Run');

    expect(await screen.findByText('Run destructive command?')).toBeOnTheScreen();
  });

  test('says before a rerun that a stopped snippet may have run', async () => {
    const services = await createTestServices();
    const server = await addDemoServer(services, { hostname: 'sudo-password.example.com' });
    const run = await startScripts(services, ['sudo true'], [server]);
    await waitUntil(() => run.listStatuses()[0] === 'running');
    services.batchRunner.stopRun();
    await run.waitForResults();
    const user = await renderRoute(services, 'BatchRun', { runId: run.runId });

    await pressButtons(user, 'Run the rest again');

    expect(await screen.findByText(/may already have run/)).toBeOnTheScreen();
  });
});

test('the editor refuses a body over 64 KB with its size', async () => {
  const services = await createTestServices();
  const snippet = buildSnippet({ body: 'a'.repeat(70 * 1024) });
  await services.snippets.saveRecord(snippet);
  const user = await renderRoute(services, 'SnippetEditor', { snippetId: snippet.id });

  await pressButtons(user, 'Save');

  expect(screen.getByText(/The script is 70 KB/)).toBeOnTheScreen();
  expect(services.snippets.findRecord(snippet.id)?.updatedAt).toBe(snippet.updatedAt);
});

describe('a revision by AI', () => {
  const secretLine = `export PGPASSWORD=${randomBytes(12).toString('hex')}`;

  async function requestRevision(revisedScript: string) {
    const { services, llm } = await createAiTestServices();
    const onAccept = jest.fn();
    llm.queueReply(`\`\`\`bash\n${revisedScript}\n\`\`\``);
    const user = await renderWithServices(
      <GenerateSheet
        body={`${secretLine}\npg_dump orders`}
        language="bash"
        onAccept={onAccept}
        onClose={jest.fn()}
      />,
      services,
    );
    await user.paste(screen.getByLabelText('Message to AI'), 'compress it');
    await pressButtons(user, 'Send', 'Replace my script');
    return onAccept;
  }

  test('keeps the secret that the provider never saw', async () => {
    const onAccept = await requestRevision('export PGPASSWORD=[REDACTED]\npg_dump -Fc');

    await waitFor(() =>
      expect(onAccept).toHaveBeenCalledWith(`${secretLine}\npg_dump -Fc`, 'compress it'),
    );
  });

  test('asks before it loses a secret', async () => {
    const onAccept = await requestRevision('PGPASSWORD=[REDACTED] pg_dump -Fc');

    expect(await screen.findByText('Remove secrets from your script?')).toBeOnTheScreen();
    expect(onAccept).not.toHaveBeenCalled();
  });
});

test('the terminal panel needs the second confirmation for a destructive value', async () => {
  const { services, server } = await createAiTestServices();
  await services.snippets.saveRecord(
    buildSnippet({ title: 'Control', body: 'systemctl {{action=status}}' }),
  );
  const target = createMockTarget();
  const user = await renderWithServices(
    <RunSnippetPanel serverId={server.id} target={target} onClose={jest.fn()} />,
    services,
  );

  await pressButtons(user, 'Control');
  await user.paste(screen.getByLabelText('action'), 'poweroff');
  await pressButtons(user, 'Review', 'Run');

  expect(await screen.findByText('Run destructive command?')).toBeOnTheScreen();
  expect(target.runCommand).not.toHaveBeenCalled();
});

describe('with a stopped clock', () => {
  afterEach(() => jest.useRealTimers());

  test('the terminal panel disables Run for the second half of a double tap', async () => {
    const { services, server } = await createAiTestServices();
    await services.snippets.saveRecord(buildSnippet({ title: 'Load' }));
    await renderWithServices(
      <RunSnippetPanel serverId={server.id} target={createMockTarget()} onClose={jest.fn()} />,
      services,
    );
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    await fireEvent.press(screen.getByRole('button', { name: 'Load' }));

    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  });
});

import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { connectFileManager, type FileSession } from '../../../test/support/fileSession';
import { waitUntil } from '../../../test/support/waitUntil';

const DIRECTORY = '/tmp/uploads';
const OWNED = { owner: 'deploy' };
let session: FileSession;

function getMachine() {
  return session.services.platform.sshTransport.getMachine('web-01.example.com');
}

async function replaceAllConflicts() {
  await session.waitForAllTransfers('conflict');
  session.files.transfers.resolveConflict(session.listTransfers()[0].id, 'replace', true);
}

beforeEach(async () => {
  const services = await createTestServices();
  session = await connectFileManager(services, (await addDemoServer(services)).id);
  getMachine().addDirectory(DIRECTORY, OWNED);
  getMachine().addFile(`${DIRECTORY}/a`, 'old', OWNED);
  getMachine().addFile(`${DIRECTORY}/b`, 'old', OWNED);
});

afterEach(() => jest.useRealTimers());

describe('a choice that applies to all', () => {
  test('settles every conflict of its batch', async () => {
    await session.startUploads(DIRECTORY, { a: 'new', b: 'new' });

    await replaceAllConflicts();
    await session.waitForAllTransfers('completed');

    expect(getMachine().readTextFile(`${DIRECTORY}/b`)).toBe('new');
  });

  test('does not settle another batch', async () => {
    await session.startUploads(DIRECTORY, { a: 'new' });
    await session.startUploads(DIRECTORY, { b: 'new' });

    await replaceAllConflicts();

    expect(session.files.transfers.store.getState().oldestConflict?.name).toBe('b');
  });

  test('does not replace through a symlink', async () => {
    getMachine().addSymlink(`${DIRECTORY}/link`, 'b', OWNED);
    await session.startUploads(DIRECTORY, { a: 'new', link: 'new' });

    await replaceAllConflicts();

    expect(session.files.transfers.store.getState().oldestConflict?.name).toBe('link');
  });
});

test('500 uploads within one interval change the store once', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const listener = jest.fn();
  let completedCount = 0;
  session.files.transfers.store.subscribe(listener);
  const completion = new Promise<void>(resolve =>
    session.files.transfers.subscribeToCompletions(() => ++completedCount === 500 && resolve()),
  );

  await session.startUploads(
    DIRECTORY,
    Object.fromEntries(Array.from({ length: 500 }, (_, index) => [`file-${index}`, 'new'])),
  );
  await completion;

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a transfer holds a background task until it ends', async () => {
  const { lifecycle, backgroundTask } = session.services.platform;
  const listTaskNames = () => [...backgroundTask.runningTasks].map(task => task.name);
  await session.startUploads(DIRECTORY, { file: 'new' });

  lifecycle.setActivity('background');
  expect(listTaskNames()).toContain('File transfers');
  await session.waitForTransfer('completed');

  expect(listTaskNames()).not.toContain('File transfers');
});

test('a transfer never logs in to a server that the user has disconnected', async () => {
  session.services.connections.disconnectServer(session.files.serverId);

  await session.startUploads(DIRECTORY, { file: 'new' });
  await session.waitForTransfer('paused');

  expect(session.services.platform.sshTransport.countOpenConnections()).toBe(0);
});

test('a path that two devices bookmarked is removed in one step', async () => {
  const { bookmarks } = session.services;
  await bookmarks.addBookmark('server', '/etc');
  await bookmarks.addBookmark('server', '/etc');

  await bookmarks.removeBookmark('server', '/etc');

  expect(bookmarks.listPaths('server')).toEqual([]);
});

test('deleting a server deletes only its bookmarks', async () => {
  const { bookmarks, servers } = session.services;
  await bookmarks.addBookmark(session.files.serverId, '/etc');
  await bookmarks.addBookmark('other', '/srv');

  await servers.deleteRecord(session.files.serverId);
  await waitUntil(() => bookmarks.collection.listRecords().length < 2);

  expect(bookmarks.collection.listRecords()).toMatchObject([{ path: '/srv' }]);
});

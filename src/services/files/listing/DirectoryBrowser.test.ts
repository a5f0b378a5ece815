import { buildSftpEntry } from '../../../../test/support/buildSftpEntry';
import { waitUntil } from '../../../../test/support/waitUntil';
import type { SftpClient } from '../../../types/sftp';
import { AppError } from '../../../utils/errors/AppError';
import { DirectoryBrowser } from './DirectoryBrowser';

type Reply = string[] | null | Promise<string[]>;

/** Each directory that is opened answers with the next of `replyLists`. */
function createBrowser(...replyLists: Reply[][]) {
  let nextHandle = 0;
  const sftp: Partial<SftpClient> = {
    openDirectory: async () => nextHandle++,
    readDirectory: async handle =>
      (await replyLists[handle].shift())?.map(name => buildSftpEntry(name)) ?? null,
    closeHandle: async () => {},
  };
  const getSftp = jest.fn(async () => sftp as SftpClient);
  const browser = new DirectoryBrowser({ getSftp, isConnected: () => true }, () => ({
    sortField: 'name',
    isDescending: false,
  }));
  return {
    browser,
    getSftp,
    listPaths: () => browser.store.getState().entries.map(entry => entry.path),
  };
}

function createDelayedReply() {
  let sendReply!: (names: string[]) => void;
  const reply = new Promise<string[]>(resolve => (sendReply = resolve));
  return { reply, sendReply };
}

test('shows the first rows before the listing ends', async () => {
  const { browser, listPaths } = createBrowser([['first'], createDelayedReply().reply]);

  browser.openDirectory('/spool');
  await waitUntil(() => listPaths().length > 0);

  expect(browser.store.getState()).toMatchObject({
    status: 'loading',
    entries: [{ name: 'first' }],
  });
});

test('lists 50,000 entries in natural order', async () => {
  const names = Array.from({ length: 50_000 }, (_, index) => `job-${index}`);
  const replies = Array.from({ length: 500 }, (_, index) =>
    names.slice(index * 100, (index + 1) * 100),
  );
  const { browser, listPaths } = createBrowser(replies.reverse());

  await browser.openDirectory('/spool');

  expect(listPaths()).toEqual(names.map(name => `/spool/${name}`));
});

test('drops the old rows as soon as another directory opens', async () => {
  const { browser, listPaths } = createBrowser([['old']], [createDelayedReply().reply]);
  await browser.openDirectory('/first');

  browser.openDirectory('/second');

  expect(listPaths()).toEqual([]);
});

test('ignores a late reply for the previous directory', async () => {
  const { reply, sendReply } = createDelayedReply();
  const { browser, listPaths } = createBrowser([['early'], reply], [['current']]);
  const slowListing = browser.openDirectory('/slow');
  await waitUntil(() => listPaths().length > 0);
  await browser.openDirectory('/fast');

  sendReply(['late']);
  await slowListing;

  expect(listPaths()).toEqual(['/fast/current']);
});

test('keeps the rows when a refresh finds the connection lost', async () => {
  const { browser, getSftp, listPaths } = createBrowser([['file']]);
  await browser.openDirectory('/srv');

  getSftp.mockRejectedValue(new AppError('connectionLost', 'test'));
  await browser.refreshDirectory();

  expect(listPaths()).toEqual(['/srv/file']);
});

test('keeps entries that arrive after the end marker', async () => {
  const { browser, listPaths } = createBrowser([['a'], null, ['b']]);

  await browser.openDirectory('/srv');

  expect(listPaths()).toEqual(['/srv/a', '/srv/b']);
});

test('drops names that would lead out of the directory', async () => {
  const { browser, listPaths } = createBrowser([['..', '../../etc', '', 'file']]);

  await browser.openDirectory('/srv');

  expect(listPaths()).toEqual(['/srv/file']);
});

import { buildSftpEntry } from '../../../../test/support/buildSftpEntry';
import type { SftpClient } from '../../../types/sftp';
import { readDirectory } from './readDirectory';

const ROUND_TRIP_MS = 200;

afterEach(() => jest.useRealTimers());

test('reading a small directory takes one round trip', async () => {
  jest.useFakeTimers();
  const replies = [[buildSftpEntry('notes')]];
  const sftp: Partial<SftpClient> = {
    openDirectory: async () => 1,
    readDirectory: () =>
      new Promise(resolve => setTimeout(() => resolve(replies.shift() ?? null), ROUND_TRIP_MS)),
    closeHandle: async () => {},
  };
  const onComplete = jest.fn();

  readDirectory(sftp as SftpClient, '/srv', new AbortController().signal, () => {}).then(
    onComplete,
  );
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

  expect(onComplete).toHaveBeenCalled();
});

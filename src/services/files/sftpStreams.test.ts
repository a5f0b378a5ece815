import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { SFTP_CHUNK_BYTES, type SftpClient } from '../../types/sftp';
import { readRemoteChunks, readRemoteRange, writeRemoteRange } from './sftpStreams';

const MEGABYTE = 1024 * 1024;
const CONTENT = randomBytes(100_000);

function createSftp(methods: Partial<SftpClient>) {
  return methods as SftpClient;
}

afterEach(() => jest.useRealTimers());

test('a read stops at the end of the file', async () => {
  const sftp = createSftp({
    readChunk: async (_, position, length) => CONTENT.subarray(position, position + length),
  });

  expect(CONTENT.subarray(10).equals(await readRemoteRange(sftp, 1, 10, MEGABYTE))).toBe(true);
});

test('a short reply is not the end of the file', async () => {
  const sftp = createSftp({
    readChunk: async (_, position, length) =>
      CONTENT.subarray(position, position + Math.min(length, 4000)),
  });

  expect(CONTENT.equals(await readRemoteRange(sftp, 1, 0, CONTENT.length))).toBe(true);
});

test('a read stays at most 8 MB ahead of a slow consumer', async () => {
  const chunk = new Uint8Array(SFTP_CHUNK_BYTES);
  let bufferedBytes = 0;
  let maxBufferedBytes = 0;
  const readChunk = async () => {
    bufferedBytes += chunk.length;
    maxBufferedBytes = Math.max(maxBufferedBytes, bufferedBytes);
    return chunk;
  };

  await readRemoteChunks(
    createSftp({ readChunk }),
    { handle: 1, start: 0, end: 100 * MEGABYTE },
    async () => {
      await setImmediate();
      bufferedBytes -= chunk.length;
    },
  );

  expect(maxBufferedBytes).toBeLessThanOrEqual(8 * MEGABYTE);
});

test('on a 2 Mbit/s link, the writes in flight stay near one second of traffic', async () => {
  jest.useFakeTimers();
  const chunkDurationMs = 125;
  const delaysMs: number[] = [];
  let linkIdleAt = 0;
  const writeChunk = () => {
    linkIdleAt = Math.max(linkIdleAt, Date.now()) + chunkDurationMs;
    delaysMs.push(linkIdleAt - Date.now());
    return new Promise<void>(resolve => setTimeout(resolve, linkIdleAt - Date.now()));
  };

  const write = writeRemoteRange(createSftp({ writeChunk }), 1, 0, new Uint8Array(10 * MEGABYTE));
  await jest.runAllTimersAsync();
  await write;

  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(1500);
});

test('on a fast link, two round trips carry over 1.5 MB', async () => {
  jest.useFakeTimers();
  const roundTripMs = 40;
  let sentBytes = 0;
  const writeChunk = (_: number, position: number, bytes: Uint8Array) => {
    sentBytes = position + bytes.length;
    return new Promise<void>(resolve => setTimeout(resolve, roundTripMs));
  };

  writeRemoteRange(createSftp({ writeChunk }), 1, 0, new Uint8Array(10 * MEGABYTE));
  await jest.advanceTimersByTimeAsync(roundTripMs);

  expect(sentBytes).toBeGreaterThan(1.5 * MEGABYTE);
});

test('a failed write rejects only after the other writes have ended', async () => {
  let pendingCount = 0;
  const writeChunk = async (_: number, position: number) => {
    if (position === 0) {
      throw new Error('disk full');
    }
    pendingCount += 1;
    await setImmediate();
    pendingCount -= 1;
  };

  await expect(writeRemoteRange(createSftp({ writeChunk }), 1, 0, CONTENT)).rejects.toThrow(
    'disk full',
  );
  expect(pendingCount).toBe(0);
});

import { setImmediate } from 'node:timers/promises';
import { BlockWriter } from './BlockWriter';

const MEGABYTE = 1024 * 1024;

test('accepts one more block while an append is pending', async () => {
  const writer = new BlockWriter({ appendChunk: () => new Promise(() => {}) }, '/tmp/backup');
  let acceptedMegabytes = 0;
  async function writeLargeFile() {
    while (acceptedMegabytes < 100) {
      acceptedMegabytes += 1;
      await writer.writeChunk(new Uint8Array(MEGABYTE));
    }
  }

  writeLargeFile();
  await setImmediate();

  expect(acceptedMegabytes).toBe(8);
});

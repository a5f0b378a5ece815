import { BlockReader } from './BlockReader';
import { DEVICE_BLOCK_BYTES } from './deviceBlocks';

const FILE = { name: 'backup', path: '/tmp/backup', size: 100 * DEVICE_BLOCK_BYTES };

test('keeps four device reads in flight', () => {
  const readChunk = jest.fn(() => new Promise<Uint8Array>(() => {}));

  new BlockReader({ readChunk }, FILE, 0).readNextBlock();

  expect(readChunk).toHaveBeenCalledTimes(4);
});

test('rejects a source that ends early', async () => {
  const reader = new BlockReader({ readChunk: async () => new Uint8Array(10) }, FILE, 0);

  await expect(reader.readNextBlock()).rejects.toMatchObject({ code: 'uploadSourceMissing' });
});

import fc from 'fast-check';
import type { OpenFile } from '../../../src/services/editor/OpenFile';
import { createTestServices } from '../../support/createTestServices';
import { saveFileText } from '../../support/editorFiles';
import { startSshd, type Sshd } from '../../support/sshd';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';
import { waitUntil } from '../../support/waitUntil';
import { connectEditor, SFTP_ONLY_CONFIG } from './connectEditor';

const SEED = 20270108;
const CUT_TEST_TIMEOUT_MS = 600_000;
/** Each spans several SFTP writes. */
const SHORT_TEXT = 'short line\n'.repeat(7000);
const LONG_TEXT = 'a longer line\n'.repeat(8000);

let sshd: Sshd;
let proxy: TcpProxy;

afterEach(async () => {
  await proxy.stop();
  await sshd.stop();
});

async function openThroughProxy(extraConfig: string[]) {
  sshd = await startSshd({ extraConfig });
  proxy = await startTcpProxy({ targetPort: sshd.port });
  const { services, serverId, openFile } = await connectEditor(sshd, proxy.port);
  const file = await openFile(sshd.writeFile('file', SHORT_TEXT));
  return { services, serverId, file };
}

async function measureSaveBytes(file: OpenFile, text: string) {
  const initialByteCount = proxy.getForwardedByteCount();
  await saveFileText(file, text);
  return proxy.getForwardedByteCount() - initialByteCount;
}

/** Cuts growing and shrinking saves in turn, each in another part of its traffic, then reconnects. */
async function cutSaves(
  extraConfig: string[],
  cutCount: number,
  checkOutcome: (file: OpenFile, oldText: string, newText: string) => Promise<void>,
) {
  const { services, serverId, file } = await openThroughProxy(extraConfig);
  await saveFileText(file, LONG_TEXT);
  const saves = [
    {
      oldText: LONG_TEXT,
      newText: SHORT_TEXT,
      byteCount: await measureSaveBytes(file, SHORT_TEXT),
    },
    { oldText: SHORT_TEXT, newText: LONG_TEXT, byteCount: await measureSaveBytes(file, LONG_TEXT) },
  ];
  const offsetsPerMille = fc.sample(fc.noBias(fc.integer({ min: 1, max: 999 })), {
    seed: SEED,
    numRuns: cutCount,
  });
  for (const [index, offsetPerMille] of offsetsPerMille.entries()) {
    const { oldText, newText, byteCount } = saves[index % 2];
    // A new file each time, since the script of an earlier save may still be running.
    const cutFile = await services.editor.openFile(
      serverId,
      sshd.writeFile(`file-${index}`, oldText),
    );
    // The last 1% is left out, because the traffic of a save varies by a few packets.
    proxy.dropAfterBytes(
      Math.ceil((0.99 * byteCount * (index + offsetPerMille / 1000)) / cutCount),
    );

    await expect(saveFileText(cutFile, newText)).rejects.toMatchObject({ code: 'connectionLost' });

    await services.connections.reconnectServer(serverId);
    expect(cutFile.getFileText() === newText).toBe(true);
    await checkOutcome(cutFile, oldText, newText);
    await services.editor.closeFile(cutFile);
  }
}

test(
  'a cut at any of 200 points leaves the old text or the new',
  async () => {
    const outcomes = new Set<string>();

    await cutSaves([], 200, async (file, oldText, newText) => {
      await waitUntil(() => [oldText, newText].includes(sshd.readFile(file.path)));
      outcomes.add(sshd.readFile(file.path) === oldText ? 'old' : 'new');
    });

    expect(outcomes).toEqual(new Set(['old', 'new']));
  },
  CUT_TEST_TIMEOUT_MS,
);

test(
  'over SFTP alone, every partial write is detected, and Finish or Restore repairs it',
  async () => {
    let repairCount = 0;

    await cutSaves(SFTP_ONLY_CONFIG, 40, async (file, oldText, newText) => {
      await file.saver.checkUnverifiedSave();
      const { unverifiedSave, isServerCopyDamaged } = file.store.getState();
      expect(isServerCopyDamaged).toBe(![oldText, newText].includes(sshd.readFile(file.path)));
      if (unverifiedSave) {
        const isRestore = repairCount++ % 3 === 0;
        const reviewedServerCopy = await file.saver.readServerCopy();
        await file.saver.saveText(
          isRestore ? unverifiedSave.previousText : unverifiedSave.newText,
          { reviewedServerCopy },
        );
        expect(sshd.readFile(file.path) === (isRestore ? oldText : newText)).toBe(true);
      }
      expect(file.store.getState().isModified).toBe(sshd.readFile(file.path) === oldText);
    });

    expect(repairCount).toBeGreaterThan(1);
  },
  CUT_TEST_TIMEOUT_MS,
);

test('a drop between OPEN and the first WRITE keeps the original, and both versions survive a restart', async () => {
  const { services, serverId, file } = await openThroughProxy(SFTP_ONLY_CONFIG);
  const sftp = await (await services.connections.connectServer(serverId)).getSftp();
  const writeChunk = sftp.writeChunk.bind(sftp);
  jest.spyOn(sftp, 'writeChunk').mockImplementationOnce((...args) => {
    proxy.dropConnections();
    return writeChunk(...args);
  });

  await expect(saveFileText(file, 'new')).rejects.toMatchObject({ code: 'connectionLost' });
  const restoredFile = await (
    await createTestServices(services.platform)
  ).editor.openFile(serverId, file.path);

  expect(sshd.readFile('file')).toBe(SHORT_TEXT);
  expect(restoredFile.getFileText()).toBe('new');
  expect(restoredFile.store.getState().unverifiedSave).toEqual({
    previousText: SHORT_TEXT,
    newText: 'new',
  });
});

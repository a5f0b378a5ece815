import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import type { TransferJob } from '../../../src/services/files/transfers/types';
import { Download } from '../../../src/services/files/transfers/Download';
import { Upload } from '../../../src/services/files/transfers/Upload';
import { setUpFileServer, type SshdSession } from './support';

const SEED = 20270108;
const CUT_COUNT = 200;
const CUT_TEST_TIMEOUT_MS = 600_000;
/** The requests before and after the content, the final rename among them, fit in this much traffic. */
const EDGE_BYTES = 2000;
const OLD_CONTENT = Buffer.from('old content');
const NEW_CONTENT = randomBytes(600_000);

const openSession = setUpFileServer();
let session: SshdSession;

beforeEach(async () => {
  session = await openSession();
});

async function runAttempt(job: TransferJob) {
  const sftp = await session.files.getSftp();
  await job.runAttempt({ sftp, signal: new AbortController().signal, conflictChoice: 'replace' });
}

/** Returns distinct offsets: a quarter near each end of the traffic, and half in between. */
function chooseCutOffsets(byteCount: number) {
  const chooseOffsets = (min: number, max: number, count: number) =>
    fc.sample(
      fc.uniqueArray(fc.noBias(fc.integer({ min, max })), { minLength: count, maxLength: count }),
      { seed: SEED, numRuns: 1 },
    )[0];
  return [
    ...chooseOffsets(1, EDGE_BYTES, CUT_COUNT / 4),
    ...chooseOffsets(EDGE_BYTES + 1, byteCount - EDGE_BYTES - 1, CUT_COUNT / 2),
    ...chooseOffsets(byteCount - EDGE_BYTES, byteCount - 1, CUT_COUNT / 4),
  ];
}

function classifyContent(path: string) {
  const content = fs.readFileSync(path);
  if (content.equals(OLD_CONTENT)) {
    return 'old';
  }
  return content.equals(NEW_CONTENT) ? 'new' : 'damaged';
}

/** Replaces `directory`/file once for each cut. Resolves what it held after each cut and each resumption. */
async function cutTransfers(directory: string, createJob: () => Promise<TransferJob>) {
  const path = `${directory}/file`;
  session.sshd.writeFile(path, OLD_CONTENT);
  const uncutJob = await createJob();
  const earlierByteCount = session.proxy.getForwardedByteCount();
  await runAttempt(uncutJob);

  const outcomes = [];
  for (const offset of chooseCutOffsets(session.proxy.getForwardedByteCount() - earlierByteCount)) {
    session.sshd.writeFile(path, OLD_CONTENT);
    const job = await createJob();
    session.proxy.dropAfterBytes(offset);
    // The traffic varies by a few packets, so the very last cuts can come after the end.
    const errorCode = await runAttempt(job).catch(error => error.code);
    session.proxy.dropAfterBytes(Infinity);
    const contentAfterCut = classifyContent(path);
    await session.restoreConnection();
    await (errorCode ? runAttempt(job) : session.files.getSftp());
    outcomes.push({
      offset,
      errorCode,
      contentAfterCut,
      finalContent: classifyContent(path),
      finalNames: fs.readdirSync(directory),
    });
  }
  return outcomes;
}

async function cutUploads() {
  const { services, deviceFiles, directory } = session;
  return cutTransfers(
    directory,
    async () =>
      new Upload(
        services.platform,
        await deviceFiles.queuePickedFile('file', NEW_CONTENT),
        directory,
      ),
  );
}

async function cutDownloads() {
  const entry = await session.files.getEntry(session.writeFile('file', NEW_CONTENT));
  return cutTransfers(
    session.deviceFiles.downloadDirectory,
    async () => new Download(session.services.platform, entry, 'download'),
  );
}

test.each([
  ['an upload', cutUploads],
  ['a download', cutDownloads],
])(
  '%s that is cut at any of 200 points damages nothing and resumes',
  async (_, runCuts) => {
    const outcomes = await runCuts();

    expect(
      outcomes.filter(outcome => outcome.errorCode === 'connectionLost').length,
    ).toBeGreaterThan(0.9 * CUT_COUNT);
    for (const outcome of outcomes) {
      expect(outcome).toMatchObject({
        contentAfterCut: expect.stringMatching(/^(old|new)$/),
        finalContent: 'new',
        finalNames: ['file'],
      });
    }
  },
  CUT_TEST_TIMEOUT_MS,
);

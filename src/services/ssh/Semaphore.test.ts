import { Semaphore } from './Semaphore';

test('a cancelled request passes its turn to the next one', async () => {
  const semaphore = new Semaphore(1);
  const abortController = new AbortController();
  await semaphore.acquirePermit();
  const requests = [semaphore.acquirePermit(abortController.signal), semaphore.acquirePermit()];

  abortController.abort();
  semaphore.releasePermit();

  expect(await Promise.allSettled(requests)).toMatchObject([
    { reason: { code: 'cancelled' } },
    { status: 'fulfilled' },
  ]);
});

import type { SshConnection } from '../../types/ssh';
import {
  Keepalive,
  KEEPALIVE_INTERVAL_MS,
  KEEPALIVE_TIMEOUT_MS,
  PROBE_TIMEOUT_MS,
} from './Keepalive';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Without `overrides`, the connection never replies. */
function startKeepalive(overrides: Partial<SshConnection> = {}) {
  const connection = { measureLatency: () => new Promise(() => {}), ...overrides } as SshConnection;
  const listener = { onLatency: jest.fn(), onFailure: jest.fn() };
  const keepalive = new Keepalive(connection, listener);
  keepalive.start();
  return { keepalive, ...listener };
}

test('reports the latency at the start and after each interval', async () => {
  const { onLatency } = startKeepalive({ measureLatency: async () => 24 });

  await jest.advanceTimersByTimeAsync(2 * KEEPALIVE_INTERVAL_MS);

  expect(onLatency.mock.calls).toEqual([[24], [24], [24]]);
});

test('fails when nothing arrives within the timeout', async () => {
  const { onFailure } = startKeepalive();

  await jest.advanceTimersByTimeAsync(KEEPALIVE_TIMEOUT_MS);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('a probe fails after the shorter timeout', async () => {
  const { keepalive, onFailure } = startKeepalive();

  keepalive.probe();
  await jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('keeps waiting while other bytes arrive', async () => {
  const { onFailure } = startKeepalive({ getReceivedByteCount: async () => Date.now() });

  await jest.advanceTimersByTimeAsync(5 * KEEPALIVE_TIMEOUT_MS);

  expect(onFailure).not.toHaveBeenCalled();
});

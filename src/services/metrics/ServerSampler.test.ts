import { FakeClock } from '../../../dev/standIns/fakeDevice';
import { AppError } from '../../utils/errors/AppError';
import { ServerSampler } from './ServerSampler';
import { METRIC_KINDS } from './types';

const PLAN = { intervalSec: 5, metrics: [...METRIC_KINDS] };
const ROUND_TRIP_MS = 400;
const RESULT = { stdout: 'MemTotal: 2048 kB\nMemFree: 1024 kB\n', stderr: '' };

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createSampler() {
  const session = {
    runScript: jest.fn(
      () => new Promise(resolve => setTimeout(() => resolve(RESULT), ROUND_TRIP_MS)),
    ),
    close: jest.fn(),
  };
  const release = jest.fn();
  const acquireConnection = jest.fn().mockResolvedValue({ release });
  const saveSamples = jest.fn();
  const sampler = new ServerSampler('server', {
    clock: new FakeClock(),
    remote: { openScriptSession: jest.fn().mockResolvedValue(session) },
    samples: { saveSamples },
    acquireConnection,
  });
  const listSamples = () => saveSamples.mock.calls.flat(2);
  return { sampler, session, acquireConnection, listSamples };
}

test('keeps the interval despite latency', async () => {
  const { sampler, listSamples } = createSampler();

  sampler.setPlan(PLAN);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(listSamples().map(sample => sample.sampledAt)).toEqual([2200, 7200, 12_200, 17_200]);
});

test('stores no value of a metric that the plan omits', async () => {
  const { sampler, listSamples } = createSampler();

  sampler.setPlan({ ...PLAN, metrics: ['cpu'] });
  await jest.advanceTimersByTimeAsync(5000);

  expect(listSamples()).toMatchObject([{ memUsedMb: null }]);
});

test('doubles the delay after each failed connection, up to 5 minutes', async () => {
  const { sampler, acquireConnection } = createSampler();
  const attemptTimesSec: number[] = [];
  acquireConnection.mockImplementation(async () => {
    attemptTimesSec.push(Date.now() / 1000);
    throw new AppError('connectionRefused', 'ECONNREFUSED');
  });

  sampler.setPlan(PLAN);
  await jest.advanceTimersByTimeAsync(1_000_000);

  expect(attemptTimesSec).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

test('resumes after a lost connection', async () => {
  const { sampler, session } = createSampler();
  session.runScript.mockRejectedValueOnce(new AppError('connectionLost', 'socket closed'));

  sampler.setPlan(PLAN);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(sampler.store.getState()).toMatchObject({ status: 'sampling', error: null });
});

test('never repeats a rejected login, even for a new plan', async () => {
  const { sampler, acquireConnection } = createSampler();
  acquireConnection.mockRejectedValue(new AppError('loginPasswordRejected', 'wrong password'));
  sampler.setPlan(PLAN);
  await jest.advanceTimersByTimeAsync(3_600_000);

  sampler.setPlan(null);
  sampler.setPlan(PLAN);

  expect(acquireConnection).toHaveBeenCalledTimes(1);
});

test('leaves no timer after it stops', async () => {
  const { sampler } = createSampler();
  sampler.setPlan(PLAN);
  await jest.advanceTimersByTimeAsync(3000);

  sampler.setPlan(null);

  expect(jest.getTimerCount()).toBe(0);
});

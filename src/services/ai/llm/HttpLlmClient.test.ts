import fc from 'fast-check';
import fs from 'node:fs';
import path from 'node:path';
import { FakeNetworkMonitor } from '../../../../dev/standIns/fakeDevice';
import { FakeLlmServer } from '../../../../test/support/FakeLlmServer';
import type { AppError } from '../../../utils/errors/AppError';
import { FIRST_TOKEN_TIMEOUT_MS, HttpLlmClient, STALL_TIMEOUT_MS } from './HttpLlmClient';
import type { LlmEndpoint } from './types';

const ENDPOINT: LlmEndpoint = {
  kind: 'openai',
  baseUrl: 'https://llm.example.com/v1',
  apiKey: 'test-key',
};
const MESSAGES = [{ role: 'user' as const, content: 'hello' }];
const HELLO_TEXT = 'Run `df -h` — ディスク 💾';

let server: FakeLlmServer;
let network: FakeNetworkMonitor;
let client: HttpLlmClient;

beforeEach(() => {
  server = new FakeLlmServer();
  network = new FakeNetworkMonitor();
  client = new HttpLlmClient(server, network);
});

afterEach(() => jest.useRealTimers());

function readFixture(fileName: string) {
  return fs.readFileSync(path.join(__dirname, '../../../../test/fixtures/ai', fileName), 'utf8');
}

function splitText(text: string, cutIndexes: number[]) {
  const boundaries = [0, ...[...cutIndexes].sort((left, right) => left - right)];
  return boundaries.map((start, index) => text.slice(start, boundaries[index + 1]));
}

/** Resolves the streamed text, and the stop reason or the error code. */
async function requestCompletion(endpoint: Partial<LlmEndpoint> = {}, signal?: AbortSignal) {
  let text = '';
  try {
    const outcome = await client.streamCompletion({
      endpoint: { ...ENDPOINT, ...endpoint },
      model: 'test-model',
      prompt: { systemPrompt: 'Be brief.', messages: MESSAGES },
      signal,
      onToken: token => (text += token),
    });
    return { text, outcome };
  } catch (error) {
    return { text, outcome: (error as AppError).code, detail: (error as AppError).detail };
  }
}

describe('streams', () => {
  test.each([
    ['aimock-openai-hello.sse', { text: HELLO_TEXT, outcome: 'complete' }],
    ['aimock-anthropic-hello.sse', { text: HELLO_TEXT, outcome: 'complete' }],
    ['aimock-openai-reasoning.sse', { text: 'uptime', outcome: 'complete' }],
    ['aimock-anthropic-reasoning.sse', { text: 'uptime', outcome: 'complete' }],
    ['aimock-openai-truncated.sse', { text: 'rm -rf /var/', outcome: 'truncated' }],
    ['aimock-anthropic-truncated.sse', { text: 'rm -rf /var/', outcome: 'truncated' }],
    ['aimock-openai-disconnect.sse', { outcome: 'replyInterrupted' }],
    ['aimock-anthropic-disconnect.sse', { outcome: 'replyInterrupted' }],
    ['openai-midstream-error.sse', { outcome: 'providerFailed', detail: 'Internal error' }],
    ['anthropic-midstream-error.sse', { outcome: 'providerFailed', detail: 'Overloaded' }],
    ['openai-refusal.sse', { outcome: 'providerRefused', detail: "I can't help with that." }],
    ['anthropic-refusal.sse', { outcome: 'providerRefused' }],
    ['compatible-quirks.sse', { text: '<think>Not `du`.</think>df -h', outcome: 'complete' }],
  ])('parses %s at any chunk boundaries', async (fileName, expected) => {
    const stream = readFixture(fileName);
    const kind = fileName.includes('anthropic') ? 'anthropic' : 'openai';
    const property = fc.asyncProperty(
      fc.array(fc.nat(stream.length), { maxLength: 300, size: 'max' }),
      async cutIndexes => {
        server.queueResponse({ chunks: splitText(stream, cutIndexes) });

        expect(await requestCompletion({ kind })).toMatchObject(expected);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('accepts CRLF line ends', async () => {
    server.queueResponse({
      chunks: [...readFixture('aimock-openai-hello.sse').replaceAll('\n', '\r\n')],
    });

    expect(await requestCompletion()).toEqual({ text: HELLO_TEXT, outcome: 'complete' });
  });

  test('accepts a last event without its blank line', async () => {
    server.queueResponse({ chunks: [readFixture('compatible-quirks.sse').trimEnd()] });

    expect(await requestCompletion()).toMatchObject({ outcome: 'complete' });
  });

  test('fails a stream that contains a malformed event', async () => {
    server.queueResponse({
      chunks: ['data: {"choices":[{"del\n\n', readFixture('aimock-openai-hello.sse')],
    });

    expect(await requestCompletion()).toMatchObject({ outcome: 'replyInterrupted' });
  });

  test('reports a connection that drops in the middle as an interruption', async () => {
    server.queueResponse({ chunks: [readFixture('aimock-openai-disconnect.sse')], ending: 'drop' });

    expect(await requestCompletion()).toMatchObject({ outcome: 'replyInterrupted' });
  });

  test('ends at the stop reason if the server keeps the connection open', async () => {
    server.queueResponse({ chunks: [readFixture('compatible-quirks.sse')], ending: 'stall' });

    expect(await requestCompletion()).toMatchObject({ outcome: 'complete' });
  });

  test('does not treat an unknown finish reason as complete', async () => {
    server.queueResponse({ chunks: ['data: {"choices":[{"finish_reason":"abort"}]}\n\n'] });

    expect(await requestCompletion()).toMatchObject({ outcome: 'truncated' });
  });
});

describe('requests', () => {
  test('sends OpenAI only the fields that every compatible server accepts', async () => {
    await requestCompletion();

    expect(server.getLastBody()).toEqual({
      model: 'test-model',
      stream: true,
      messages: [{ role: 'system', content: 'Be brief.' }, ...MESSAGES],
    });
  });

  test('sends Anthropic the system prompt as a field', async () => {
    await requestCompletion({ kind: 'anthropic' });

    expect(server.getLastBody()).toMatchObject({
      system: 'Be brief.',
      messages: MESSAGES,
      max_tokens: expect.any(Number),
    });
  });

  test('omits the Authorization header without an API key', async () => {
    await requestCompletion({ apiKey: '' });

    expect(server.requests[0].headers).not.toHaveProperty('Authorization');
  });

  test('sends nothing while the device is offline', async () => {
    network.setState({ isConnected: false });

    expect(await requestCompletion()).toMatchObject({ outcome: 'noNetwork' });
    expect(server.requests).toEqual([]);
  });

  test('names a denied local network permission as the cause', async () => {
    network.isLocalNetworkDenied = true;

    expect(await requestCompletion({ baseUrl: 'http://gpu.local:11434/v1' })).toMatchObject({
      outcome: 'localNetworkDenied',
    });
  });

  test('aborts the HTTP request when cancelled', async () => {
    const controller = new AbortController();
    server.queueStall('df');
    const result = requestCompletion({}, controller.signal);

    controller.abort();

    expect(await result).toMatchObject({ text: 'df', outcome: 'cancelled' });
  });

  test.each([
    ['before the first token', '', FIRST_TOKEN_TIMEOUT_MS],
    ['between tokens', 'df', STALL_TIMEOUT_MS],
  ])('times out a stall %s', async (_, text, timeoutMs) => {
    jest.useFakeTimers();
    server.queueStall(text);
    const result = requestCompletion();

    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect(await result).toMatchObject({ outcome: 'providerStalled' });
    expect(server.requests[0].signal?.aborted).toBe(true);
  });

  test('restarts the stall timeout with each chunk', async () => {
    jest.useFakeTimers();
    server.queueStall('df');
    const result = requestCompletion();

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    server.resumeReply(' -');
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    server.resumeReply('h', 'stop');

    expect(await result).toEqual({ text: 'df -h', outcome: 'complete' });
  });
});

describe('error responses', () => {
  test.each([
    ['aimock-openai-unauthorized.http', 'providerUnauthorized', 'Invalid API key'],
    ['aimock-anthropic-unauthorized.http', 'providerUnauthorized', 'Invalid API key'],
    ['aimock-openai-throttled.http', 'providerLimitReached', 'Rate limit exceeded'],
    ['aimock-anthropic-throttled.http', 'providerLimitReached', 'Rate limit exceeded'],
    ['aimock-anthropic-overloaded.http', 'providerFailed', 'Overloaded'],
  ])('converts %s to %s', async (fileName, outcome, detail) => {
    const [head, body] = readFixture(fileName).split(/\r?\n\r?\n/);
    server.queueResponse({ status: Number(head.split(' ')[1]), chunks: [...body] });

    expect(await requestCompletion()).toMatchObject({ outcome, detail });
  });

  test.each<{ status: number; body: unknown }>(JSON.parse(readFixture('compatible-errors.json')))(
    'extracts the message from an error of $provider',
    async ({ status, body }) => {
      server.queueResponse({ status, chunks: [JSON.stringify(body)] });

      const { detail } = await requestCompletion();

      expect(JSON.stringify(body)).toContain(`:"${detail}"`);
    },
  );

  test('removes an echoed API key from the message', async () => {
    server.queueUnauthorized('Key test-key is revoked');

    expect(await requestCompletion()).toMatchObject({ detail: 'Key … is revoked' });
  });

  test('gives the status instead of an HTML error page', async () => {
    server.queueResponse({ status: 502, chunks: ['<html>Bad Gateway</html>'] });

    expect(await requestCompletion()).toMatchObject({
      detail: 'It answered with HTTP status 502.',
    });
  });

  test('rejects a web page in place of a stream', async () => {
    server.queueResponse({ chunks: ['<html>Sign in</html>'] });

    expect(await requestCompletion()).toMatchObject({ outcome: 'providerReplyInvalid' });
  });
});

describe('listModels', () => {
  test('follows the cursor through every page', async () => {
    server.queueResponse({ chunks: ['{"data":[{"id":"b"}],"has_more":true,"last_id":"b"}'] });
    server.queueResponse({ chunks: ['{"data":[{"id":"a"}],"has_more":false}'] });

    expect(await client.listModels({ ...ENDPOINT, kind: 'anthropic' })).toEqual(['a', 'b']);
    expect(server.requests[1].url).toBe('https://llm.example.com/v1/models?after_id=b');
  });

  test('returns no models for a null list', async () => {
    server.queueResponse({ chunks: ['{"object":"list","data":null}'] });

    expect(await client.listModels(ENDPOINT)).toEqual([]);
  });

  test('rejects a wrong API key', async () => {
    server.queueUnauthorized();

    await expect(client.listModels(ENDPOINT)).rejects.toMatchObject({
      code: 'providerUnauthorized',
    });
  });
});

describe('after HTTP 404', () => {
  beforeEach(() => {
    server.queueResponse({ status: 404, chunks: ['Not found'] });
    server.queueReply('uptime');
  });

  test('adds /v1 to a path without a version', async () => {
    await requestCompletion({ baseUrl: 'https://llm.example.com/api' });

    expect(server.requests[1].url).toBe('https://llm.example.com/api/v1/chat/completions');
  });

  test('does not retry a path with a version', async () => {
    expect(await requestCompletion()).toMatchObject({ outcome: 'providerNotFound' });
  });
});

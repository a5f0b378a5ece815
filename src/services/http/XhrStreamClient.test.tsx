import { DeviceEventEmitter, NativeModules } from 'react-native';
import { XhrStreamClient } from './XhrStreamClient';

// These tests run React Native's own XMLHttpRequest over its mocked native module.
// eslint-disable-next-line @react-native/no-deep-imports
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

const { sendRequest, abortRequest } = NativeModules.Networking;
let requestId = 0;

function startRequest(signal?) {
  sendRequest.mockImplementation((_query, onCreated) => onCreated(++requestId));
  const listener = { onHeaders: jest.fn(), onText: jest.fn() };
  const request = { method: 'POST', url: 'https://example.com/', headers: { a: 'b' }, body: '{}' };
  const response = new XhrStreamClient().sendRequest({ ...request, signal }, listener);
  return { ...listener, response };
}

function emitHeaders(status, headers = {}) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers]);
}

function emitText(text) {
  DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [requestId, text, 0, -1]);
}

function emitCompletion(errorMessage = null, isTimeout = false) {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, errorMessage, isTimeout]);
}

afterEach(() => jest.clearAllMocks());

test('asks iOS for a streamed response without cookies', () => {
  startRequest();

  expect(sendRequest.mock.lastCall[0]).toMatchObject({
    headers: { a: 'b' },
    data: { string: '{}' },
    incrementalUpdates: true,
    withCredentials: false,
  });
});

test('delivers each chunk once, as it arrives', async () => {
  const { onText, response } = startRequest();

  emitHeaders(200);
  emitText('one');
  emitText('two');
  emitCompletion();
  await response;

  expect(onText.mock.calls).toEqual([['one'], ['two']]);
});

test('resolves an error status, with lowercase header names', async () => {
  const { onHeaders, response } = startRequest();

  emitHeaders(429, { 'Retry-After': 'Fri, 08 Jan 2027 10:00:00 GMT' });
  emitCompletion();
  await response;

  expect(onHeaders.mock.calls).toEqual([[429, { 'retry-after': 'Fri, 08 Jan 2027 10:00:00 GMT' }]]);
});

test('does not deliver the description of a network error as text', async () => {
  const { onText, response } = startRequest();

  emitHeaders(200);
  emitCompletion('The network connection was lost.');

  await expect(response).rejects.toMatchObject({ code: 'httpRequestFailed' });
  expect(onText).not.toHaveBeenCalled();
});

test('rejects when iOS times the request out', async () => {
  const { response } = startRequest();

  emitCompletion('The request timed out.', true);

  await expect(response).rejects.toMatchObject({ code: 'httpRequestFailed' });
});

test('aborts the native request on cancel', async () => {
  const abortController = new AbortController();
  const { response } = startRequest(abortController.signal);

  abortController.abort();

  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
  expect(abortRequest).toHaveBeenCalledWith(requestId);
});

test('sends nothing when already cancelled', async () => {
  const { response } = startRequest(AbortSignal.abort());

  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
  expect(sendRequest).not.toHaveBeenCalled();
});

test('rejects with an error that the listener throws', async () => {
  const { onText, response } = startRequest();
  onText.mockImplementation(() => {
    throw new Error('invalid event');
  });

  emitHeaders(200);
  emitText('data');

  await expect(response).rejects.toThrow('invalid event');
});

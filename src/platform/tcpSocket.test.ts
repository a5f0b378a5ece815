import { nativeModules } from '../../test/support/native/nativeModules';
import { once } from 'node:events';
import { DeviceEventEmitter } from 'react-native';
import { openTcpSocket } from './tcpSocket';

const { TcpSockets } = nativeModules;

function startConnection(signal = new AbortController().signal) {
  const opening = openTcpSocket({ hostname: 'web.example.com', port: 22 }, signal);
  const [id] = TcpSockets.connect.mock.lastCall;
  const emitEvent = (name, body = {}) => DeviceEventEmitter.emit(name, { id, ...body });
  return { opening, id, emitEvent };
}

async function openConnection() {
  const { opening, id, emitEvent } = startConnection();
  emitEvent('connect', { connection: {} });
  return { socket: await opening, id, emitEvent };
}

test('turns Nagle’s algorithm off', async () => {
  const { id } = await openConnection();

  expect(TcpSockets.setNoDelay).toHaveBeenCalledWith(id, true);
});

test('merges the writes of one tick', async () => {
  const { socket } = await openConnection();

  socket.write(Buffer.from('head'));
  socket.write(Buffer.from('body'));
  await Promise.resolve();

  expect(TcpSockets.write.mock.calls.map(([, base64]) => atob(base64))).toEqual(['headbody']);
});

test('sends pending data before it ends', async () => {
  const { socket } = await openConnection();

  socket.end(Buffer.from('bye'));
  await once(socket, 'finish');

  const [writeOrder] = TcpSockets.write.mock.invocationCallOrder;
  expect(writeOrder).toBeLessThan(TcpSockets.end.mock.invocationCallOrder[0]);
});

test('delivers data that arrived before the server closed', async () => {
  const { socket, emitEvent } = await openConnection();
  emitEvent('data', { data: btoa('SSH-2.0') });
  emitEvent('close');

  let receivedText = '';
  socket.on('data', chunk => (receivedText += chunk));
  await once(socket, 'close');

  expect(receivedText).toBe('SSH-2.0');
});

test('emits an error with a code when the connection is reset', async () => {
  const { socket, emitEvent } = await openConnection();

  emitEvent('error', { error: 'Connection reset by peer' });

  expect(await once(socket, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
});

test.each([
  ['nodename nor servname provided, or not known', 'ENOTFOUND'],
  ['Connection refused', 'ECONNREFUSED'],
  ['Operation timed out', 'ETIMEDOUT'],
  ['No route to host', 'EHOSTUNREACH'],
  ['Network is unreachable', 'ENETUNREACH'],
  ['Bad file descriptor', undefined],
])('rejects "%s" with the code %s', async (message, code) => {
  const { opening, emitEvent } = startConnection();

  emitEvent('error', { error: message });

  await expect(opening).rejects.toMatchObject({ message, code });
});

test('destroys the native socket on abort', async () => {
  const abortController = new AbortController();
  const { opening, id } = startConnection(abortController.signal);

  abortController.abort();

  await expect(opening).rejects.toThrow('aborted');
  expect(TcpSockets.destroy).toHaveBeenCalledWith(id);
});

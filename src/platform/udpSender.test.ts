import { nativeModules } from '../../test/support/native/nativeModules';
import { createUdpSender } from './udpSender';

const { bind, setBroadcast, send, close } = nativeModules.UdpSockets;

/** Returns a native method that passes `results` to its callback, which is its last argument. */
function replyWith(...results) {
  return (...parameters) => parameters.at(-1)(...results);
}

function sendPacket() {
  return createUdpSender().sendBroadcast(Uint8Array.of(255, 1, 2), '192.0.2.255', 9);
}

beforeEach(() => {
  // The library logs each step in a debug build.
  jest.spyOn(console, 'log').mockImplementation();
  bind.mockImplementation(replyWith(null, { address: '0.0.0.0', port: 50000 }));
  send.mockImplementation(replyWith());
});

afterEach(() => jest.useRealTimers());

test('sends the bytes to the address and port', async () => {
  await sendPacket();

  expect(send.mock.lastCall.slice(1, 4)).toEqual(['/wEC', 9, '192.0.2.255']);
});

test('enables broadcast before it sends', async () => {
  await sendPacket();

  expect(setBroadcast.mock.invocationCallOrder[0]).toBeLessThan(send.mock.invocationCallOrder[0]);
});

test('rejects when the socket cannot be bound', async () => {
  bind.mockImplementation(replyWith('Operation not permitted'));

  await expect(sendPacket()).rejects.toThrow('Operation not permitted');
});

test('closes the socket after a failed send', async () => {
  send.mockImplementation(replyWith('No route to host'));

  await expect(sendPacket()).rejects.toThrow('No route to host');
  expect(close).toHaveBeenCalledTimes(1);
});

test('rejects when the send never finishes', async () => {
  jest.useFakeTimers();
  send.mockImplementation();

  const sending = sendPacket();
  jest.runAllTimers();

  await expect(sending).rejects.toThrow('did not finish');
});

import UdpSockets from 'react-native-udp';
import type { UdpSender } from '../types/device';

/** The library's `send` has no timeout. A datagram normally leaves within milliseconds. */
const SEND_TIMEOUT_MS = 5000;
const ANY_FREE_PORT = 0;

async function sendBroadcast(bytes: Uint8Array, address: string, port: number): Promise<void> {
  const socket = UdpSockets.createSocket({ type: 'udp4' });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`UDP send did not finish within ${SEND_TIMEOUT_MS} ms`)),
        SEND_TIMEOUT_MS,
      );
      socket.on('error', reject);
      // `setBroadcast` throws until the socket is bound.
      socket.once('listening', () => {
        socket.setBroadcast(true);
        socket.send(bytes, 0, bytes.length, port, address, error =>
          error ? reject(error) : resolve(),
        );
      });
      socket.bind(ANY_FREE_PORT);
    });
  } finally {
    clearTimeout(timer);
    socket.close();
  }
}

export function createUdpSender(): UdpSender {
  return { sendBroadcast };
}

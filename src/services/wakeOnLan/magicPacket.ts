import { IPv4 } from 'ipaddr.js';

const SYNC_BYTE_COUNT = 6;
const MAC_REPEAT_COUNT = 16;

/** `macAddress` is six hex pairs with colons, as a server stores it. */
export function buildMagicPacket(macAddress: string): Uint8Array {
  const macBytes = macAddress.split(':').map(pair => parseInt(pair, 16));
  return Uint8Array.from([
    ...Array<number>(SYNC_BYTE_COUNT).fill(0xff),
    ...Array<number[]>(MAC_REPEAT_COUNT).fill(macBytes).flat(),
  ]);
}

export function deriveBroadcastAddress(ipAddress: string, subnetMask: string): string {
  const prefixLength = IPv4.parse(subnetMask).prefixLengthFromSubnetMask();
  return IPv4.broadcastAddressFromCIDR(`${ipAddress}/${prefixLength}`).toString();
}

import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { concatenateBytes, decodeUtf8, encodeUtf8 } from '../../../utils/bytes';
import { AppError } from '../../../utils/errors/AppError';

const UINT32_BYTES = 4;

/** Reads the data types of RFC 4251, section 5. */
export class WireReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readUint32(): number {
    return this.takeBytes(UINT32_BYTES).reduce((value, byte) => value * 256 + byte, 0);
  }

  readBytes(): Uint8Array {
    return this.takeBytes(this.readUint32());
  }

  readText(): string {
    return decodeUtf8(this.readBytes());
  }

  readMpint(): bigint {
    return decodeUnsignedInteger(this.readBytes());
  }

  private takeBytes(byteCount: number): Uint8Array {
    const start = this.offset;
    this.offset += byteCount;
    if (this.offset > this.bytes.length) {
      throw new AppError(
        'keyTruncated',
        `field at offset ${start} exceeds ${this.bytes.length} bytes`,
      );
    }
    return this.bytes.subarray(start, this.offset);
  }
}

export type WireField = number | bigint | string | Uint8Array;

/** Encodes a number as `uint32`, a bigint as `mpint`, and text or bytes as `string`. */
export function encodeFields(fields: WireField[]): Uint8Array {
  return concatenateBytes(fields.map(encodeField));
}

function encodeField(field: WireField): Uint8Array {
  switch (typeof field) {
    case 'number':
      return Uint8Array.of(field >>> 24, field >>> 16, field >>> 8, field);
    case 'string':
      return encodeField(encodeUtf8(field));
    case 'bigint': {
      const magnitude = encodeUnsignedInteger(field);
      const signPrefix = new Uint8Array(magnitude[0] >= 0x80 ? 1 : 0);
      return encodeField(concatenateBytes([signPrefix, magnitude]));
    }
    default:
      return concatenateBytes([encodeField(field.length), field]);
  }
}

export function decodeUnsignedInteger(bigEndianBytes: Uint8Array): bigint {
  return BigInt(`0x0${toHex(bigEndianBytes)}`);
}

export function encodeUnsignedInteger(value: bigint): Uint8Array {
  const hex = value.toString(16);
  return fromHex(hex.length % 2 === 0 ? hex : `0${hex}`);
}

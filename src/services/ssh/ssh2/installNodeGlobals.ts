import { Buffer as PackageBuffer } from 'buffer';
import type { SshCrypto } from '../../../types/sshCrypto';

const ENCODINGS = ['utf8', 'latin1', 'base64', 'hex'] as const;

/** Adds `utf8Slice`, `utf8Write` and their siblings, which only Node's own Buffer has. */
function addEncodingMethods(bufferClass: { prototype: Record<string, unknown> }): void {
  for (const encoding of ENCODINGS) {
    bufferClass.prototype[`${encoding}Slice`] ??= function sliceText(
      this: Buffer,
      start?: number,
      end?: number,
    ): string {
      return this.toString(encoding, start, end);
    };
    bufferClass.prototype[`${encoding}Write`] ??= function writeText(
      this: Buffer,
      text: string,
      offset = 0,
      length = this.length - offset,
    ): number {
      return this.write(text, offset, length, encoding);
    };
  }
}

/** Defines the Node globals that ssh2 uses and React Native lacks. Changes nothing on Node. */
export function installNodeGlobals(crypto: SshCrypto): void {
  // ssh2 checks results of `crypto` with `Buffer.isBuffer`, so the global must be the same class.
  const CryptoBuffer = crypto.randomBytes(1).constructor as BufferConstructor;
  globalThis.Buffer ??= CryptoBuffer;
  [globalThis.Buffer, CryptoBuffer, PackageBuffer].forEach(addEncodingMethods);
  process.nextTick ??= (callback: Function, ...parameters: unknown[]) =>
    queueMicrotask(() => callback(...parameters));
}

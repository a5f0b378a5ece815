/** Defines what a device has and the Hermes CLI lacks. Nothing that a device lacks belongs here. */
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

const { HermesInternal, print } = globalThis;

// Defined by React Native.
Object.assign(globalThis, {
  global: globalThis,
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  console: { log: print, info: print, warn: print, error: print },
  performance: { now: Date.now },
  queueMicrotask: HermesInternal.enqueueJob,
  AbortController,
  AbortSignal,
});

// Built into React Native's Hermes, which is newer than the CLI.
globalThis.TextEncoder = TextEncoder;

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
    configurable: true,
    writable: true,
  });
}

Promise.allSettled = promises =>
  Promise.all(
    Array.from(promises, promise =>
      Promise.resolve(promise).then(
        value => ({ status: 'fulfilled', value }),
        reason => ({ status: 'rejected', reason }),
      ),
    ),
  );

// An unhandled rejection fails the run.
HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled(_id, error) {
    throw error;
  },
});

import type { UncaughtErrors } from '../types/device';
import { ListenerSet } from '../utils/ListenerSet';

/** React Native's handler ends the process on a fatal error. Listeners get this long to save it. */
const FATAL_ERROR_DELAY_MS = 1000;

interface HermesGlobals {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(rejectionId: number, error: unknown): void;
    }): void;
  };
}

export function createUncaughtErrors(): UncaughtErrors {
  const listeners = new ListenerSet<unknown>();
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    setTimeout(() => defaultHandler(error, isFatal), isFatal ? FATAL_ERROR_DELAY_MS : 0);
    listeners.emit(error);
  });

  // Hermes has one tracker, which a debug build uses for LogBox.
  if (!__DEV__) {
    (globalThis as HermesGlobals).HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => listeners.emit(error),
    });
  }

  return { subscribe: listeners.subscribe };
}

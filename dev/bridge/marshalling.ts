import type { RpcStub } from 'capnweb';
import { AppError } from '../../src/utils/errors/AppError';
import { ERROR_MESSAGES } from '../../src/utils/errors/errorMessages';

// capnweb passes plain data by value and functions by reference. These two functions extend that to
// what the platform interfaces also use: class instances, AbortSignal and AppError.

type AnyFunction = (...args: unknown[]) => unknown;

interface ExportedSignal {
  subscribeToAbort(listener: () => void): void;
}

/** Returns an object's methods, bound, if it is a class instance, and otherwise its properties. */
function listMembers(object: object): [string, unknown][] {
  const prototype = Object.getPrototypeOf(object);
  if (prototype === Object.prototype) {
    return Object.entries(object);
  }
  return Object.entries(Object.getOwnPropertyDescriptors(prototype))
    .filter(([name, { value }]) => name !== 'constructor' && typeof value === 'function')
    .map(([name, { value }]) => [name, value.bind(object)]);
}

function mapMembers(value: unknown, mapValue: (member: unknown) => unknown): unknown {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(mapValue);
  }
  return Object.fromEntries(listMembers(value).map(([name, member]) => [name, mapValue(member)]));
}

function exportSignal(signal: AbortSignal): ExportedSignal {
  return {
    subscribeToAbort: listener =>
      signal.aborted ? listener() : signal.addEventListener('abort', () => listener()),
  };
}

function importSignal({ subscribeToAbort }: ExportedSignal): AbortSignal {
  const controller = new AbortController();
  subscribeToAbort(() => controller.abort());
  return controller.signal;
}

function rethrowAsAppError(error: Error & Partial<AppError>): never {
  throw error.code && error.code in ERROR_MESSAGES
    ? new AppError(error.code, error.message, error)
    : error;
}

/** Prepares `value` to be sent. The other side passes what arrives to `importValue`. */
export function exportValue(value: unknown): unknown {
  if (typeof value === 'function') {
    return async (...args: unknown[]) => exportValue(await value(...args.map(importValue)));
  }
  return mapMembers(value instanceof AbortSignal ? exportSignal(value) : value, exportValue);
}

export function importValue(value: unknown): unknown {
  if (typeof value === 'function') {
    // Without dup(), capnweb releases a function when the call that delivered it returns.
    const stub = (value as unknown as RpcStub<() => void>).dup() as unknown as AnyFunction;
    return (...args: unknown[]) => {
      const result = Promise.resolve(stub(...args.map(exportValue))).then(
        importValue,
        rethrowAsAppError,
      );
      // Callers of void methods ignore the result, which rejects once the page has closed.
      result.catch(() => {});
      return result;
    };
  }
  const imported = mapMembers(value, importValue);
  const isSignal = imported instanceof Object && 'subscribeToAbort' in imported;
  return isSignal ? importSignal(imported as ExportedSignal) : imported;
}

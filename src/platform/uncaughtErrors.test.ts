import { createUncaughtErrors } from './uncaughtErrors';

const error = new Error('uncaught');

function subscribeToErrors() {
  const defaultHandler = jest.fn();
  const listener = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  createUncaughtErrors().subscribe(listener);
  return { defaultHandler, listener };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.restoreAllMocks();
  delete globalThis.HermesInternal;
});

test('notifies listeners before a fatal error ends the app', () => {
  const { defaultHandler, listener } = subscribeToErrors();

  ErrorUtils.reportFatalError(error);

  expect(listener).toHaveBeenCalledWith(error);
  expect(defaultHandler).not.toHaveBeenCalled();
});

test('still passes the error to React Native', () => {
  const { defaultHandler } = subscribeToErrors();

  ErrorUtils.reportFatalError(error);
  jest.runAllTimers();

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('reports an unhandled rejection in a release build', () => {
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  jest.replaceProperty(globalThis, '__DEV__', false);
  const { listener } = subscribeToErrors();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error);
});

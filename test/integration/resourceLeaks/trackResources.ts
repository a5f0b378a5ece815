import { createNodeSshTransport, openNodeSocket } from '../../../dev/ssh/createNodeSshTransport';
import { Ssh2Connection } from '../../../src/services/ssh/ssh2/Ssh2Connection';
import * as listenerSetModule from '../../../src/utils/ListenerSet';
import { observeNewStores } from '../../support/observeNewStores';
import { recordInstances } from '../../support/recordInstances';

/** Returns the innermost file of the app or of its SSH and terminal libraries on the call stack. */
function findCallingFile() {
  return /\/(src\/services|ssh2|@xterm)\/[^:]+/.exec(new Error().stack!)?.[0].slice(1);
}

/** Returns a function that lists, for each pending timer, the file that started it. */
export function trackTimers() {
  const filesByTimer = new Map();
  for (const name of ['setTimeout', 'setInterval'] as const) {
    const startTimer = globalThis[name];
    jest.spyOn(globalThis, name).mockImplementation((callback, delayMs, ...parameters) => {
      const timer = startTimer(() => {
        if (name === 'setTimeout') {
          filesByTimer.delete(timer);
        }
        callback(...parameters);
      }, delayMs);
      filesByTimer.set(timer, findCallingFile());
      return timer;
    });
  }
  for (const name of ['clearTimeout', 'clearInterval'] as const) {
    const clearTimer = globalThis[name];
    jest.spyOn(globalThis, name).mockImplementation(timer => {
      filesByTimer.delete(timer);
      clearTimer(timer);
    });
  }
  return (): string[] => [...filesByTimer.values()].filter(Boolean).sort();
}

/** Returns a function that lists the live listener set of each store and event created so far. */
export function trackEmitters() {
  const storeSubscriptions: Set<unknown>[] = [];
  const listenerSets = recordInstances(listenerSetModule, 'ListenerSet');
  observeNewStores(store => {
    const listeners = new Set();
    const { subscribe } = store;
    store.subscribe = listener => {
      const unsubscribe = subscribe(listener);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    };
    storeSubscriptions.push(listeners);
  });
  return (): { size: number }[] => [
    ...storeSubscriptions,
    ...listenerSets.map(({ instance }) => instance),
  ];
}

/** Returns the set of shell and exec channels whose listener has not yet been told of their end. */
export function trackChannels() {
  const openChannels = new Set();
  for (const name of ['openShell', 'openExec'] as const) {
    const openChannel = Ssh2Connection.prototype[name];
    jest.spyOn(Ssh2Connection.prototype, name).mockImplementation(function (request, listener) {
      const channel = { name, request };
      openChannels.add(channel);
      const opening = openChannel.call(this, request, {
        onStdout: bytes => listener.onStdout(bytes),
        onStderr: bytes => listener.onStderr(bytes),
        onClose(exit) {
          openChannels.delete(channel);
          listener.onClose(exit);
        },
      });
      opening.catch(() => openChannels.delete(channel));
      return opening;
    });
  }
  return openChannels;
}

export function createTrackedTransport() {
  const openSockets = new Set();
  const sshTransport = createNodeSshTransport({
    async openSocket(endpoint, signal) {
      const socket = await openNodeSocket(endpoint, signal);
      openSockets.add(socket);
      return socket.on('close', () => openSockets.delete(socket));
    },
  });
  return { sshTransport, openSockets };
}

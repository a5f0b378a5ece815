import { inspect } from 'node:util';
import type { TestPlatform } from '../../support/createTestPlatform';
import { observeNewStores } from '../../support/observeNewStores';

const CONSOLE_METHODS = ['log', 'info', 'debug', 'warn', 'error'] as const;

/** Lists the text in plain data and errors. It does not enter services, which a state may refer to. */
function listStrings(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) {
    return typeof value === 'string' ? [value] : [];
  }
  if (ArrayBuffer.isView(value)) {
    return [Buffer.from(value.buffer, value.byteOffset, value.byteLength).toString('latin1')];
  }
  if (Array.isArray(value) || value instanceof Map || value instanceof Set) {
    return [...value].flatMap(listStrings);
  }
  if ('stack' in value) {
    return [inspect(value, { depth: null, maxStringLength: null })];
  }
  return value.constructor?.name === 'Object' ? Object.entries(value).flatMap(listStrings) : [];
}

/** Records every write from now on, so that a value that is later replaced or deleted is kept. */
export function recordOutputs({ database, keyValueStore, syncStore }: TestPlatform) {
  const states: unknown[] = [];
  observeNewStores(store => {
    states.push(store.getState());
    store.subscribe(state => states.push(state));
  });
  const databaseSpies = [
    jest.spyOn(database, 'executeStatement'),
    jest.spyOn(database, 'executeTransaction'),
  ];
  const settingsSpy = jest.spyOn(keyValueStore, 'setItem');
  const syncSpy = jest.spyOn(syncStore, 'pushRecords');
  const consoleSpies = CONSOLE_METHODS.map(method => jest.spyOn(console, method).mockReturnValue());

  const joinStrings = (value: unknown) => [...new Set(listStrings(value))].join('\n');
  const readCalls = (...spies: jest.SpyInstance[]) => joinStrings(spies.map(spy => spy.mock.calls));

  return {
    readDatabaseFile: () => joinStrings(database.exportFile()),
    readDatabaseWrites: () => readCalls(...databaseSpies),
    readSettings: () => readCalls(settingsSpy),
    readSyncStore: () => readCalls(syncSpy),
    readConsole: () => readCalls(...consoleSpies),
    readStoreStates: () => joinStrings(states),
  };
}

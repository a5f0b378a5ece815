import assert from 'node:assert';
import nodeCrypto from 'node:crypto';
import fs from 'node:fs';
import vm from 'node:vm';
import { name as appName } from '../../../app.json';
import type { PlatformServices } from '../../../src/types/platformServices';
import { waitUntil } from '../waitUntil';
import type { ReleaseBundle } from './buildReleaseBundle';
import { createNativeGlobals } from './nativeGlobals';

type ModuleFactory = (...factoryArguments: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, moduleId: number, dependencyIds: number[]) => void;

/** The position of `exports` among the arguments of a Metro module factory. */
const EXPORTS_ARGUMENT_INDEX = 5;

export interface Launch {
  evaluatedModulePaths: string[];
  /** From the start of the bundle's evaluation until `expectedText` was rendered. */
  cpuMs: number;
}

/** The exports that replace the two modules whose native halves must return real data. */
function createReplacementExports(platform: PlatformServices): Record<string, object | undefined> {
  return {
    'node_modules/react-native-quick-crypto/src/index.ts': { ...nodeCrypto, install: () => {} },
    'src/platform/storage.ts': {
      createDatabase: () => platform.database,
      createKeychain: () => platform.keychain,
      createKeyValueStore: () => platform.keyValueStore,
    },
  };
}

/** Passes each module's factory through `wrapFactory` when the bundle defines the module. */
function interceptModules(
  context: vm.Context,
  wrapFactory: (factory: ModuleFactory, moduleId: number) => ModuleFactory,
): void {
  let defineInRuntime: DefineModule;
  const defineModule: DefineModule = (factory, moduleId, dependencyIds) =>
    defineInRuntime(wrapFactory(factory, moduleId), moduleId, dependencyIds);
  Object.defineProperty(context, '__d', {
    get: () => defineModule,
    set: value => (defineInRuntime = value),
  });
}

/** Returns timer functions for the bundle, and the function that stops them for good. */
function createTimers(onError: (error: unknown) => void) {
  const timers: NodeJS.Timeout[] = [];
  let isStopped = false;
  const wrapTimerFunction =
    (startTimer: (callback: () => void, delayMs: number) => NodeJS.Timeout) =>
    (callback: () => void, delayMs = 0) => {
      const runCallback = () => Promise.resolve().then(callback).catch(onError);
      return isStopped ? 0 : timers.push(startTimer(runCallback, delayMs));
    };
  const clearTimer = (timerId: number) => clearTimeout(timers[timerId - 1]);
  return {
    timerGlobals: {
      setTimeout: wrapTimerFunction(setTimeout),
      setInterval: wrapTimerFunction(setInterval),
      requestAnimationFrame: wrapTimerFunction(setTimeout),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
    },
    stopTimers() {
      isStopped = true;
      timers.forEach(clearTimeout);
    },
  };
}

/**
 * Runs the release bundle in a V8 context with inert native modules and the storage of `platform`,
 * until it renders `expectedText`. Rejects if the app logs an error.
 */
export async function launchBundle(
  { bundlePath, modulePaths }: ReleaseBundle,
  platform: PlatformServices,
  expectedText: string,
): Promise<Launch> {
  const texts: string[] = [];
  const errors: unknown[] = [];
  const evaluatedModulePaths: string[] = [];
  const recordError = (error: unknown) => errors.push(error);
  const { timerGlobals, stopTimers } = createTimers(recordError);
  const context = vm.createContext({
    ...createNativeGlobals({
      onText: text => texts.push(text),
      queueTask: timerGlobals.setTimeout,
    }),
    ...timerGlobals,
    console: { ...console, log: () => {}, error: recordError },
    TextEncoder,
  });
  // Polyfills precede index.js, whose module ID is 0.
  const pathsByModuleId = modulePaths.slice(modulePaths.indexOf('index.js'));
  const replacementExports = createReplacementExports(platform);
  interceptModules(context, (factory, moduleId) => (...factoryArguments) => {
    const modulePath = pathsByModuleId[moduleId];
    evaluatedModulePaths.push(modulePath);
    if (replacementExports[modulePath]) {
      Object.assign(
        factoryArguments[EXPORTS_ARGUMENT_INDEX] as object,
        replacementExports[modulePath],
      );
    } else {
      factory(...factoryArguments);
    }
  });

  const script = new vm.Script(fs.readFileSync(bundlePath, 'utf8'), { filename: bundlePath });
  const startUsage = process.cpuUsage();
  try {
    script.runInContext(context);
    context.RN$AppRegistry.runApplication(appName, { rootTag: 1, initialProps: {}, fabric: true });
    await waitUntil(() => errors.length > 0 || texts.includes(expectedText));
    assert.ifError(errors[0]);
    const { user, system } = process.cpuUsage(startUsage);
    return { evaluatedModulePaths, cpuMs: (user + system) / 1000 };
  } finally {
    stopTimers();
  }
}

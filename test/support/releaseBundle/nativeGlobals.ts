import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

const IPAD_WINDOW = { width: 1194, height: 834, scale: 2, fontScale: 1 };
const WINDOW_FRAME = { x: 0, y: 0, width: IPAD_WINDOW.width, height: IPAD_WINDOW.height };
const SAFE_AREA_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

interface ViewProps {
  text: string;
  onLayout?: boolean;
}

interface NativeHost {
  /** Receives each string that the app renders. */
  onText(text: string): void;
  queueTask(task: () => void): void;
}

/** Returns an object with `members`. Any other property, and the result of calling it, is a stub too. */
function createStub(members: object = {}): object {
  return new Proxy(
    Object.assign(() => {}, members),
    {
      get: (target, name) =>
        name in target || typeof name === 'symbol' ? Reflect.get(target, name) : createStub(),
      apply: () => createStub(),
    },
  );
}

function createConstantsModule(constants: object): object {
  return createStub({ getConstants: () => constants });
}

/** There is no layout, so every view measures as large as the window. At 0, a list would render every row. */
function measureLayout(
  _node: object,
  _parent: object,
  _onFailure: unknown,
  onSuccess: (...frame: number[]) => void,
): void {
  onSuccess(0, 0, IPAD_WINDOW.width, IPAD_WINDOW.height);
}

function createFabricManager({ onText, queueTask }: NativeHost): object {
  let dispatchEvent: (fiber: object, eventName: string, payload: object) => void;
  return createStub({
    registerEventHandler: (handler: typeof dispatchEvent) => (dispatchEvent = handler),
    createNode(
      _tag: number,
      viewName: string,
      _rootTag: number,
      props: ViewProps | null,
      fiber: object,
    ) {
      if (viewName === 'RCTRawText') {
        onText(props!.text);
      } else if (viewName === 'RNCSafeAreaProvider') {
        queueTask(() =>
          dispatchEvent(fiber, 'topInsetsChange', {
            frame: WINDOW_FRAME,
            insets: SAFE_AREA_INSETS,
          }),
        );
      } else if (props?.onLayout) {
        queueTask(() => dispatchEvent(fiber, 'topLayout', { layout: WINDOW_FRAME }));
      }
      return {};
    },
    unstable_getCurrentEventPriority: () => null,
  });
}

/** The globals that React Native and the native libraries install before the bundle runs. */
export function createNativeGlobals(host: NativeHost): object {
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule: createStub(),
    nativeFabricUIManager: createFabricManager(host),
    nativeModuleProxy: createStub({
      AppState: createConstantsModule({ initialAppState: 'active' }),
      DeviceInfo: createConstantsModule({
        Dimensions: { window: IPAD_WINDOW, screen: IPAD_WINDOW },
      }),
      PlatformConstants: createConstantsModule({
        osVersion: '18.0',
        interfaceIdiom: 'pad',
        reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      }),
      SourceCode: createConstantsModule({ scriptURL: 'file:///main.jsbundle' }),
      NativeDOMCxx: createStub({ measureLayout }),
      NativeMicrotasksCxx: { queueMicrotask },
      NativePerformanceCxx: createStub({ now: () => performance.now() }),
      // Each flag falls back to its default.
      NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    }),
    NitroModulesProxy: createStub({ version: nitroVersion }),
    __workletsModuleProxy: createStub(),
    __reanimatedModuleProxy: createStub(),
  };
}

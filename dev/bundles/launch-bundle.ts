import { setTimeout as delay } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';

import { createInertObject } from './inert-object';
import { createNativeModules, SAFE_AREA } from './native-modules';

const LAUNCH_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;
/** The effects of the first screen run within this time of its render. */
const EFFECTS_DURATION_MS = 1000;

export interface LaunchResult {
  texts: string[];
  exceptions: string[];
}

interface Fiber {
  memoizedProps: { onInsetsChange(event: object): void };
}

class NativeEventEmitter {
  addListener(): object {
    return { remove() {} };
  }
  removeListener(): void {}
  removeAllListeners(): void {}
  emit(): void {}
}

/** Stands in for Fabric, and appends the text of each node to `texts`. */
function createRenderer(texts: string[]): object {
  const createEmptyNode = (): object => ({});
  return createInertObject({
    createNode(
      _tag: number,
      viewName: string,
      _rootTag: number,
      props: { text?: string } | null,
      fiber: Fiber,
    ) {
      if (props?.text) texts.push(props.text);
      // The provider renders its children only after the native view has reported its insets.
      if (viewName === 'RNCSafeAreaProvider') {
        setImmediate(() => fiber.memoizedProps.onInsetsChange({ nativeEvent: SAFE_AREA }));
      }
      return createEmptyNode();
    },
    cloneNodeWithNewChildren: createEmptyNode,
    cloneNodeWithNewChildrenAndProps: createEmptyNode,
    cloneNodeWithNewProps: createEmptyNode,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_getCurrentEventPriority: () => 0,
  });
}

/** The globals that React Native and Expo install before they evaluate a bundle. */
function createHostGlobals({ texts, exceptions }: LaunchResult): object {
  const nativeModules = createNativeModules((message) => exceptions.push(message));
  // The app's timers must not keep this process alive.
  const scheduleCallback = (callback: () => void, delayMs = 0): number =>
    Number(setTimeout(callback, delayMs).unref());

  return {
    atob,
    btoa,
    TextEncoder,
    performance,
    setTimeout: scheduleCallback,
    setInterval: (callback: () => void, delayMs: number) => Number(setInterval(callback, delayMs).unref()),
    requestAnimationFrame: scheduleCallback,
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    nativeLoggingHook() {},
    nativeModuleProxy: nativeModules,
    nativeFabricUIManager: createRenderer(texts),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createInertObject(),
    __workletsModuleProxy: createInertObject(),
    expo: {
      modules: nativeModules,
      EventEmitter: NativeEventEmitter,
      NativeModule: NativeEventEmitter,
      SharedObject: NativeEventEmitter,
      SharedRef: NativeEventEmitter,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    },
  };
}

/** Runs an Android bundle in a bare VM, offline and signed out, until it has rendered its first screen. */
export async function launchBundle(source: string): Promise<LaunchResult> {
  const result: LaunchResult = { texts: [], exceptions: [] };
  const context = createContext(createHostGlobals(result));
  runInContext('globalThis.global = globalThis;', context);
  runInContext(source, context, { filename: 'index.android.bundle' });
  context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  const deadline = Date.now() + LAUNCH_TIMEOUT_MS;
  while (result.texts.length + result.exceptions.length === 0 && Date.now() < deadline) {
    await delay(POLL_INTERVAL_MS);
  }
  await delay(EFFECTS_DURATION_MS);
  return result;
}

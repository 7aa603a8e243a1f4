import { createContext, runInContext, type Context } from 'node:vm';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const ERROR_LOG_LEVEL = 3;

/** The constants that JavaScript cannot start without, by native module. */
const CONSTANTS: Record<string, object | undefined> = {
  DeviceInfo: { Dimensions: { window: WINDOW, screen: WINDOW } },
  PlatformConstants: { reactNativeVersion: {} },
  RNCSafeAreaContext: { initialWindowMetrics: { frame: WINDOW, insets: NO_INSETS } },
};

/** What native methods resolve to on a new installation that is offline. */
const RESULTS: Record<string, unknown> = {
  getCurrentState: { type: 'none', isConnected: false },
  getKeys: [],
  getValues: [],
  getChannels: [],
  getTriggerNotifications: [],
  getNotificationSettings: { authorizationStatus: 0, android: {}, ios: {} },
};

const APIS_MISSING_IN_HERMES = [
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Object.groupBy',
  'WebAssembly',
];

/** An object with `members`, whose every other member is `createMember(name)`. */
function createStub(
  members: Record<string, unknown>,
  createMember: (name: string) => unknown,
): object {
  return new Proxy(members, {
    get: (_, name: string) => (name in members ? members[name] : createMember(name)),
  });
}

function createNativeModule(moduleName: string): object {
  // Feature flags are synchronous, and `undefined` selects the default.
  if (moduleName === 'NativeReactNativeFeatureFlagsCxx') {
    return createStub({}, () => () => undefined);
  }
  // React's scheduler makes no progress without `now` and `queueMicrotask`.
  return createStub(
    { getConstants: () => CONSTANTS[moduleName] ?? {}, now: Date.now, queueMicrotask },
    (methodName) => async () => RESULTS[methodName],
  );
}

export interface PhoneRuntime {
  context: Context;
  /** Every string that has been rendered. */
  texts: Set<string>;
  /** The messages of `console.error`, through which React Native also reports exceptions. */
  errors: string[];
}

/**
 * A context for a Metro bundle that has a phone's globals and none of Node's. Native modules and
 * views do nothing, so no request leaves the process.
 */
export function createPhoneRuntime(): PhoneRuntime {
  const texts = new Set<string>();
  const errors: string[] = [];

  function createNode(
    _tag: number,
    _name: string,
    _rootTag: number,
    props: { text?: string } | null,
  ): object {
    texts.add(props?.text ?? '');
    return {};
  }

  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: createStub({}, createNativeModule),
    nativeFabricUIManager: createStub({ createNode }, () => () => ({})),
    nativeLoggingHook: (message: string, level: number) =>
      level === ERROR_LOG_LEVEL && errors.push(message),
    // The app's timers must not keep the process alive.
    setTimeout: (callback: () => void, delayMs: number) => setTimeout(callback, delayMs).unref(),
    setInterval: (callback: () => void, delayMs: number) => setInterval(callback, delayMs).unref(),
    requestAnimationFrame: (callback: () => void) => setTimeout(callback).unref(),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    TextEncoder,
    atob,
    btoa,
  });
  APIS_MISSING_IN_HERMES.forEach((name) => runInContext(`delete ${name}`, context));
  return { context, texts, errors };
}

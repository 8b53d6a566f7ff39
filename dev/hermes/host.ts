// What React Native's C++ gives the engine before a bundle runs. Every other global is Hermes's own, or comes
// from the bundle's InitializeCore and Expo's runtime, as on a phone. Nothing that a phone lacks belongs here.

const engine = globalThis as unknown as Record<string, unknown> & {
  print(text: string): void;
  HermesInternal: { enqueueJob(job: () => void): void };
};

for (const ofCommandLine of ['quit', 'createHeapSnapshot', 'loadSegment', 'setImmediate', 'console'])
  delete engine[ofCommandLine];

Object.assign(engine, {
  // A phone's has no PluralRules, and the rest of it is the platform's own. Empty, it fails whatever relies on it.
  Intl: {},
  RN$Bridgeless: true,
  RN$useAlwaysAvailableJSErrorHandling: true,
  RN$registerCallableModule: () => undefined,
  RN$handleException(error: unknown) {
    throw error;
  },
  nativeLoggingHook: (text: string) => engine.print(text),
  nativeModuleProxy: {
    NativeReactNativeFeatureFlagsCxx: {},
    NativeMicrotasksCxx: { queueMicrotask: engine.HermesInternal.enqueueJob },
    NativeIdleCallbacksCxx: { requestIdleCallback: (task: () => void) => setTimeout(task) },
  },
});

export {};

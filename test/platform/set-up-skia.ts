import '@shopify/react-native-skia/jestSetup.js';

// React Native defines self at startup, and zrender reads it to detect a host without a DOM.
globalThis.self ??= globalThis;

// The chart library calls SkPath methods for which this version of Skia prints a deprecation.
// Without inline requires, it also warns on import that Gesture Handler is absent.
jest.spyOn(console, 'warn').mockImplementation(() => undefined);

import '@shopify/react-native-skia/jestSetup.js';

// React Native defines self at startup, and zrender reads it to detect a host without a DOM.
globalThis.self ??= globalThis;

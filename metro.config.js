const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// inlineRequires evaluates a module on first use. Skia before 2.8 depends on that: its unused video
// module throws when it is evaluated without Reanimated.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;

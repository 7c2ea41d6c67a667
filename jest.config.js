const iosPreset = require('jest-expo/ios/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@wuba',
  'echarts',
  'zrender',
  'tinybase',
  '@lingui',
  '@messageformat',
  '@formatjs',
  'p-queue',
  'p-timeout',
  'uuid',
  'cmu-pronouncing-dictionary',
];
const transformIgnorePatterns = [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];
const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': iosPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns,
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,screens,platform}/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      // The "react-native" export condition names .mjs files, which the preset does not transform.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first screen test of a file loads every route, which is slow on a cold transform cache.
  testTimeout: 180_000,
  // The default leaves one core idle, which on two cores is half of the machine.
  maxWorkers: '100%',
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...nodeProject, displayName: 'browser', testMatch: ['<rootDir>/test/browser/*.test.ts'] },
  ],
};

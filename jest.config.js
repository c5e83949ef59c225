const preset = require('jest-expo/ios/jest-preset');

// Expo's own fetch has no native side in Jest, and would resolve requests without data.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  '@reduxjs',
  'react-redux',
  '@shopify/flash-list',
  'gifted-charts-core',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // Metro bundles this source file. In the CommonJS build, Babel cannot find the worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  setupFiles: ['<rootDir>/test/support/setUpNativeModules.ts'],
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  testTimeout: 60_000,
  maxWorkers: 2,
};

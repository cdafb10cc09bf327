const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

const NATIVE_PROJECT = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  // With an empty cache, a file's first test also waits for React Native's lazy modules to compile.
  testTimeout: 120_000,
  projects: [
    { displayName: 'domain', roots: ['<rootDir>/packages/domain'] },
    { ...NATIVE_PROJECT, displayName: 'app', roots: ['<rootDir>/src'] },
    { ...NATIVE_PROJECT, displayName: 'simulation', roots: ['<rootDir>/test/simulation'] },
  ],
};

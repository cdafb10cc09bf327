const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'domain', roots: ['<rootDir>/packages/domain'] },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    },
  ],
};

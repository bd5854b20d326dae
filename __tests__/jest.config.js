// Jest loads CommonJS, so these ES module packages are compiled with the source.
const esModulePackages = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  displayName: 'app',
  rootDir: '..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/ios/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${esModulePackages.join('|')})/)`,
  ],
};

module.exports = {
  displayName: 'app',
  rootDir: '..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
};

module.exports = {
  displayName: 'ios',
  rootDir: '../..',
  roots: ['<rootDir>/__tests__/ios'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
};

// Jest loads CommonJS, so these ES modules are compiled with the source.
const esModulePackages = ['marked', 'node-pg-migrate'];

module.exports = {
  displayName: 'server',
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/server/__tests__/**/*.test.ts'],
  globalSetup: '<rootDir>/server/__tests__/support/checkDatabase.ts',
  setupFilesAfterEnv: ['<rootDir>/server/__tests__/support/setTimeout.ts'],
  transform: {
    '\\.[jt]s$': ['babel-jest', { plugins: ['transform-import-meta'] }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${esModulePackages.join('|')})/)`,
  ],
};

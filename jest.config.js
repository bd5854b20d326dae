module.exports = {
  projects: [
    '<rootDir>/__tests__',
    '<rootDir>/__tests__/ios',
    '<rootDir>/server',
  ],
};

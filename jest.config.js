const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist/', '<rootDir>/bench/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{domain,services,server,system}/**/*.test.ts'],
      transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};

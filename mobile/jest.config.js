const preset = require('jest-expo/jest-preset');

const [untransformed, ...otherIgnores] = preset.transformIgnorePatterns;
const SHIPPED_AS_MODULES = 'immer|react-redux|color|@shopify/flash-list|standard-navigation';

module.exports = {
  testTimeout: 120_000,
  globalSetup: './testing/startServer.js',
  globalTeardown: './testing/stopServer.js',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // The store is made while renderRouter has fake timers on, and would keep the fake for its notifications.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    resolver: './testing/resolver.js',
    setupFilesAfterEnv: ['./testing/setup.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${SHIPPED_AS_MODULES}|`), ...otherIgnores],
  })),
};

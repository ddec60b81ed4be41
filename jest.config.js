const { availableParallelism } = require('node:os');

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/', '<rootDir>/functions/dist/'],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    resolver: '<rootDir>/dev/testing/jest/resolver.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    // These packages publish untranspiled or ESM-only code under the `react-native` export condition.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@?firebase|lucide-react-native))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setupNativeModules.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // Above the timeout of dev/testing/waitUntil.ts, whose error names the condition.
  testTimeout: 180_000,
  // The default leaves one core idle, and more than 4 workers only queue at the emulator.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(native|emulator)\\.test\\.ts$'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...nodeConfig,
      displayName: 'emulator',
      testMatch: ['**/*.emulator.test.ts'],
      globalSetup: '<rootDir>/dev/testing/jest/startTestStack.ts',
      globalTeardown: '<rootDir>/dev/testing/jest/stopTestStack.ts',
    },
  ],
};

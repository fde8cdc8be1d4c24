// Tests cover this zone's clock changes. Jest's workers inherit the variable.
process.env.TZ = 'Europe/London';

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/../dev/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
    },
    transform: {
      // The preset's own options, plus the flag with which Metro enables React Compiler.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    // Expo's ReadableStream polyfill delivers its chunks in microtasks.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  // The first render of a route transforms the whole app.
  testTimeout: 120_000,
  // A larger worker takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '512MB',
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns,
  // Timers are virtual, so that no test depends on the speed of the machine.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  },
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};

const { nodeProject } = require('./jest.shared.config');

/** @type {import('jest').Config} */
module.exports = {
  ...nodeProject,
  testMatch: ['**/*.server.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpServerTests.ts'],
  // All files share one database.
  maxWorkers: 1,
  // The emulator starts a process for a function at its first call.
  testTimeout: 60_000,
};

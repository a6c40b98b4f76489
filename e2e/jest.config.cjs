const jestProject = require('../apps/mobile/testing/jest-project');

module.exports = {
  ...jestProject('ios'),
  roots: ['app'],
  testEnvironment: './app/support/environment.cjs',
  setupFilesAfterEnv: ['./app/support/setup.ts'],
  testTimeout: 120_000,
  // Each worker runs a server and the whole app.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
};

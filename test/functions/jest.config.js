const { projects } = require('../../jest.config');

/** Needs the emulators and the local package store: `npm run test:integration -- server`. */
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'server',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/functions/**/*.test.ts'],
  setupFiles: ['<rootDir>/test/functions/support/setEnvironment.ts'],
  testTimeout: 90_000,
  maxWorkers: 2,
};

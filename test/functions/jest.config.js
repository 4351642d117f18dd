const { emulators } = require('../../firebase.json');
const { projects } = require('../../jest.config');

process.env.FIRESTORE_EMULATOR_HOST = `${emulators.firestore.host}:${emulators.firestore.port}`;
// Google's libraries otherwise probe for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

/** Needs the emulators and the local package store: `npm run test:integration -- server`. */
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'server',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/functions/**/*.test.ts'],
  testTimeout: 90_000,
  maxWorkers: 2,
};

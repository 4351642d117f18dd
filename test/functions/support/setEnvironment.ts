import { EMULATORS } from '../../../dev/backend/localSettings';

process.env.FIRESTORE_EMULATOR_HOST = `${EMULATORS.firestore.host}:${EMULATORS.firestore.port}`;
// Google's libraries otherwise probe for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

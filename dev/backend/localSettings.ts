import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix keeps the emulators from reaching any real Firebase service. */
export const LOCAL_PROJECT_ID = 'demo-wakereel';

export const EMULATORS = firebaseConfig.emulators;

export const LOCAL_STORE_PORT = 8487;

/** Accepted only by the fake package store. */
export const LOCAL_STORE_CREDENTIALS = {
  region: 'us-east-1',
  accessKeyId: 'local-access-key',
  secretAccessKey: 'local-secret-key',
};

const LOCAL_BUCKET_URL = `http://127.0.0.1:${LOCAL_STORE_PORT}/wakereel`;

export const LOCAL_SECRETS = {
  PACKAGE_STORE_ACCESS_KEY_ID: LOCAL_STORE_CREDENTIALS.accessKeyId,
  PACKAGE_STORE_SECRET_ACCESS_KEY: LOCAL_STORE_CREDENTIALS.secretAccessKey,
  RATE_LIMIT_HASH_KEY: 'local-hash-key',
};

/** Every local client has the same address, so the limits per address are out of reach. */
export const LOCAL_PARAMETERS = {
  PACKAGE_STORE_BUCKET_URL: LOCAL_BUCKET_URL,
  PACKAGE_STORE_REGION: LOCAL_STORE_CREDENTIALS.region,
  HOURLY_CALLS_PER_DEVICE: 120,
  HOURLY_CALLS_PER_ADDRESS: 100_000,
  HOURLY_SHARES_PER_DEVICE: 15,
  HOURLY_SHARES_PER_ADDRESS: 100_000,
  HOURLY_FAILED_LOOKUPS_PER_DEVICE: 8,
  HOURLY_FAILED_LOOKUPS_PER_ADDRESS: 100_000,
  DAILY_UPLOAD_MEGABYTES: 100_000,
  TRUSTED_PROXY_COUNT: 0,
};

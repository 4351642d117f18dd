import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { startFakeObjectStore, type FakeObjectStore } from '../../../dev/backend/fakeObjectStore';
import { LOCAL_STORE_CREDENTIALS } from '../../../dev/backend/localSettings';
import { generateShareCode } from '../../../functions/src/credentials';
import { handleCall } from '../../../functions/src/handleCall';
import { createPackageBucket } from '../../../functions/src/packageBucket';
import type { CallContext, RateLimitSettings } from '../../../functions/src/serverContext';
import type { ShareDocument } from '../../../functions/src/shareDocuments';
import type { PackageTarget, ShareFunctionName, ShareRequests } from '../../../src/lib/share/shareContract';

/** On the hour, so that a rate limit's window has just begun. */
export const START_TIME_MS = Date.UTC(2027, 0, 9, 14);
export const DEVICE_ID = randomUUID();
export const PACKAGE_BYTES = new TextEncoder().encode('package content');

const UNREACHED_LIMIT = { perDevice: 1000, perAddress: 1000 };

export function buildCreateRequest(overrides: Partial<ShareRequests['createShare']> = {}) {
  return {
    deviceId: DEVICE_ID,
    tripId: randomUUID(),
    name: 'Rose Bay',
    startedAt: '2027-01-09T03:05:00.000Z',
    utcOffsetMinutes: 660,
    sizeBytes: PACKAGE_BYTES.length,
    ...overrides,
  };
}

export function uploadBytes({ url, headers }: PackageTarget, body = PACKAGE_BYTES) {
  return fetch(url, { method: 'PUT', headers, body });
}

function createTestServer(app: App, store: FakeObjectStore) {
  const context: CallContext = {
    firestore: getFirestore(app),
    bucket: createPackageBucket({ ...LOCAL_STORE_CREDENTIALS, bucketUrl: `${store.endpoint}/bucket` }),
    nowMs: START_TIME_MS,
    clientAddress: '192.0.2.1',
    generateCode: generateShareCode,
    limits: {
      calls: UNREACHED_LIMIT,
      shares: UNREACHED_LIMIT,
      failedLookups: UNREACHED_LIMIT,
      dailyUploadBytes: 1e12,
      hashKey: 'test-hash-key',
    },
  };

  const call = <Name extends ShareFunctionName>(name: Name, data: unknown, changes?: Partial<CallContext>) =>
    handleCall({ ...context, ...changes }, name, data);
  const readDocument = async (code: string) =>
    (await context.firestore.doc(`shares/${code}`).get()).data() as ShareDocument | undefined;

  async function createShare() {
    const { code, ownerToken, uploadTarget } = await call('createShare', buildCreateRequest());
    const { packageKey } = (await readDocument(code))!;
    return { code, uploadTarget, packageKey, ownerRequest: { deviceId: DEVICE_ID, code, ownerToken } };
  }

  return {
    context,
    store,
    call,
    readDocument,
    createShare,
    async createReadyShare() {
      const share = await createShare();
      await uploadBytes(share.uploadTarget);
      await call('completeShare', share.ownerRequest);
      return share;
    },
    resolveCode: (code: string, deviceId: string = DEVICE_ID) => call('resolveShare', { deviceId, code }),
    advanceTime(durationMs: number) {
      context.nowMs += durationMs;
    },
    setLimits(limits: Partial<RateLimitSettings>) {
      context.limits = { ...context.limits, ...limits };
    },
  };
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

/** The functions' handlers, with a settable clock, an empty project in the emulator and a store of their own. */
export async function startTestServer() {
  const projectId = `demo-${randomUUID()}`;
  const app = initializeApp({ projectId }, projectId);
  const store = await startFakeObjectStore();
  cleanups.push(store.stop, async () => {
    await getFirestore(app).terminate();
    await deleteApp(app);
  });
  return createTestServer(app, store);
}

import { deleteApp, getApp } from 'firebase/app';
import { randomUUID } from 'node:crypto';

import { LOCAL_PARAMETERS } from '../../dev/backend/localSettings';
import { createMemoryFileStore } from '../../dev/standIns/memoryFileStore';
import { createFaultInjector } from '../../dev/standIns/faultInjector';
import { createBrowserPackageStore } from '../../dev/standIns/sharing/browserPackageStore';
import { connectToEmulators } from '../../dev/standIns/sharing/emulatorShareApi';
import { createMemoryPackageStore, createMemoryShareApi } from '../../dev/standIns/sharing/memoryShareServer';
import { generateOwnerToken } from '../../functions/src/credentials';
import type { ShareError } from '../../src/lib/share/shareError';
import { deviceClock } from '../../src/services/device/deviceClock';
import type { ShareSnapshot } from '../../src/services/shareApi';
import { buildCreateRequest, PACKAGE_BYTES } from './support/testServer';

const SOURCE = 'cache/source.zip';
const files = createMemoryFileStore({ partsByPath: new Map(), faults: createFaultInjector() });
const emulatorApi = connectToEmulators();

beforeAll(() => files.writeBytes(SOURCE, PACKAGE_BYTES));
afterAll(() => deleteApp(getApp()));

// The store's and screens' tests rely on the in-memory server, so it must answer as the bundled functions do.
describe.each([
  ["the phone's adapter and the bundled functions", emulatorApi, createBrowserPackageStore(files)],
  ['the in-memory server', createMemoryShareApi(deviceClock), createMemoryPackageStore(files)],
])('%s', (_name, api, packageStore) => {
  async function createShare() {
    const deviceId = randomUUID();
    const { code, ownerToken, uploadTarget } = await api.call(
      'createShare',
      buildCreateRequest({ deviceId }),
    );
    const ownerRequest = { deviceId, code, ownerToken };
    return {
      code,
      ownerRequest,
      resolveCode: () => api.call('resolveShare', { deviceId, code }),
      async finishUpload() {
        await packageStore.put(uploadTarget, SOURCE, {});
        return api.call('completeShare', ownerRequest);
      },
    };
  }

  test('a completed share downloads', async () => {
    const share = await createShare();
    await share.finishUpload();
    await packageStore.get((await share.resolveCode()).downloadTarget, 'cache/received.zip', {});
    expect(await files.readText('cache/received.zip')).toBe('package content');
  });

  test('a watcher sees the share become ready, with its expiry', async () => {
    const share = await createShare();
    let stopWatching = () => {};
    const readySnapshot = new Promise<ShareSnapshot>((resolve) => {
      stopWatching = api.watchShare(
        share.code,
        (snapshot) => snapshot.status === 'ready' && resolve(snapshot),
      );
    });
    const { expiresAt } = await share.finishUpload();
    expect(await readySnapshot.finally(stopWatching)).toEqual({ status: 'ready', expiresAt });
  });

  test('a share without a package is not completed', async () => {
    const { ownerRequest } = await createShare();
    await expect(api.call('completeShare', ownerRequest)).rejects.toMatchObject({ reason: 'notUploaded' });
  });

  test('a failed share is not completed', async () => {
    const share = await createShare();
    await api.call('reportShareFailure', share.ownerRequest);
    await expect(share.finishUpload()).rejects.toMatchObject({ reason: 'refused' });
  });

  test('a revoked code is not found', async () => {
    const share = await createShare();
    await share.finishUpload();
    await api.call('revokeShare', share.ownerRequest);
    await expect(share.resolveCode()).rejects.toMatchObject({ reason: 'notFound' });
  });

  test.each(['completeShare', 'reportShareFailure', 'revokeShare'] as const)(
    '%s refuses a wrong token',
    async (name) => {
      const request = { ...(await createShare()).ownerRequest, ownerToken: generateOwnerToken() };
      await expect(api.call(name, request)).rejects.toMatchObject({ reason: 'notOwner' });
    },
  );

  test('over 500 MB is refused', async () => {
    await expect(
      api.call('createShare', buildCreateRequest({ sizeBytes: 500_000_001 })),
    ).rejects.toMatchObject({
      reason: 'tooLarge',
    });
  });

  test('a malformed code is an invalid request', async () => {
    await expect(api.call('resolveShare', { deviceId: randomUUID(), code: '?' })).rejects.toMatchObject({
      reason: 'invalidRequest',
    });
  });
});

test('the configured limit on failed lookups reaches the phone with its delay', async () => {
  const request = { deviceId: randomUUID(), code: '222222' };
  const errors: ShareError[] = [];
  // Enough calls to reach the limit also when the hour ends among them.
  for (let index = 0; index <= 2 * LOCAL_PARAMETERS.HOURLY_FAILED_LOOKUPS_PER_DEVICE; index++) {
    await emulatorApi.call('resolveShare', request).catch((error: ShareError) => errors.push(error));
  }
  expect(errors.find(({ reason }) => reason === 'rateLimited')?.retryAfterS).toBeGreaterThan(0);
});

import { millisecondsInMinute } from 'date-fns/constants';
import { AwsClient } from 'aws4fetch';
import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { startFakeObjectStore, type FakeObjectStore } from '../../dev/backend/fakeObjectStore';
import { LOCAL_STORE_CREDENTIALS } from '../../dev/backend/localSettings';
import { createPackageBucket, type BucketSettings } from '../../functions/src/packageBucket';
import { CancellationError } from '../../src/lib/async/task';
import { devicePackageStore as store } from '../../src/services/device/sharing/devicePackageStore';
import { bytesByPath } from './support/expoFileSystemOverHttp';

jest.mock('expo-file-system', () => require('./support/expoFileSystemOverHttp'));

const SOURCE = 'cache/source.zip';
const DESTINATION = 'cache/destination.zip';
const SIZE_BYTES = 300_000;
const REFUSED = { reason: 'refused' };
const REAL_STORE_ENDPOINT = process.env.CONTRACT_STORE_ENDPOINT;

let fakeStore: FakeObjectStore;
let packageKey: string;

beforeAll(async () => (fakeStore = await startFakeObjectStore()));
afterAll(() => fakeStore.stop());
beforeEach(() => {
  fakeStore.setMode('normal');
  packageKey = `packages/${randomUUID()}.zip`;
  bytesByPath.clear();
  bytesByPath.set(SOURCE, new Uint8Array(randomBytes(SIZE_BYTES)));
});

const getFakeSettings = (): BucketSettings => ({
  ...LOCAL_STORE_CREDENTIALS,
  bucketUrl: `${fakeStore.endpoint}/bucket`,
});

/** Creates a new bucket, and waits for a store that is still starting. */
async function createRealBucket(): Promise<BucketSettings> {
  const settings = {
    bucketUrl: `${REAL_STORE_ENDPOINT}/contract-${Date.now()}`,
    region: process.env.CONTRACT_STORE_REGION ?? 'us-east-1',
    accessKeyId: process.env.CONTRACT_STORE_ACCESS_KEY_ID ?? '',
    secretAccessKey: process.env.CONTRACT_STORE_SECRET_ACCESS_KEY ?? '',
  };
  const client = new AwsClient({ ...settings, service: 's3' });
  for (let attemptIndex = 0; attemptIndex < 60; attemptIndex++) {
    const response = await client.fetch(settings.bucketUrl, { method: 'PUT' }).catch(() => null);
    if (response?.ok) return settings;
    if (response) throw new Error(`creating ${settings.bucketUrl} returned HTTP ${response.status}`);
    await sleep(1000);
  }
  throw new Error(`no store answers at CONTRACT_STORE_ENDPOINT ${REAL_STORE_ENDPOINT}`);
}

const stores: [string, () => Promise<BucketSettings>][] = [['the fake store', async () => getFakeSettings()]];
if (REAL_STORE_ENDPOINT) stores.push(['a real object store', createRealBucket]);

describe.each(stores)("the phone's PackageStore and the server's bucket, on %s", (_name, prepareBucket) => {
  let settings: BucketSettings;
  const getBucket = (ageMs = 0) => createPackageBucket(settings, () => Date.now() - ageMs);
  const putPackage = async () => store.put(await getBucket().signUpload(packageKey, SIZE_BYTES), SOURCE, {});

  beforeAll(async () => (settings = await prepareBucket()));

  test('get returns the bytes that put sent', async () => {
    await putPackage();
    await store.get(await getBucket().signDownload(packageKey), DESTINATION, {});
    expect(Buffer.compare(bytesByPath.get(DESTINATION)!, bytesByPath.get(SOURCE)!)).toBe(0);
  });

  test("a download's progress ends at 1", async () => {
    await putPackage();
    const onProgress = jest.fn();
    await store.get(await getBucket().signDownload(packageKey), DESTINATION, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('the server reads the stored size', async () => {
    await putPackage();
    expect(await getBucket().getSizeBytes(packageKey)).toBe(SIZE_BYTES);
  });

  test('a missing package has no size', async () => {
    expect(await getBucket().getSizeBytes(packageKey)).toBeNull();
  });

  test('a missing package cannot be downloaded', async () => {
    await expect(
      store.get(await getBucket().signDownload(packageKey), DESTINATION, {}),
    ).rejects.toMatchObject(REFUSED);
  });

  test.each([-1, 1])(
    'an upload that differs from the declared size by %i byte is refused',
    async (difference) => {
      const target = await getBucket().signUpload(packageKey, SIZE_BYTES - difference);
      await expect(store.put(target, SOURCE, {})).rejects.toMatchObject(REFUSED);
    },
  );

  test('an upload cannot overwrite a package', async () => {
    await putPackage();
    await expect(putPackage()).rejects.toMatchObject(REFUSED);
  });

  test('an upload without the header that forbids overwriting is refused', async () => {
    const { url } = await getBucket().signUpload(packageKey, SIZE_BYTES);
    await expect(store.put({ url, headers: {} }, SOURCE, {})).rejects.toMatchObject(REFUSED);
  });

  test('an upload target works after 14 minutes', async () => {
    await store.put(
      await getBucket(14 * millisecondsInMinute).signUpload(packageKey, SIZE_BYTES),
      SOURCE,
      {},
    );
    expect(await getBucket().getSizeBytes(packageKey)).toBe(SIZE_BYTES);
  });

  test('an upload target is refused after 16 minutes', async () => {
    const target = await getBucket(16 * millisecondsInMinute).signUpload(packageKey, SIZE_BYTES);
    await expect(store.put(target, SOURCE, {})).rejects.toMatchObject(REFUSED);
  });

  test('a download target is refused after 16 minutes', async () => {
    await putPackage();
    const target = await getBucket(16 * millisecondsInMinute).signDownload(packageKey);
    await expect(store.get(target, DESTINATION, {})).rejects.toMatchObject(REFUSED);
  });

  test('the package key alone gives no access', async () => {
    await putPackage();
    const target = { url: `${settings.bucketUrl}/${packageKey}`, headers: {} };
    await expect(store.get(target, DESTINATION, {})).rejects.toMatchObject(REFUSED);
  });

  test('a download target cannot delete', async () => {
    await putPackage();
    await expect(store.delete(await getBucket().signDownload(packageKey))).rejects.toMatchObject(REFUSED);
  });

  test('the phone deletes a package through a delete target', async () => {
    await putPackage();
    await store.delete(await getBucket().signDelete(packageKey));
    expect(await getBucket().getSizeBytes(packageKey)).toBeNull();
  });

  test('deleting a missing package is no error', async () => {
    await expect(getBucket().delete(packageKey)).resolves.toBeUndefined();
  });
});

describe('the fake store', () => {
  const getBucket = () => createPackageBucket(getFakeSettings());

  describe.each([
    ['unreachable', 'unreachable'],
    ['refusing', 'refused'],
  ] as const)('when %s', (mode, reason) => {
    beforeEach(() => fakeStore.setMode(mode));

    test('fails put', async () => {
      const target = await getBucket().signUpload(packageKey, SIZE_BYTES);
      await expect(store.put(target, SOURCE, {})).rejects.toMatchObject({ reason });
    });

    test('fails get', async () => {
      const target = await getBucket().signDownload(packageKey);
      await expect(store.get(target, DESTINATION, {})).rejects.toMatchObject({ reason });
    });

    test('fails delete', async () => {
      await expect(store.delete(await getBucket().signDelete(packageKey))).rejects.toMatchObject({ reason });
    });
  });

  test('when slow, leaves time to cancel a download midway', async () => {
    await store.put(await getBucket().signUpload(packageKey, SIZE_BYTES), SOURCE, {});
    fakeStore.setMode('slow');
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(store.get(await getBucket().signDownload(packageKey), DESTINATION, options)).rejects.toThrow(
      CancellationError,
    );
  });
});

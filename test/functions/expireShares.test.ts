import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { expireShares } from '../../functions/src/expireShares';
import { startTestServer, uploadBytes } from './support/testServer';

test('a live share keeps its package', async () => {
  const server = await startTestServer();
  const { packageKey } = await server.createReadyShare();
  server.advanceTime(7 * millisecondsInDay - 1);
  await expireShares(server.context);
  expect(await server.context.bucket.getSizeBytes(packageKey)).toBe(15);
});

test('an expired share loses its package', async () => {
  const server = await startTestServer();
  const { packageKey } = await server.createReadyShare();
  server.advanceTime(7 * millisecondsInDay);
  await expireShares(server.context);
  expect(await server.context.bucket.getSizeBytes(packageKey)).toBeNull();
});

test('no document remains after a share has expired', async () => {
  const server = await startTestServer();
  await server.createReadyShare();
  server.advanceTime(7 * millisecondsInDay);
  await expireShares(server.context);
  expect(await server.context.firestore.listCollections()).toEqual([]);
});

test('an upload can still be completed after a run within its first day', async () => {
  const server = await startTestServer();
  const { uploadTarget, ownerRequest } = await server.createShare();
  await uploadBytes(uploadTarget);
  server.advanceTime(23 * millisecondsInHour);
  await expireShares(server.context);
  expect(await server.call('completeShare', ownerRequest)).toEqual({ expiresAt: '2027-01-17T13:00:00.000Z' });
});

test('an abandoned upload is deleted after a day', async () => {
  const server = await startTestServer();
  const { uploadTarget, packageKey } = await server.createShare();
  await uploadBytes(uploadTarget);
  server.advanceTime(millisecondsInDay);
  await expireShares(server.context);
  expect(await server.context.bucket.getSizeBytes(packageKey)).toBeNull();
});

test("a failed share's package is deleted by the next run", async () => {
  const server = await startTestServer();
  const { uploadTarget, packageKey, ownerRequest } = await server.createShare();
  await uploadBytes(uploadTarget);
  await server.call('reportShareFailure', ownerRequest);
  await expireShares(server.context);
  expect(await server.context.bucket.getSizeBytes(packageKey)).toBeNull();
});

test('a package that an upload URL recreated after revocation and a run is deleted again', async () => {
  const server = await startTestServer();
  const { uploadTarget, packageKey, ownerRequest } = await server.createReadyShare();
  await server.call('revokeShare', ownerRequest);
  await expireShares(server.context);
  expect((await uploadBytes(uploadTarget)).status).toBe(200);

  server.advanceTime(millisecondsInHour);
  await expireShares(server.context);
  expect(await server.context.bucket.getSizeBytes(packageKey)).toBeNull();
});

test('a share whose package cannot be deleted stays for the next run, and holds up no other', async () => {
  const server = await startTestServer();
  const stuckShare = await server.createReadyShare();
  const otherShare = await server.createReadyShare();
  const { bucket } = server.context;
  const deletePackage = (packageKey: string) =>
    packageKey === stuckShare.packageKey
      ? Promise.reject(new Error('store fault'))
      : bucket.delete(packageKey);
  server.advanceTime(7 * millisecondsInDay);

  await expect(
    expireShares({ ...server.context, bucket: { ...bucket, delete: deletePackage } }),
  ).rejects.toThrow('1 of 2 shares');
  expect((await server.readDocument(stuckShare.code))?.status).toBe('expired');
  expect(await server.readDocument(otherShare.code)).toBeUndefined();
});

test('a run keeps the counters of the current window', async () => {
  const server = await startTestServer();
  server.setLimits({ shares: { perDevice: 1, perAddress: 100 } });
  await server.createShare();
  await expireShares(server.context);
  await expect(server.createShare()).rejects.toMatchObject({ reason: 'rateLimited' });
});

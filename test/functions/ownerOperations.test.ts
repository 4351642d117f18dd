import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { generateOwnerToken } from '../../functions/src/credentials';
import { START_TIME_MS, startTestServer, uploadBytes } from './support/testServer';

describe.each(['completeShare', 'reportShareFailure', 'revokeShare'] as const)('%s', (name) => {
  test("refuses another share's token and changes nothing", async () => {
    const server = await startTestServer();
    const { code, uploadTarget, ownerRequest } = await server.createShare();
    await uploadBytes(uploadTarget);
    const { ownerToken } = (await server.createShare()).ownerRequest;
    await expect(server.call(name, { ...ownerRequest, ownerToken })).rejects.toMatchObject({
      reason: 'notOwner',
    });
    expect((await server.readDocument(code))?.status).toBe('uploading');
  });

  test('answers an unknown code exactly as a wrong token', async () => {
    const server = await startTestServer();
    const wrongRequest = { ...(await server.createShare()).ownerRequest, ownerToken: generateOwnerToken() };
    const wrongTokenError = await server.call(name, wrongRequest).catch((error: unknown) => error);
    await expect(server.call(name, { ...wrongRequest, code: '222222' })).rejects.toEqual(wrongTokenError);
  });

  test('refuses a request without a token', async () => {
    const server = await startTestServer();
    const { ownerToken, ...request } = (await server.createShare()).ownerRequest;
    await expect(server.call(name, request)).rejects.toMatchObject({ reason: 'invalidRequest' });
  });

  test('cuts readability to two minutes', async () => {
    const server = await startTestServer();
    const { code, uploadTarget, ownerRequest } = await server.createShare();
    await uploadBytes(uploadTarget);
    server.advanceTime(10 * millisecondsInMinute);
    await server.call(name, ownerRequest);
    expect((await server.readDocument(code))?.readableUntil.toMillis()).toBe(
      START_TIME_MS + 12 * millisecondsInMinute,
    );
  });

  test('never extends readability', async () => {
    const server = await startTestServer();
    const { code, uploadTarget, ownerRequest } = await server.createShare();
    await uploadBytes(uploadTarget);
    server.advanceTime(3 * millisecondsInHour);
    await server.call(name, ownerRequest);
    expect((await server.readDocument(code))?.readableUntil.toMillis()).toBe(
      START_TIME_MS + millisecondsInHour,
    );
  });
});

describe('completeShare', () => {
  test('makes an uploaded share ready for 7 days', async () => {
    const server = await startTestServer();
    const { code, uploadTarget, ownerRequest } = await server.createShare();
    await uploadBytes(uploadTarget);
    server.advanceTime(5 * millisecondsInMinute);
    expect(await server.call('completeShare', ownerRequest)).toEqual({
      expiresAt: '2027-01-16T14:05:00.000Z',
    });
    expect((await server.readDocument(code))?.uploadedAt?.toMillis()).toBe(
      START_TIME_MS + 5 * millisecondsInMinute,
    );
  });

  test('keeps the first expiry when called again', async () => {
    const server = await startTestServer();
    const { ownerRequest } = await server.createReadyShare();
    server.advanceTime(millisecondsInDay);
    expect(await server.call('completeShare', ownerRequest)).toEqual({
      expiresAt: '2027-01-16T14:00:00.000Z',
    });
  });

  test('leaves a share without a package uploading', async () => {
    const server = await startTestServer();
    const { code, ownerRequest } = await server.createShare();
    await expect(server.call('completeShare', ownerRequest)).rejects.toMatchObject({ reason: 'notUploaded' });
    expect((await server.readDocument(code))?.status).toBe('uploading');
  });

  test('refuses a package whose size differs from the declared one', async () => {
    const server = await startTestServer();
    const { packageKey, ownerRequest } = await server.createShare();
    await uploadBytes(await server.context.bucket.signUpload(packageKey, 99), new Uint8Array(99));
    await expect(server.call('completeShare', ownerRequest)).rejects.toMatchObject({ reason: 'notUploaded' });
  });

  test('reports an unreachable package store', async () => {
    const server = await startTestServer();
    const { ownerRequest } = await server.createShare();
    server.store.setMode('unreachable');
    await expect(server.call('completeShare', ownerRequest)).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('refuses a share that was abandoned for a day', async () => {
    const server = await startTestServer();
    const { uploadTarget, ownerRequest } = await server.createShare();
    await uploadBytes(uploadTarget);
    server.advanceTime(millisecondsInDay);
    await expect(server.call('completeShare', ownerRequest)).rejects.toMatchObject({ reason: 'refused' });
  });

  test('does not revive a share that is revoked while its size is checked', async () => {
    const server = await startTestServer();
    const { uploadTarget, ownerRequest } = await server.createShare();
    await uploadBytes(uploadTarget);
    const { bucket } = server.context;
    async function getSizeBytes(packageKey: string) {
      const sizeBytes = await bucket.getSizeBytes(packageKey);
      await server.call('revokeShare', ownerRequest);
      return sizeBytes;
    }
    await expect(
      server.call('completeShare', ownerRequest, { bucket: { ...bucket, getSizeBytes } }),
    ).rejects.toMatchObject({ reason: 'refused' });
  });
});

describe('reportShareFailure', () => {
  test('marks an uploading share as failed', async () => {
    const server = await startTestServer();
    const { code, ownerRequest } = await server.createShare();
    await server.call('reportShareFailure', ownerRequest);
    expect((await server.readDocument(code))?.status).toBe('failed');
  });

  test('leaves a ready share ready', async () => {
    const server = await startTestServer();
    const { ownerRequest } = await server.createReadyShare();
    expect(await server.call('reportShareFailure', ownerRequest)).toEqual({ status: 'ready' });
  });
});

describe('revokeShare', () => {
  test('deletes the package', async () => {
    const server = await startTestServer();
    const { packageKey, ownerRequest } = await server.createReadyShare();
    expect(await server.call('revokeShare', ownerRequest)).toEqual({ deleteTarget: null });
    expect(await server.context.bucket.getSizeBytes(packageKey)).toBeNull();
  });

  test('can be repeated', async () => {
    const server = await startTestServer();
    const { ownerRequest } = await server.createReadyShare();
    await server.call('revokeShare', ownerRequest);
    expect(await server.call('revokeShare', ownerRequest)).toEqual({ deleteTarget: null });
  });

  test('revokes the code although the package store is unreachable', async () => {
    const server = await startTestServer();
    const { code, ownerRequest } = await server.createReadyShare();
    server.store.setMode('unreachable');
    await server.call('revokeShare', ownerRequest);
    await expect(server.resolveCode(code)).rejects.toMatchObject({ reason: 'notFound' });
  });

  test('returns a target that deletes the package when it could not', async () => {
    const server = await startTestServer();
    const { packageKey, ownerRequest } = await server.createReadyShare();
    server.store.setMode('unreachable');
    const { deleteTarget } = await server.call('revokeShare', ownerRequest);
    server.store.setMode('normal');
    await fetch(deleteTarget!.url, { method: 'DELETE' });
    expect(await server.context.bucket.getSizeBytes(packageKey)).toBeNull();
  });
});

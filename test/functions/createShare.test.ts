import { millisecondsInHour } from 'date-fns/constants';
import { createHash } from 'node:crypto';

import { generateShareCode } from '../../functions/src/credentials';
import { SHARE_CODE_ALPHABET } from '../../src/lib/share/shareCode';
import { buildCreateRequest, START_TIME_MS, startTestServer } from './support/testServer';

test('a new share is uploading, and readable for an hour', async () => {
  const server = await startTestServer();
  const request = buildCreateRequest();
  const { code } = await server.call('createShare', request);
  const share = (await server.readDocument(code))!;
  expect(share).toMatchObject({ tripId: request.tripId, status: 'uploading', uploadedAt: null });
  expect(share.readableUntil.toMillis()).toBe(START_TIME_MS + millisecondsInHour);
});

test('the readable document holds no token and no detail of the trip', async () => {
  const server = await startTestServer();
  const { code } = await server.createShare();
  expect(Object.keys((await server.readDocument(code))!).sort()).toEqual([
    'expiresAt',
    'packageKey',
    'readableUntil',
    'status',
    'tripId',
    'uploadedAt',
  ]);
});

test('only the hash of the owner token is stored', async () => {
  const server = await startTestServer();
  const { code, ownerRequest } = await server.createShare();
  const details = (await server.context.firestore.doc(`shareDetails/${code}`).get()).data();
  expect(details?.ownerTokenHash).toBe(createHash('sha256').update(ownerRequest.ownerToken).digest('hex'));
  expect(JSON.stringify(details)).not.toContain(ownerRequest.ownerToken);
});

test('a code that is in use is skipped and its share is kept', async () => {
  const server = await startTestServer();
  const { code: usedCode } = await server.createReadyShare();
  const generateCode = jest.fn().mockReturnValueOnce(usedCode).mockReturnValue('K7MW4R');
  const { code } = await server.call('createShare', buildCreateRequest(), { generateCode });
  expect(code).toBe('K7MW4R');
  expect((await server.readDocument(usedCode))?.status).toBe('ready');
});

test('a generator that repeats a used code ends in an error', async () => {
  const server = await startTestServer();
  const { code } = await server.createShare();
  await expect(
    server.call('createShare', buildCreateRequest(), { generateCode: () => code }),
  ).rejects.toThrow('no unused code');
});

test('generated codes use the whole alphabet and nothing else', () => {
  const characters = new Set(Array.from({ length: 1000 }, generateShareCode).join(''));
  expect([...characters].sort().join('')).toBe(SHARE_CODE_ALPHABET);
});

test('a second share of one trip gets a new package key', async () => {
  const server = await startTestServer();
  const request = buildCreateRequest();
  const first = await server.call('createShare', request);
  const second = await server.call('createShare', request);
  expect(new URL(second.uploadTarget.url).pathname).not.toBe(new URL(first.uploadTarget.url).pathname);
});

test('exactly 500 MB is accepted', async () => {
  const server = await startTestServer();
  const { code } = await server.call('createShare', buildCreateRequest({ sizeBytes: 500_000_000 }));
  expect((await server.readDocument(code))?.status).toBe('uploading');
});

test('one byte over 500 MB is refused', async () => {
  const server = await startTestServer();
  await expect(
    server.call('createShare', buildCreateRequest({ sizeBytes: 500_000_001 })),
  ).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

test.each([
  ['an empty name', { name: '' }],
  ['a name of 81 characters', { name: 'x'.repeat(81) }],
  ['a size of zero', { sizeBytes: 0 }],
  ['a fractional size', { sizeBytes: 1.5 }],
  ['a size as text', { sizeBytes: '15' }],
  ['a malformed date', { startedAt: 'yesterday' }],
  ['a malformed device id', { deviceId: 'phone' }],
  ['a status field', { status: 'ready' }],
  ['a plan field', { plan: 'pro' }],
])('a request with %s is invalid', async (_description, changes) => {
  const server = await startTestServer();
  await expect(server.call('createShare', { ...buildCreateRequest(), ...changes })).rejects.toMatchObject({
    reason: 'invalidRequest',
  });
});

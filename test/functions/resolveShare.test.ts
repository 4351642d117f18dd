import { millisecondsInDay } from 'date-fns/constants';

import { startTestServer } from './support/testServer';

const NOT_FOUND = { reason: 'notFound', message: 'Code not found or expired' };

test('a live code gives the name, date and size', async () => {
  const server = await startTestServer();
  const { code } = await server.createReadyShare();
  expect((await server.resolveCode(code)).preview).toEqual({
    name: 'Rose Bay',
    startedAt: '2027-01-09T03:05:00.000Z',
    utcOffsetMinutes: 660,
    sizeBytes: 15,
  });
});

test('the download target serves the package', async () => {
  const server = await startTestServer();
  const { downloadTarget } = await server.resolveCode((await server.createReadyShare()).code);
  expect(await (await fetch(downloadTarget.url)).text()).toBe('package content');
});

test('a code works until the last millisecond of its 7 days', async () => {
  const server = await startTestServer();
  const { code } = await server.createReadyShare();
  server.advanceTime(7 * millisecondsInDay - 1);
  expect((await server.resolveCode(code)).preview.name).toBe('Rose Bay');
});

test('a code expires after 7 days although the schedule never ran', async () => {
  const server = await startTestServer();
  const { code } = await server.createReadyShare();
  server.advanceTime(7 * millisecondsInDay);
  await expect(server.resolveCode(code)).rejects.toMatchObject(NOT_FOUND);
});

test('an unknown code is not found', async () => {
  const server = await startTestServer();
  await expect(server.resolveCode('K7MW4R')).rejects.toMatchObject(NOT_FOUND);
});

test('a revoked code is not found', async () => {
  const server = await startTestServer();
  const { code, ownerRequest } = await server.createReadyShare();
  await server.call('revokeShare', ownerRequest);
  await expect(server.resolveCode(code)).rejects.toMatchObject(NOT_FOUND);
});

test('a code that is still uploading is not found', async () => {
  const server = await startTestServer();
  await expect(server.resolveCode((await server.createShare()).code)).rejects.toMatchObject(NOT_FOUND);
});

test.each(['', 'k7mw4r', 'K7MW4', 'K7/W4R'])('the code "%s" is an invalid request', async (code) => {
  const server = await startTestServer();
  await expect(server.resolveCode(code)).rejects.toMatchObject({ reason: 'invalidRequest' });
});

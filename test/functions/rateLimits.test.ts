import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { getClientAddress } from '../../functions/src/clientAddress';
import type { ShareError } from '../../src/lib/share/shareError';
import { buildCreateRequest, DEVICE_ID, startTestServer } from './support/testServer';

const UNKNOWN_CODE = '222222';

const getOutcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error: ShareError) => error.reason,
  );

async function startServerAtLookupLimit() {
  const server = await startTestServer();
  server.setLimits({ failedLookups: { perDevice: 1, perAddress: 2 } });
  const share = await server.createReadyShare();
  await getOutcome(server.resolveCode(UNKNOWN_CODE));
  return { server, share };
}

describe('failed lookups', () => {
  test('at the limit, the error says when to try again', async () => {
    const { server } = await startServerAtLookupLimit();
    server.advanceTime(20 * millisecondsInMinute);
    await expect(server.resolveCode(UNKNOWN_CODE)).rejects.toMatchObject({
      reason: 'rateLimited',
      retryAfterS: 40 * 60,
    });
  });

  test('at the limit, a correct code is refused too', async () => {
    const { server, share } = await startServerAtLookupLimit();
    expect(await getOutcome(server.resolveCode(share.code))).toBe('rateLimited');
  });

  test('at the limit, the owner can still revoke', async () => {
    const { server, share } = await startServerAtLookupLimit();
    expect(await getOutcome(server.call('revokeShare', share.ownerRequest))).toBe('ok');
  });

  test('the limit ends with its hour', async () => {
    const { server, share } = await startServerAtLookupLimit();
    server.advanceTime(millisecondsInHour);
    expect(await getOutcome(server.resolveCode(share.code))).toBe('ok');
  });

  test("one device's limit does not stop another device", async () => {
    const { server, share } = await startServerAtLookupLimit();
    expect(await getOutcome(server.resolveCode(share.code, randomUUID()))).toBe('ok');
  });

  test("new device ids reach their address's limit", async () => {
    const { server } = await startServerAtLookupLimit();
    await getOutcome(server.resolveCode(UNKNOWN_CODE, randomUUID()));
    expect(await getOutcome(server.resolveCode(UNKNOWN_CODE, randomUUID()))).toBe('rateLimited');
  });

  test('a device keeps its limit at a new address', async () => {
    const { server } = await startServerAtLookupLimit();
    server.context.clientAddress = '192.0.2.2';
    expect(await getOutcome(server.resolveCode(UNKNOWN_CODE))).toBe('rateLimited');
  });

  test('successful lookups do not count', async () => {
    const server = await startTestServer();
    server.setLimits({ failedLookups: { perDevice: 1, perAddress: 1 } });
    const { code } = await server.createReadyShare();
    await server.resolveCode(code);
    expect(await getOutcome(server.resolveCode(code))).toBe('ok');
  });

  test('concurrent lookups do not pass the limit', async () => {
    const server = await startTestServer();
    server.setLimits({ failedLookups: { perDevice: 2, perAddress: 100 } });
    const outcomes = await Promise.all(
      Array.from({ length: 5 }, () => getOutcome(server.resolveCode(UNKNOWN_CODE))),
    );
    expect(outcomes.sort()).toEqual(['notFound', 'notFound', 'rateLimited', 'rateLimited', 'rateLimited']);
  });
});

test('calls that fail count against the limit on calls', async () => {
  const server = await startTestServer();
  server.setLimits({ calls: { perDevice: 2, perAddress: 100 } });
  const { ownerRequest } = await server.createShare();
  await getOutcome(server.call('completeShare', ownerRequest));
  expect(await getOutcome(server.call('completeShare', ownerRequest))).toBe('rateLimited');
});

test('shares are limited per address', async () => {
  const server = await startTestServer();
  server.setLimits({ shares: { perDevice: 100, perAddress: 1 } });
  await server.createShare();
  const request = buildCreateRequest({ deviceId: randomUUID() });
  expect(await getOutcome(server.call('createShare', request))).toBe('rateLimited');
});

test('the counters hold no address and no device id', async () => {
  const server = await startTestServer();
  await server.createShare();
  const { docs } = await server.context.firestore.collection('rateLimits').get();
  const storedText = JSON.stringify(docs.map((counter) => [counter.id, counter.data()]));
  expect(docs).toHaveLength(5);
  expect(storedText).not.toMatch(new RegExp(`192\\.0\\.2\\.1|${DEVICE_ID}`));
});

describe('the daily quota', () => {
  const buildOtherRequest = (sizeBytes: number) => buildCreateRequest({ deviceId: randomUUID(), sizeBytes });

  test('is shared by all callers and ends at midnight UTC', async () => {
    const server = await startTestServer();
    server.setLimits({ dailyUploadBytes: 100 });
    await server.call('createShare', buildOtherRequest(60));
    await expect(
      server.call('createShare', buildOtherRequest(41), { clientAddress: '192.0.2.2' }),
    ).rejects.toMatchObject({ reason: 'quotaExceeded', retryAfterS: 10 * 3600 });
  });

  test('is not used up by a refused share', async () => {
    const server = await startTestServer();
    server.setLimits({ dailyUploadBytes: 100 });
    await getOutcome(server.call('createShare', buildOtherRequest(101)));
    expect(await getOutcome(server.call('createShare', buildOtherRequest(100)))).toBe('ok');
  });

  test('holds under concurrent calls', async () => {
    const server = await startTestServer();
    server.setLimits({ dailyUploadBytes: 100 });
    const outcomes = await Promise.all(
      Array.from({ length: 4 }, () => getOutcome(server.call('createShare', buildOtherRequest(50)))),
    );
    expect(outcomes.sort()).toEqual(['ok', 'ok', 'quotaExceeded', 'quotaExceeded']);
  });
});

test.each([
  ['the only entry', '192.0.2.1', 0, '192.0.2.1'],
  ['the last entry, not one that the client sent', '198.51.100.9, 192.0.2.1', 0, '192.0.2.1'],
  ["the entry before the operator's proxy", '198.51.100.9, 192.0.2.1, 203.0.113.5', 1, '192.0.2.1'],
  ['the /64 network of an IPv6 address', '2001:db8:0:7:a:b:c:d', 0, '2001:db8:0:7::/64'],
  ['the same network in any notation', '2001:0DB8::7:0:0:0:1', 0, '2001:db8:0:7::/64'],
  ['the IPv4 address in a mapped one', '::ffff:192.0.2.1', 0, '192.0.2.1'],
  ['unknown without a header', undefined, 0, 'unknown'],
  ['unknown for text that is no address', 'proxy', 0, 'unknown'],
])('the client address is %s', (_description, forwardedFor, trustedProxyCount, expectedAddress) => {
  expect(getClientAddress(forwardedFor, trustedProxyCount)).toBe(expectedAddress);
});

import { deleteApp, initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { createFirebaseShareApi } from '../../src/services/device/sharing/firebaseShareApi';

const fetchMock = jest.spyOn(globalThis, 'fetch');
const app = initializeApp({ projectId: 'demo-adapter' });
const api = createFirebaseShareApi(getFunctions(app, 'http://127.0.0.1'), getFirestore(app));
const resolveCode = () => api.call('resolveShare', { deviceId: randomUUID(), code: 'K7MW4R' });

afterEach(() => void jest.useRealTimers());
afterAll(() => deleteApp(app));

test('a failed connection is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  await expect(resolveCode()).rejects.toMatchObject({ reason: 'unreachable' });
});

test('a function that is not deployed is not taken for an unknown code', async () => {
  fetchMock.mockResolvedValue(new Response('Not Found', { status: 404 }));
  await expect(resolveCode()).rejects.toMatchObject({ reason: 'unreachable' });
});

test('an answer outside the contract is unreachable', async () => {
  fetchMock.mockResolvedValue(Response.json({ result: { preview: 'none' } }));
  await expect(resolveCode()).rejects.toMatchObject({ reason: 'unreachable' });
});

test('no answer in 20 s is a timeout', async () => {
  jest.useFakeTimers();
  fetchMock.mockReturnValue(new Promise(() => {}));
  const outcome = resolveCode().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toMatchObject({ reason: 'timeout' });
});

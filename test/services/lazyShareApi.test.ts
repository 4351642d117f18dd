import { createLazyShareApi } from '../../src/services/device/sharing/createLazyShareApi';

const REQUEST = { deviceId: '5a000000-0000-4000-8000-000000000001', code: 'K7MW4R' };

function createLoader() {
  const unsubscribe = jest.fn();
  const api = { call: jest.fn().mockResolvedValue('response'), watchShare: () => unsubscribe };
  return { unsubscribe, loadApi: jest.fn().mockResolvedValue(api) };
}

test('nothing loads before the first use', () => {
  const { loadApi } = createLoader();
  createLazyShareApi(loadApi);
  expect(loadApi).not.toHaveBeenCalled();
});

test('concurrent calls load once', async () => {
  const { loadApi } = createLoader();
  const api = createLazyShareApi(loadApi);
  await Promise.all([api.call('resolveShare', REQUEST), api.call('resolveShare', REQUEST)]);
  expect(loadApi).toHaveBeenCalledTimes(1);
});

test('a failed load is unreachable, and the next call loads again', async () => {
  const api = createLazyShareApi(createLoader().loadApi.mockRejectedValueOnce(new Error('no projectId')));
  await expect(api.call('resolveShare', REQUEST)).rejects.toMatchObject({ reason: 'unreachable' });
  expect(await api.call('resolveShare', REQUEST)).toBe('response');
});

test('a watch that is stopped during the load ends when the load does', async () => {
  const { loadApi, unsubscribe } = createLoader();
  createLazyShareApi(loadApi).watchShare(REQUEST.code, jest.fn())();
  await new Promise(setImmediate);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

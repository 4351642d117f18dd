import type { DownloadTaskOptions, UploadOptions } from 'expo-file-system';
import { Platform } from 'react-native';

import { CancellationError } from '../../src/lib/async/task';
import { devicePackageStore } from '../../src/services/device/sharing/devicePackageStore';

const mockUpload = jest.fn<Promise<{ status: number }>, [string, UploadOptions]>();
const mockDownload = jest.fn<Promise<void>, [DownloadTaskOptions]>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    parentDirectory = { create: () => {} };
    upload = mockUpload;
    static createDownloadTask = (_url: string, _destination: unknown, options: DownloadTaskOptions) => ({
      downloadAsync: () => mockDownload(options),
    });
  },
}));

const PATH = 'cache/package.zip';
const TARGET = { url: 'https://store.invalid/package.zip', headers: { 'If-None-Match': '*' } };

/** As FileSystemDownloadTask.swift and FileSystemDownloadTask.kt word it. */
const createStatusError = (status: number) =>
  new Error(`Unable to download a file: ${Platform.OS === 'ios' ? 'server returned ' : ''}HTTP ${status}`);

test("put sends a PUT with the target's headers, since the native default is POST", async () => {
  mockUpload.mockResolvedValue({ status: 200 });
  await devicePackageStore.put(TARGET, PATH, {});
  expect(mockUpload).toHaveBeenLastCalledWith(
    TARGET.url,
    expect.objectContaining({ httpMethod: 'PUT', headers: TARGET.headers }),
  );
});

test('put reports progress as a fraction', async () => {
  mockUpload.mockImplementation(async (_url, options) => {
    options.onProgress?.({ bytesSent: 25, totalBytes: 100 });
    return { status: 200 };
  });
  const onProgress = jest.fn();
  await devicePackageStore.put(TARGET, PATH, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

describe.each([
  [403, 'refused'],
  [503, 'unreachable'],
])('HTTP %i is %s', (status, reason) => {
  test('for an upload, which resolves', async () => {
    mockUpload.mockResolvedValue({ status });
    await expect(devicePackageStore.put(TARGET, PATH, {})).rejects.toMatchObject({ reason });
  });

  test('for a download, which rejects', async () => {
    mockDownload.mockRejectedValue(createStatusError(status));
    await expect(devicePackageStore.get(TARGET, PATH, {})).rejects.toMatchObject({ reason });
  });
});

test('a failed connection is unreachable', async () => {
  mockUpload.mockRejectedValue(new Error('Unable to upload a file: timeout'));
  await expect(devicePackageStore.put(TARGET, PATH, {})).rejects.toMatchObject({ reason: 'unreachable' });
});

test('an aborted transfer is a cancellation', async () => {
  const controller = new AbortController();
  controller.abort();
  mockUpload.mockRejectedValue(
    Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' }),
  );
  await expect(devicePackageStore.put(TARGET, PATH, { signal: controller.signal })).rejects.toThrow(
    CancellationError,
  );
});

test('a download of unknown length reports activity, and no negative fraction', async () => {
  mockDownload.mockImplementation(async (options) =>
    options.onProgress?.({ bytesWritten: 25, totalBytes: -1 }),
  );
  const onProgress = jest.fn();
  await devicePackageStore.get(TARGET, PATH, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0]]);
});

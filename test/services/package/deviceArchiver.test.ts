import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { CancellationError } from '../../../src/lib/async/task';
import { deviceFileStore as files } from '../../../src/services/device/deviceFileStore';
import { deviceArchiver as archiver } from '../../../src/services/device/package/deviceArchiver';

// The library's JavaScript runs as it is, on this native module and jest-expo's in-memory disk.
const nativeModule = {
  listContents: jest.fn(),
  unzip: jest.fn(),
  zipFiles: jest.fn(),
  cancel: jest.fn(async () => {}),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNZipArchive = nativeModule;

/** Android treats a backslash as a separator. iOS keeps it in the file name. */
async function writeEntries(_source: string, target: string, _charset: string, entryNames: string[]) {
  for (const name of entryNames) {
    const file = new File(`file://${target}`, ...name.split(Platform.OS === 'android' ? /[/\\]/ : '/'));
    file.create({ intermediates: true });
    file.write(name);
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  nativeModule.unzip.mockImplementation(writeEntries);
});

test('native code gets a decoded path without a scheme', async () => {
  nativeModule.listContents.mockResolvedValue([]);
  await archiver.listEntries('cache/50% Bay 🎣.zip');
  expect(nativeModule.listContents).toHaveBeenCalledWith('/mock/cache/50% Bay 🎣.zip', 'UTF-8');
});

test('an entry is listed with its uncompressed size', async () => {
  nativeModule.listContents.mockResolvedValue([
    { path: 'manifest.json', size: 900, compressedSize: 200, isDirectory: false, isEncrypted: false },
  ]);
  expect(await archiver.listEntries('cache/a.zip')).toEqual([
    { name: 'manifest.json', sizeBytes: 900, isDirectory: false },
  ]);
});

test.each(['media/a.jpg', 'Île 50%/media/a.jpg', 'Trip\\media\\a.jpg'])(
  '%s is extracted to its destination',
  async (entryName) => {
    await archiver.extractEntries('cache/a.zip', [{ entryName, destination: 'cache/staging/0' }], {});
    expect(await files.readText('cache/staging/0')).toBe(entryName);
  },
);

test('extracting no entries does not extract them all', async () => {
  await archiver.extractEntries('cache/a.zip', [], {});
  expect(nativeModule.unzip).not.toHaveBeenCalled();
});

test('an entry that native code skips, such as a symbolic link, rejects and leaves no file', async () => {
  nativeModule.unzip.mockImplementation((source, target, charset) =>
    writeEntries(source, target, charset, ['b']),
  );
  const extractions = ['a', 'b'].map((entryName) => ({
    entryName,
    destination: `cache/${entryName}` as const,
  }));
  await expect(archiver.extractEntries('cache/a.zip', extractions, {})).rejects.toThrow(
    'entry a was not extracted',
  );
  expect(await files.listFiles('cache/temporary')).toEqual([]);
});

test('a directory is zipped at the fastest level', async () => {
  await archiver.createArchive('cache/staging', 'cache/out/a.zip', {});
  expect(nativeModule.zipFiles).toHaveBeenCalledWith(['/mock/cache/staging'], '/mock/cache/out/a.zip', 1);
});

test('progress is reported only while the call runs', async () => {
  const emitProgress = (progress: number) =>
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
  const onProgress = jest.fn();
  nativeModule.zipFiles.mockImplementationOnce(async () => emitProgress(0.5));
  await archiver.createArchive('cache/staging', 'cache/a.zip', { onProgress });
  emitProgress(1);
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('a cancelled call rejects only after native code has stopped', async () => {
  const controller = new AbortController();
  const events: string[] = [];
  nativeModule.cancel.mockImplementationOnce(async () => void events.push('cancel requested'));
  nativeModule.zipFiles.mockImplementationOnce(async () => {
    controller.abort();
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.push('native code stopped');
    throw Object.assign(new Error('Operation cancelled'), { code: 'ERR_CANCELLED' });
  });
  await expect(
    archiver.createArchive('cache/staging', 'cache/a.zip', { signal: controller.signal }),
  ).rejects.toThrow(CancellationError);
  expect(events).toEqual(['cancel requested', 'native code stopped']);
});

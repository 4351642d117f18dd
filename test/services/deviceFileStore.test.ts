import { Paths } from 'expo-file-system';

import { deviceFileStore as files } from '../../src/services/device/deviceFileStore';

// jest-expo backs expo-file-system with an in-memory disk.
beforeEach(() => [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete()));

test('a path resolves below the current documents directory, percent-encoded', () => {
  expect(files.getUri('documents/50% Bay.zip')).toBe('file:///mock/document/50%25%20Bay.zip');
});

test('appendText creates the file and its directories, then appends', async () => {
  await files.appendText('cache/a/b/log.txt', 'one');
  await files.appendText('cache/a/b/log.txt', 'two');
  expect(await files.readText('cache/a/b/log.txt')).toBe('onetwo');
});

test('move takes a file from the cache into a new directory', async () => {
  await files.appendText('cache/photo.jpg', 'image');
  await files.move('cache/photo.jpg', 'documents/media/trip/photo.jpg');
  expect([
    await files.getSizeBytes('cache/photo.jpg'),
    await files.getSizeBytes('documents/media/trip/photo.jpg'),
  ]).toEqual([null, 5]);
});

test('copy rejects an existing destination', async () => {
  await files.appendText('cache/a.txt', 'a');
  await files.appendText('cache/b.txt', 'b');
  await expect(files.copy('cache/a.txt', 'cache/b.txt')).rejects.toThrow();
});

test('listFiles returns nested files with decoded names', async () => {
  await files.appendText('cache/root/a/Café 1.txt', 'a');
  expect(await files.listFiles('cache/root')).toEqual(['cache/root/a/Café 1.txt']);
});

test.each(['cache/root', 'cache/root/a.txt'] as const)('remove deletes %s', async (path) => {
  await files.appendText('cache/root/a.txt', 'a');
  await files.remove(path);
  expect(await files.listFiles('cache/root')).toEqual([]);
});

test('remove accepts a missing path', async () => {
  await expect(files.remove('cache/missing')).resolves.toBeUndefined();
});

import { range } from 'd3-array';

import { readArchiveLayout } from '../../../src/lib/package/archiveLayout';

const buildEntries = (names: string[], sizeBytes = 1) =>
  names.map((name) => ({ name, sizeBytes, isDirectory: name.endsWith('/') }));

const listPhotoNames = (count: number) => range(count).map((index) => `media/${index}.jpg`);

test('a media path is found beside the manifest only', () => {
  const { findEntry } = readArchiveLayout(
    buildEntries(['media/a.jpg', 'Trip/manifest.json', 'Trip/media/a.jpg']),
  );
  expect(findEntry('media/a.jpg')?.name).toBe('Trip/media/a.jpg');
});

test('a name that macOS decomposed is found', () => {
  const decomposedName = 'media/île.jpg'.normalize('NFD');
  const { findEntry } = readArchiveLayout(buildEntries(['manifest.json', decomposedName]));
  expect(findEntry('media/île.jpg')?.name).toBe(decomposedName);
});

test.each([
  ['two packages side by side', ['A/manifest.json', 'B/manifest.json']],
  ['a manifest outside the archive', ['../manifest.json']],
  ['a directory named like the manifest', ['manifest.json/']],
])('%s is not recognised', (_description, names) => {
  expect(() => readArchiveLayout(buildEntries(names))).toThrow(
    expect.objectContaining({ code: 'unrecognised' }),
  );
});

test('directories and macOS metadata do not count towards 5,000 entries', () => {
  const names = ['manifest.json', ...listPhotoNames(4999)];
  const entries = buildEntries([...names, 'media/', '.DS_Store', ...names.map((name) => `__MACOSX/${name}`)]);
  expect(readArchiveLayout(entries).manifestEntry.name).toBe('manifest.json');
});

test('entry 5,001 is refused', () => {
  expect(() => readArchiveLayout(buildEntries(['manifest.json', ...listPhotoNames(5000)]))).toThrow(
    expect.objectContaining({ code: 'tooManyEntries' }),
  );
});

test('a manifest over 100 MB is refused by its declared size', () => {
  expect(() => readArchiveLayout(buildEntries(['manifest.json'], 100e6 + 1))).toThrow(
    expect.objectContaining({ code: 'manifestTooLarge' }),
  );
});

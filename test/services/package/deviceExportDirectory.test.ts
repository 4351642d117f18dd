import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFileStore as files } from '../../../src/services/device/deviceFileStore';
import { createDeviceExportDirectory } from '../../../src/services/device/package/createDeviceExportDirectory';

const LOCAL_TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FBoat';
const DOWNLOADS_TREE_URI = 'content://com.android.providers.downloads.documents/tree/msd%3A41';
const DOCUMENTS_URI = Paths.document.uri;

const exportDirectory = createDeviceExportDirectory();

/** Makes every directory list these documents of Android's Storage Access Framework. */
function mockDocuments(treeUri: string, documentIds: string[]) {
  new Directory(treeUri).create({ intermediates: true, idempotent: true });
  const documents = documentIds.map((id) => new File(`${treeUri}/document/${encodeURIComponent(id)}`));
  jest.spyOn(Directory.prototype, 'list').mockReturnValue(documents);
}

const listNames = async (uri: string) =>
  (await exportDirectory.listDirectory(uri))?.files.map(({ name }) => name);

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

test('iOS exports to the root of Documents, and Android has no fixed directory', () => {
  expect(exportDirectory.fixedUri).toBe(Platform.OS === 'ios' ? 'file:///mock/document/' : null);
});

test('an added file is listed with its name and size', async () => {
  await files.appendText('cache/50% Bay 🎣.zip', 'abc');
  await exportDirectory.addFile(DOCUMENTS_URI, 'cache/50% Bay 🎣.zip');
  expect((await exportDirectory.listDirectory(DOCUMENTS_URI))?.files).toMatchObject([
    { name: '50% Bay 🎣.zip', sizeBytes: 3 },
  ]);
});

test('directories and other files are not listed', async () => {
  for (const name of ['A.ZIP', 'notes.txt', 'old.zip/b.zip'])
    await files.appendText(`documents/${name}`, 'x');
  expect(await listNames(DOCUMENTS_URI)).toEqual(['A.ZIP']);
});

test('a file of the same name is kept', async () => {
  await files.appendText('documents/a.zip', 'old');
  await files.appendText('cache/a.zip', 'new');
  await expect(exportDirectory.addFile(DOCUMENTS_URI, 'cache/a.zip')).rejects.toThrow('already holds a.zip');
  expect(await files.readText('documents/a.zip')).toBe('old');
});

test('a copy that stops halfway leaves no partial file', async () => {
  await files.appendText('cache/a.zip', 'whole');
  jest.spyOn(File.prototype, 'move').mockImplementation(async () => {
    await files.appendText('documents/a.zip', 'wh');
    throw new Error('ENOSPC');
  });
  await expect(exportDirectory.addFile(DOCUMENTS_URI, 'cache/a.zip')).rejects.toThrow('ENOSPC');
  expect(await listNames(DOCUMENTS_URI)).toEqual([]);
});

test('a listed file is copied into the container', async () => {
  await files.appendText('documents/a.zip', 'abc');
  await exportDirectory.copyFile(files.getUri('documents/a.zip'), 'cache/task/package.zip');
  expect(await files.readText('cache/task/package.zip')).toBe('abc');
});

test('a directory that is gone has no listing', async () => {
  expect(await exportDirectory.listDirectory(`${LOCAL_TREE_URI}%20old`)).toBeNull();
});

test('a directory in Android’s local storage has a display path and file names', async () => {
  mockDocuments(LOCAL_TREE_URI, ['primary:Documents/Boat/50% Bay.zip']);
  expect(await exportDirectory.listDirectory(LOCAL_TREE_URI)).toMatchObject({
    displayPath: 'Documents/Boat',
    files: [{ name: '50% Bay.zip' }],
  });
});

test('an Android provider with opaque ids is asked for the names', async () => {
  mockDocuments(DOWNLOADS_TREE_URI, ['msf:42', 'msf:43']);
  jest.spyOn(Directory.prototype, 'info').mockReturnValue({ exists: true, files: ['photo.jpg', 'Bay.zip'] });
  expect(await listNames(DOWNLOADS_TREE_URI)).toEqual(['Bay.zip']);
});

test('cancelling the directory picker is no error', async () => {
  const error = Object.assign(new Error('The file picker was cancelled by the user'), {
    code: 'ERR_PICKER_CANCELLED',
  });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
  expect(await exportDirectory.pickDirectory()).toBeNull();
});

test('another failure of the directory picker rejects', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('ActivityNotFoundException'));
  await expect(exportDirectory.pickDirectory()).rejects.toThrow('ActivityNotFoundException');
});

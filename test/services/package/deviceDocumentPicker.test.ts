import { getDocumentAsync } from 'expo-document-picker';

import { deviceFileStore as files } from '../../../src/services/device/deviceFileStore';
import { deviceDocumentPicker } from '../../../src/services/device/package/deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('the picker’s copy is moved to the destination', async () => {
  await files.appendText('cache/DocumentPicker/1.ZIP', 'abc');
  const asset = { uri: files.getUri('cache/DocumentPicker/1.ZIP'), name: 'Île.ZIP', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect([
    await deviceDocumentPicker.pickFile('cache/task/package.zip'),
    await files.readText('cache/task/package.zip'),
    await files.listFiles('cache/DocumentPicker'),
  ]).toEqual(['Île.ZIP', 'abc', []]);
});

test('cancelling gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceDocumentPicker.pickFile('cache/task/other.zip')).toBeNull();
});

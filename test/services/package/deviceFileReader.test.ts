import { File } from 'expo-file-system';

import { deviceFileStore as files } from '../../../src/services/device/deviceFileStore';
import { deviceFileReader } from '../../../src/services/device/package/deviceFileReader';
import { READ_CHUNK_BYTES } from '../../../src/services/packageServices';

beforeAll(() => files.appendText('cache/manifest.json', 'x'.repeat(2 * READ_CHUNK_BYTES + 5)));

test('a file is read in bounded chunks', async () => {
  const chunkLengths: number[] = [];
  for await (const bytes of deviceFileReader.readChunks('cache/manifest.json'))
    chunkLengths.push(bytes.length);
  expect(chunkLengths).toEqual([READ_CHUNK_BYTES, READ_CHUNK_BYTES, 5]);
});

test('the file is closed when its reader stops early', async () => {
  const openFile = jest.spyOn(File.prototype, 'open');
  const iterator = deviceFileReader.readChunks('cache/manifest.json')[Symbol.asyncIterator]();
  await iterator.next();
  await iterator.return?.();
  expect(() => openFile.mock.results[0]!.value.readBytes(1)).toThrow('closed');
});

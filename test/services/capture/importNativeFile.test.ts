import { File, Paths } from 'expo-file-system';

import { importNativeFile } from '../../../src/services/device/capture/importNativeFile';
import { deviceFileStore } from '../../../src/services/device/deviceFileStore';

test('the file moves into the directory and gets a relative path', async () => {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('picture');
  const path = await importNativeFile(file.uri, 'cache/captured');
  expect([path, await deviceFileStore.readText(path), file.exists]).toEqual([
    'cache/captured/picked.jpg',
    'picture',
    false,
  ]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceKeyValueStore } from '../../src/services/device/deviceKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  multiGet: jest.fn(),
  multiSet: jest.fn(),
  multiRemove: jest.fn(),
}));

test('values come back in the order of the keys, whatever order the native module uses', async () => {
  jest.mocked(AsyncStorage.multiGet).mockResolvedValue([
    ['c', '3'],
    ['a', '1'],
    ['b', null],
  ]);
  expect(await deviceKeyValueStore.getValues(['a', 'b', 'c'])).toEqual(['1', null, '3']);
});

test('an empty batch never reaches the native module, which rejects one', async () => {
  jest.clearAllMocks();
  await deviceKeyValueStore.getValues([]);
  await deviceKeyValueStore.setValues([]);
  await deviceKeyValueStore.removeKeys([]);
  const { multiGet, multiSet, multiRemove } = jest.mocked(AsyncStorage);
  expect([multiGet, multiSet, multiRemove].flatMap(({ mock }) => mock.calls)).toEqual([]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../keyValueStore';

export const deviceKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getValues(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  // AsyncStorage rejects an empty batch.
  async setValues(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeKeys(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

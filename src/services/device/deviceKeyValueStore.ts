import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../keyValueStore';

export const deviceKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  // The native module rejects an empty batch.
  async getValues(keys) {
    if (keys.length === 0) return [];
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  async setValues(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeKeys(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

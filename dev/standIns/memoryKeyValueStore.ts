import type { KeyValueStore } from '../../src/services/keyValueStore';

/** Android cannot read a row above about 2 MB. */
const MAX_VALUE_LENGTH = 2_000_000;

export function createMemoryKeyValueStore(valuesByKey: Map<string, string>): KeyValueStore {
  function readValue(key: string): string | null {
    const value = valuesByKey.get(key) ?? null;
    if (value !== null && value.length > MAX_VALUE_LENGTH) {
      throw new Error(`value of ${key} has length ${value.length}, above ${MAX_VALUE_LENGTH}`);
    }
    return value;
  }

  return {
    getAllKeys: async () => [...valuesByKey.keys()],
    getValues: async (keys) => keys.map(readValue),
    setValues: async (entries) => entries.forEach(([key, value]) => valuesByKey.set(key, value)),
    removeKeys: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
  };
}

import type { KeyValueStore } from '../services/keyValueStore';

/** The key-value store with an in-memory index of its keys. A key is `<collection name>/<id>`. */
export interface Database {
  /** Reads the key index. Must resolve before any other call. */
  open(): Promise<void>;
  /** May include the id of a record whose write was rejected. */
  listIds(collectionName: string): string[];
  /** May be true for a record whose write was rejected. */
  hasKey(key: string): boolean;
  listKeys(prefix: string): string[];
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(entries: readonly [key: string, value: string][]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

function splitKey(key: string): [collectionName: string, id: string] {
  const separatorIndex = key.lastIndexOf('/');
  return [key.slice(0, Math.max(separatorIndex, 0)), key.slice(separatorIndex + 1)];
}

export function createDatabase(keyValueStore: KeyValueStore): Database {
  const keysByCollection = new Map<string, Set<string>>();

  function indexKey(key: string): void {
    const [collectionName] = splitKey(key);
    const keys = keysByCollection.get(collectionName);
    if (keys) keys.add(key);
    else keysByCollection.set(collectionName, new Set([key]));
  }

  return {
    async open() {
      const keys = await keyValueStore.getAllKeys();
      keysByCollection.clear();
      keys.forEach(indexKey);
    },
    listIds: (collectionName) =>
      Array.from(keysByCollection.get(collectionName) ?? [], (key) => key.slice(collectionName.length + 1)),
    hasKey: (key) => keysByCollection.get(splitKey(key)[0])?.has(key) ?? false,
    listKeys(prefix) {
      const [parentName] = splitKey(prefix);
      return [...keysByCollection]
        .filter(([collectionName]) => collectionName === parentName || collectionName.startsWith(prefix))
        .flatMap(([, keys]) => [...keys].filter((key) => key.startsWith(prefix)));
    },
    read: (keys) => keyValueStore.getValues(keys),
    write(entries) {
      // Indexed first, because a rejected write can still take effect.
      entries.forEach(([key]) => indexKey(key));
      return keyValueStore.setValues(entries);
    },
    async remove(keys) {
      await keyValueStore.removeKeys(keys);
      keys.forEach((key) => keysByCollection.get(splitKey(key)[0])?.delete(key));
    },
  };
}

/** A rejected write may still take effect later, and a write of several keys is not atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in order, and null for a missing key. */
  getValues(keys: readonly string[]): Promise<(string | null)[]>;
  setValues(entries: readonly [key: string, value: string][]): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
}

import type { KeyValueStore } from '../../src/services/keyValueStore';

/**
 * `rejectAfterEffect` models iOS, where a rejected write can still take effect.
 * `kill` rejects this write and every later one, as if the process had ended.
 */
export type Fault = 'reject' | 'rejectAfterEffect' | 'kill';

/** `writeIndex` counts from the call of `setPlan`. `target` is the key or the path. */
type FaultPlan = (writeIndex: number, target: string) => Fault | null;

export interface FaultInjector {
  /** Null ends the faults. */
  setPlan(plan: FaultPlan | null): void;
  /** Writes attempted since the last `setPlan`. */
  getWriteCount(): number;
  runWrite(target: string, applyWrite: () => void | Promise<void>): Promise<void>;
}

export function createFaultInjector(): FaultInjector {
  let plan: FaultPlan | null = null;
  let writeCount = 0;
  let isKilled = false;

  return {
    setPlan(nextPlan) {
      plan = nextPlan;
      writeCount = 0;
    },
    getWriteCount: () => writeCount,
    async runWrite(target, applyWrite) {
      const fault = isKilled ? 'kill' : (plan?.(writeCount, target) ?? null);
      writeCount++;
      isKilled = fault === 'kill';
      if (fault === null || fault === 'rejectAfterEffect') await applyWrite();
      if (fault !== null) throw new Error(`injected fault ${fault} at ${target}`);
    },
  };
}

/** Writes one key at a time, because a batch is not atomic on iOS. */
export function addKeyValueFaults(store: KeyValueStore, faults: FaultInjector): KeyValueStore {
  return {
    ...store,
    async setValues(entries) {
      for (const entry of entries) await faults.runWrite(entry[0], () => store.setValues([entry]));
    },
    async removeKeys(keys) {
      for (const key of keys) await faults.runWrite(key, () => store.removeKeys([key]));
    },
  };
}

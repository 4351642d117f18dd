import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../lib/async/logError';
import { createDefaultSettings, settingsSchema, type Settings } from '../lib/model/settings';
import { createCollection } from '../storage/collection';
import type { StoreContext } from './storeContext';

const SETTINGS_ID = 'current';

export interface SettingsStore {
  state: StoreApi<Settings>;
  hydrate(): Promise<void>;
  /** Applies `changes` at once. If the write rejects, they hold for this launch only. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({ services, database }: StoreContext): SettingsStore {
  const collection = createCollection(database, 'settings', settingsSchema);
  const state = createStore<Settings>(() => createDefaultSettings(services.system.createId()));
  const enqueue = pLimit(1);
  /** An unreadable record is never overwritten; the settings then move to the next free id. */
  let recordId = SETTINGS_ID;

  const persistSettings = (): Promise<void> => enqueue(() => collection.write(recordId, state.getState()));

  return {
    state,
    async hydrate() {
      recordId = SETTINGS_ID;
      let result = await collection.read(recordId);
      for (let suffix = 1; result.status === 'unreadable'; suffix++) {
        recordId = `${SETTINGS_ID}-${suffix}`;
        result = await collection.read(recordId);
      }
      state.setState(
        result.status === 'found' ? result.value : createDefaultSettings(services.system.createId()),
      );
      if (result.status === 'missing') await persistSettings().catch(logError);
    },
    async updateSettings(changes) {
      state.setState(settingsSchema.parse({ ...state.getState(), ...changes }));
      await persistSettings();
    },
  };
}

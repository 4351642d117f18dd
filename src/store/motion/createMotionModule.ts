import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';

interface MotionDependencies extends StoreContext {
  settings: SettingsStore;
}

export interface MotionModule {
  hydrate(): Promise<void>;
}

export function createMotionModule(_dependencies: MotionDependencies): MotionModule {
  return { hydrate: async () => {} };
}

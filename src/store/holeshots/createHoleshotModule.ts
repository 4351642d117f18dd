import type { SettingsStore } from '../settingsStore';
import type { MotionModule } from '../motion/createMotionModule';
import type { GpsModule } from '../gps/createGpsModule';
import type { RecordingModule } from '../recording/createRecordingModule';
import type { StoreContext } from '../storeContext';

interface HoleshotDependencies extends StoreContext {
  settings: SettingsStore;
  motion: MotionModule;
  gps: GpsModule;
  recording: RecordingModule;
}

export interface HoleshotModule {
  hydrate(): Promise<void>;
}

export function createHoleshotModule(_dependencies: HoleshotDependencies): HoleshotModule {
  return { hydrate: async () => {} };
}

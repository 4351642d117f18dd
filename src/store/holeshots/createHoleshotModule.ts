import type { SettingsStore } from '../settingsStore';
import type { MotionModule } from '../motion/createMotionModule';
import type { GpsModule } from '../gps/createGpsModule';
import type { RecordingModule } from '../recording/createRecordingModule';
import type { StoreContext } from '../storeContext';
import { createHoleshotLibrary, type HoleshotLibrary } from './holeshotLibrary';

interface HoleshotDependencies extends StoreContext {
  settings: SettingsStore;
  motion: MotionModule;
  gps: GpsModule;
  recording: RecordingModule;
}

export type HoleshotModule = HoleshotLibrary;

export function createHoleshotModule(dependencies: HoleshotDependencies): HoleshotModule {
  return createHoleshotLibrary(dependencies);
}

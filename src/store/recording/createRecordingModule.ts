import type { RawFix } from '../../lib/model/sensorReadings';
import type { TripStore } from '../tripStore';
import type { MotionModule } from '../motion/createMotionModule';
import type { GpsModule } from '../gps/createGpsModule';
import type { OverviewModule } from '../overviews/createOverviewModule';
import type { StoreContext } from '../storeContext';

interface RecordingDependencies extends StoreContext {
  trips: TripStore;
  motion: MotionModule;
  gps: GpsModule;
  overviews: OverviewModule;
}

export interface RecordingModule {
  hydrate(): Promise<void>;
  receiveTaskFixes(fixes: RawFix[]): Promise<void>;
}

export function createRecordingModule(_dependencies: RecordingDependencies): RecordingModule {
  return { hydrate: async () => {}, receiveTaskFixes: async () => {} };
}

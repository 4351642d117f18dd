import type { TripStore } from '../tripStore';
import type { RecordingModule } from '../recording/createRecordingModule';
import type { PlaybackModule } from '../playback/createPlaybackModule';
import type { StoreContext } from '../storeContext';

interface WaypointDependencies extends StoreContext {
  trips: TripStore;
  recording: RecordingModule;
  playback: PlaybackModule;
}

export interface WaypointModule {
  hydrate(): Promise<void>;
}

export function createWaypointModule(_dependencies: WaypointDependencies): WaypointModule {
  return { hydrate: async () => {} };
}

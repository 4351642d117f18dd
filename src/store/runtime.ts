import type { GpsModule } from './gps/createGpsModule';
import type { HoleshotModule } from './holeshots/createHoleshotModule';
import type { MotionModule } from './motion/createMotionModule';
import type { OverviewModule } from './overviews/createOverviewModule';
import type { PackageModule } from './packages/createPackageModule';
import type { PlaybackModule } from './playback/createPlaybackModule';
import type { RecordingModule } from './recording/createRecordingModule';
import type { SettingsStore } from './settingsStore';
import type { SharingModule } from './sharing/createSharingModule';
import type { StoreContext } from './storeContext';
import type { TripStore } from './tripStore';
import type { WaypointModule } from './waypoints/createWaypointModule';

export interface Runtime extends StoreContext {
  settings: SettingsStore;
  trips: TripStore;
  motion: MotionModule;
  gps: GpsModule;
  overviews: OverviewModule;
  recording: RecordingModule;
  playback: PlaybackModule;
  waypoints: WaypointModule;
  holeshots: HoleshotModule;
  packages: PackageModule;
  sharing: SharingModule;
  /** Hydrates the stores once. After a rejection, the next call tries again. */
  start(): Promise<void>;
  /** Replaces the state of every store with what storage holds. */
  hydrateStores(): Promise<void>;
}

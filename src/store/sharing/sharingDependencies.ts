import type { PackageModule } from '../packages/createPackageModule';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';
import type { TripStore } from '../tripStore';
import type { WaypointModule } from '../waypoints/createWaypointModule';

export interface SharingDependencies extends StoreContext {
  settings: SettingsStore;
  trips: TripStore;
  waypoints: WaypointModule;
  packages: PackageModule;
}

import type { SettingsStore } from '../settingsStore';
import type { TripStore } from '../tripStore';
import type { WaypointModule } from '../waypoints/createWaypointModule';
import type { PackageModule } from '../packages/createPackageModule';
import type { StoreContext } from '../storeContext';

interface SharingDependencies extends StoreContext {
  settings: SettingsStore;
  trips: TripStore;
  waypoints: WaypointModule;
  packages: PackageModule;
}

export interface SharingModule {
  hydrate(): Promise<void>;
  revokeTripShare(tripId: string): Promise<boolean>;
}

export function createSharingModule(_dependencies: SharingDependencies): SharingModule {
  return { hydrate: async () => {}, revokeTripShare: async () => true };
}

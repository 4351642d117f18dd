import type { TripStore } from '../tripStore';
import type { OverviewModule } from '../overviews/createOverviewModule';
import type { WaypointModule } from '../waypoints/createWaypointModule';
import type { HoleshotModule } from '../holeshots/createHoleshotModule';
import type { StoreContext } from '../storeContext';

interface PackageDependencies extends StoreContext {
  trips: TripStore;
  overviews: OverviewModule;
  waypoints: WaypointModule;
  holeshots: HoleshotModule;
}

export interface PackageModule {
  hydrate(): Promise<void>;
}

export function createPackageModule(_dependencies: PackageDependencies): PackageModule {
  return { hydrate: async () => {} };
}

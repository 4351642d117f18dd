import type { TripStore } from '../tripStore';
import type { StoreContext } from '../storeContext';

interface OverviewDependencies extends StoreContext {
  trips: TripStore;
}

export interface OverviewModule {
  hydrate(): Promise<void>;
}

export function createOverviewModule(_dependencies: OverviewDependencies): OverviewModule {
  return { hydrate: async () => {} };
}

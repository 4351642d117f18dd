import type { MotionModule } from '../motion/createMotionModule';
import type { StoreContext } from '../storeContext';

interface GpsDependencies extends StoreContext {
  motion: MotionModule;
}

export interface GpsModule {
  hydrate(): Promise<void>;
}

export function createGpsModule(_dependencies: GpsDependencies): GpsModule {
  return { hydrate: async () => {} };
}

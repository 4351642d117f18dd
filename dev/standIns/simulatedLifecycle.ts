import { createEmitter } from '../../src/lib/async/emitter';
import type { AppLifecycle, AppVisibility } from '../../src/services/system';

export interface SimulatedLifecycle extends AppLifecycle {
  setVisibility(visibility: AppVisibility): void;
}

export function createSimulatedLifecycle(): SimulatedLifecycle {
  const changes = createEmitter<AppVisibility>();
  let visibility: AppVisibility = 'active';
  return {
    getVisibility: () => visibility,
    subscribe: changes.subscribe,
    setVisibility(nextVisibility) {
      if (nextVisibility === visibility) return;
      visibility = nextVisibility;
      changes.emit(visibility);
    },
  };
}

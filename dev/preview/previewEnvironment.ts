import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../src/services/clock';
import type { SystemService } from '../../src/services/system';
import type { Scenario } from '../simulator/scenario';
import type { MemoryFileStore } from '../standIns/memoryFileStore';
import type { SimulatedLifecycle } from '../standIns/simulatedLifecycle';

/** What the browser stand-ins are built on. */
export interface PreviewEnvironment {
  scenario: StoreApi<Scenario>;
  clock: Clock;
  files: MemoryFileStore;
  lifecycle: SimulatedLifecycle;
  system: SystemService;
}

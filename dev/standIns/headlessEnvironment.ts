import type { FilePath } from '../../src/lib/model/filePath';
import type { SystemService } from '../../src/services/system';
import type { FaultInjector } from './faultInjector';
import type { ManualClock } from './manualClock';
import type { MemoryFileStore } from './memoryFileStore';
import type { SimulatedLifecycle } from './simulatedLifecycle';

/** What survives a kill. */
export interface Disk {
  valuesByKey: Map<string, string>;
  partsByPath: Map<FilePath, Blob[]>;
}

/** What the headless stand-ins are built on. */
export interface HeadlessEnvironment {
  disk: Disk;
  clock: ManualClock;
  faults: FaultInjector;
  files: MemoryFileStore;
  lifecycle: SimulatedLifecycle;
  system: SystemService;
}

import type { Runtime } from '../../src/store/runtime';
import type { MemoryFileStore } from '../standIns/memoryFileStore';
import { installSampleHoleshots } from './installSampleHoleshots';
import { installSampleNotes } from './installSampleNotes';
import { installSampleTrips } from './installSampleTrips';

export async function installSamples(runtime: Runtime, files: MemoryFileStore): Promise<void> {
  await installSampleTrips(runtime);
  await installSampleNotes(runtime, files);
  await installSampleHoleshots(runtime);
  await runtime.hydrateStores();
}

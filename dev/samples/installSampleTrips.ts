import type { Runtime } from '../../src/store/runtime';

export async function installSampleTrips(_runtime: Runtime): Promise<void> {}

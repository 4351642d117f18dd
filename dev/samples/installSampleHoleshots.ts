import type { Runtime } from '../../src/store/runtime';

export async function installSampleHoleshots(_runtime: Runtime): Promise<void> {}

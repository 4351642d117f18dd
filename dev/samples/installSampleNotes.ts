import type { Runtime } from '../../src/store/runtime';
import type { MemoryFileStore } from '../standIns/memoryFileStore';

export async function installSampleNotes(_runtime: Runtime, _files: MemoryFileStore): Promise<void> {}

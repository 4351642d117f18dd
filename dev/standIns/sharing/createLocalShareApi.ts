import { createLazyShareApi } from '../../../src/services/device/sharing/createLazyShareApi';
import type { ShareApi } from '../../../src/services/shareApi';

/** Connects to the emulators on first use, as the phone connects to Firebase. */
export function createLocalShareApi(): ShareApi {
  return createLazyShareApi(async () => (await import('./emulatorShareApi')).connectToEmulators());
}

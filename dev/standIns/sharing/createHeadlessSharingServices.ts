import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SharingServices } from '../../../src/services/sharingServices';
import type { HeadlessEnvironment } from '../headlessEnvironment';
import { createMemoryPackageStore, createMemoryShareApi } from './memoryShareServer';
import { simulateNetwork, type NetworkConditions } from './simulatedNetwork';

export interface HeadlessSharingServices extends SharingServices {
  networkConditions: StoreApi<NetworkConditions>;
}

export function createHeadlessSharingServices({
  clock,
  files,
}: HeadlessEnvironment): HeadlessSharingServices {
  const networkConditions = createStore<NetworkConditions>(() => ({
    network: 'online',
    packageStore: 'normal',
  }));
  const remote = { shareApi: createMemoryShareApi(clock), packageStore: createMemoryPackageStore(files) };
  return {
    ...simulateNetwork(remote, networkConditions, clock),
    networkConditions,
    readClipboardText: async () => '',
  };
}

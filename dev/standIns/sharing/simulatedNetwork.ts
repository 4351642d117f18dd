import type { StoreApi } from 'zustand/vanilla';

import { throwIfCancelled, type TaskOptions } from '../../../src/lib/async/task';
import { createStoreStatusError, ShareError } from '../../../src/lib/share/shareError';
import type { Clock } from '../../../src/services/clock';
import type { SharingServices } from '../../../src/services/sharingServices';
import type { Scenario } from '../../simulator/scenario';

const SLOW_STEP_COUNT = 100;
const SLOW_STEP_MS = 300;

export type NetworkConditions = Pick<Scenario, 'network' | 'packageStore'>;

type RemoteServices = Pick<SharingServices, 'shareApi' | 'packageStore'>;

/** Puts one phone's network between the app and `remote`, so that `conditions` affect no other phone. */
export function simulateNetwork(
  remote: RemoteServices,
  conditions: Pick<StoreApi<NetworkConditions>, 'getState' | 'subscribe'>,
  clock: Clock,
): RemoteServices & Pick<SharingServices, 'connectivity'> {
  const isOnline = (): boolean => conditions.getState().network === 'online';

  function checkNetwork(): void {
    if (!isOnline()) throw new ShareError('unreachable', 'the simulated network is offline');
  }

  function checkPackageStore(): void {
    checkNetwork();
    const mode = conditions.getState().packageStore;
    if (mode === 'unreachable') throw new ShareError('unreachable', 'the package store is unreachable');
    if (mode === 'refusing') throw createStoreStatusError(403);
  }

  /** Loopback buffers take a whole package at once, so a slow store's progress is paced here. */
  async function waitForPackageStore({ onProgress, signal }: TaskOptions): Promise<void> {
    checkPackageStore();
    for (let step = 1; step < SLOW_STEP_COUNT && conditions.getState().packageStore === 'slow'; step++) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, SLOW_STEP_MS));
      throwIfCancelled(signal);
      checkPackageStore();
      onProgress?.(step / SLOW_STEP_COUNT);
    }
  }

  return {
    connectivity: {
      isOnline: async () => isOnline(),
      subscribe(listener) {
        listener(isOnline());
        return conditions.subscribe(() => listener(isOnline()));
      },
    },
    shareApi: {
      async call(name, request) {
        checkNetwork();
        return remote.shareApi.call(name, request);
      },
      watchShare: (code, listener) =>
        remote.shareApi.watchShare(code, (snapshot) => {
          if (isOnline()) listener(snapshot);
        }),
    },
    packageStore: {
      async put(target, source, options) {
        await waitForPackageStore(options);
        await remote.packageStore.put(target, source, options);
      },
      async get(target, destination, options) {
        await waitForPackageStore(options);
        await remote.packageStore.get(target, destination, options);
      },
      async delete(target) {
        checkPackageStore();
        await remote.packageStore.delete(target);
      },
    },
  };
}

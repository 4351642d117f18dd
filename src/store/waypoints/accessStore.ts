import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CaptureAccess, CaptureAccessService, CaptureDevice } from '../../services/captureAccess';
import { WaypointError } from './waypointError';

export type AccessState = Record<CaptureDevice, CaptureAccess>;

export interface AccessStore {
  accessState: StoreApi<AccessState>;
  refreshAccess(): Promise<void>;
  /** Prompts if necessary, and rejects unless access is then granted. */
  requireAccess(device: CaptureDevice): Promise<void>;
}

export function createAccessStore(service: CaptureAccessService): AccessStore {
  const accessState = createStore<AccessState>(() => ({
    camera: 'undetermined',
    microphone: 'undetermined',
  }));

  return {
    accessState,
    async refreshAccess() {
      const [camera, microphone] = await Promise.all([
        service.getAccess('camera'),
        service.getAccess('microphone'),
      ]);
      accessState.setState({ camera, microphone });
    },
    async requireAccess(device) {
      let access = await service.getAccess(device);
      if (access === 'undetermined') access = await service.requestAccess(device);
      accessState.setState({ [device]: access });
      if (access !== 'granted') throw new WaypointError(`${device}Denied`, `${device} access is ${access}`);
    },
  };
}

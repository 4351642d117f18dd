import type { CaptureAccess, CaptureAccessService, CaptureDevice } from '../../../src/services/captureAccess';

export interface SimulatedCaptureAccess extends CaptureAccessService {
  setAccess(device: CaptureDevice, access: CaptureAccess): void;
  /** Throws as the native modules do when they are used without permission. */
  checkAccess(device: CaptureDevice): void;
}

/** `showPrompt` resolves to the user's answer. */
export function createSimulatedCaptureAccess(
  showPrompt: (device: CaptureDevice) => Promise<boolean>,
): SimulatedCaptureAccess {
  const accessByDevice: Record<CaptureDevice, CaptureAccess> = { camera: 'granted', microphone: 'granted' };

  return {
    getAccess: async (device) => accessByDevice[device],
    async requestAccess(device) {
      if (accessByDevice[device] === 'undetermined') {
        accessByDevice[device] = (await showPrompt(device)) ? 'granted' : 'denied';
      }
      return accessByDevice[device];
    },
    setAccess(device, access) {
      accessByDevice[device] = access;
    },
    checkAccess(device) {
      if (accessByDevice[device] !== 'granted')
        throw new Error(`${device} access is ${accessByDevice[device]}`);
    },
  };
}

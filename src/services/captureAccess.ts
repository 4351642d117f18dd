export type CaptureDevice = 'camera' | 'microphone';

/** `undetermined` means that the system prompt can be shown. Only Settings changes `denied`. */
export type CaptureAccess = 'granted' | 'undetermined' | 'denied';

export interface CaptureAccessService {
  getAccess(device: CaptureDevice): Promise<CaptureAccess>;
  /** Shows the system prompt. Android stays `undetermined` after a first refusal. */
  requestAccess(device: CaptureDevice): Promise<CaptureAccess>;
}

import type { CaptureServices } from '../../captureServices';

export function createDeviceCaptureServices(): CaptureServices {
  return {};
}

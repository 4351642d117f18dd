import type { CaptureServices } from '../../../src/services/captureServices';
import type { HeadlessEnvironment } from '../headlessEnvironment';

export type HeadlessCaptureServices = CaptureServices;

export function createHeadlessCaptureServices(_environment: HeadlessEnvironment): HeadlessCaptureServices {
  return {};
}

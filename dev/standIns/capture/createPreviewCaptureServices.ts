import type { CaptureServices } from '../../../src/services/captureServices';
import type { PreviewEnvironment } from '../../preview/previewEnvironment';

export function createPreviewCaptureServices(_environment: PreviewEnvironment): CaptureServices {
  return {};
}

import type { SharingServices } from '../../../src/services/sharingServices';
import type { PreviewEnvironment } from '../../preview/previewEnvironment';

export function createPreviewSharingServices(_environment: PreviewEnvironment): SharingServices {
  return {};
}

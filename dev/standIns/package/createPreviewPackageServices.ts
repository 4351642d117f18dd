import type { PackageServices } from '../../../src/services/packageServices';
import type { PreviewEnvironment } from '../../preview/previewEnvironment';

export function createPreviewPackageServices(_environment: PreviewEnvironment): PackageServices {
  return {};
}

import type { PackageServices } from '../../packageServices';

export function createDevicePackageServices(): PackageServices {
  return {};
}

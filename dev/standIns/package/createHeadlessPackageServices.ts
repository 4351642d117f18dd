import type { PackageServices } from '../../../src/services/packageServices';
import type { HeadlessEnvironment } from '../headlessEnvironment';

export type HeadlessPackageServices = PackageServices;

export function createHeadlessPackageServices(_environment: HeadlessEnvironment): HeadlessPackageServices {
  return {};
}

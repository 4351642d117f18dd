import type { SharingServices } from '../../../src/services/sharingServices';
import type { HeadlessEnvironment } from '../headlessEnvironment';

export type HeadlessSharingServices = SharingServices;

export function createHeadlessSharingServices(_environment: HeadlessEnvironment): HeadlessSharingServices {
  return {};
}

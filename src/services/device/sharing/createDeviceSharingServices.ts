import type { SharingServices } from '../../sharingServices';

export function createDeviceSharingServices(): SharingServices {
  return {};
}

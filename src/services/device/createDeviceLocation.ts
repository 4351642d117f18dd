import type { LocationService } from '../location';

export function createDeviceLocation(): LocationService {
  throw new Error('createDeviceLocation is not implemented');
}

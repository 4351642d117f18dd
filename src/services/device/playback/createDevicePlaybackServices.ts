import type { PlaybackServices } from '../../playbackServices';

export function createDevicePlaybackServices(): PlaybackServices {
  return {};
}

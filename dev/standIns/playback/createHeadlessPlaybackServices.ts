import type { PlaybackServices } from '../../../src/services/playbackServices';
import type { HeadlessEnvironment } from '../headlessEnvironment';

export type HeadlessPlaybackServices = PlaybackServices;

export function createHeadlessPlaybackServices(_environment: HeadlessEnvironment): HeadlessPlaybackServices {
  return {};
}

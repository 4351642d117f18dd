import type { PlaybackServices } from '../../../src/services/playbackServices';
import type { PreviewEnvironment } from '../../preview/previewEnvironment';

export function createPreviewPlaybackServices(_environment: PreviewEnvironment): PlaybackServices {
  return {};
}

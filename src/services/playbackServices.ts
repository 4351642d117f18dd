import type { CastingService } from './casting';
import type { MediaPlayerFactory } from './mediaPlayer';

export interface PlaybackServices {
  mediaPlayers: MediaPlayerFactory;
  casting: CastingService;
}

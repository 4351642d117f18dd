import { Linking } from 'react-native';

import type { PlaybackServices } from '../../playbackServices';
import { createDeviceAudioPlayer } from './createDeviceAudioPlayer';
import { createDeviceVideoPlayer } from './createDeviceVideoPlayer';

export function createDevicePlaybackServices(): PlaybackServices {
  return {
    mediaPlayers: { createAudioPlayer: createDeviceAudioPlayer, createVideoPlayer: createDeviceVideoPlayer },
    casting: { openCastSettings: () => Linking.sendIntent('android.settings.CAST_SETTINGS') },
  };
}

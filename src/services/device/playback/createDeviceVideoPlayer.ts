import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { createEmitter } from '../../../lib/async/emitter';
import { PROGRESS_INTERVAL_MS, type MediaPlayer, type PlayerEvent } from '../../mediaPlayer';

const nativePlayers = new WeakMap<MediaPlayer, VideoPlayer>();

/** Returns null once `player` is released. */
export function findNativeVideoPlayer(player: MediaPlayer): VideoPlayer | null {
  return nativePlayers.get(player) ?? null;
}

export function createDeviceVideoPlayer(uri: string): MediaPlayer {
  const events = createEmitter<PlayerEvent>();
  const nativePlayer = createVideoPlayer({ uri });
  // A preloading player must not take the AirPlay route from the one that plays.
  nativePlayer.allowsExternalPlayback = false;

  const subscriptions = [
    nativePlayer.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') events.emit({ type: 'loaded' });
      if (status === 'error') events.emit({ type: 'failed' });
    }),
    nativePlayer.addListener('playingChange', ({ isPlaying }) => {
      if (isPlaying || nativePlayer.status !== 'loading') events.emit({ type: 'playingChanged', isPlaying });
    }),
    nativePlayer.addListener('timeUpdate', ({ currentTime }) =>
      events.emit({ type: 'progressed', positionS: currentTime }),
    ),
    nativePlayer.addListener('playToEnd', () => events.emit({ type: 'ended' })),
  ];

  const player: MediaPlayer = {
    play() {
      nativePlayer.allowsExternalPlayback = true;
      nativePlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_MS / 1000;
      nativePlayer.play();
    },
    pause() {
      // Android sends time updates while paused too.
      nativePlayer.timeUpdateEventInterval = 0;
      nativePlayer.pause();
    },
    seekTo(positionS) {
      nativePlayer.currentTime = positionS;
    },
    subscribe: events.subscribe,
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      nativePlayers.delete(player);
      nativePlayer.release();
    },
  };
  nativePlayers.set(player, nativePlayer);
  return player;
}

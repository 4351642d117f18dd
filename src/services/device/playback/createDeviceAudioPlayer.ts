import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { createEmitter } from '../../../lib/async/emitter';
import { logError } from '../../../lib/async/logError';
import { PROGRESS_INTERVAL_MS, type MediaPlayer, type PlayerEvent } from '../../mediaPlayer';

export function createDeviceAudioPlayer(uri: string): MediaPlayer {
  const events = createEmitter<PlayerEvent>();
  // Without this mode, iOS mutes the memo in silent mode and may route it to the earpiece.
  const audioModeChange = setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(
    logError,
  );
  const nativePlayer = createAudioPlayer(
    { uri },
    // iOS otherwise deactivates the session 100 ms after a memo, which stops a video that follows it.
    { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let hasLoaded = false;
  let wasPlaying = false;

  function handleStatus(status: AudioStatus): void {
    if (status.error) return events.emit({ type: 'failed' });
    if (status.didJustFinish) {
      wasPlaying = false;
      return events.emit({ type: 'ended' });
    }
    if (status.isLoaded && !hasLoaded) {
      hasLoaded = true;
      void audioModeChange.then(() => events.emit({ type: 'loaded' }));
    }
    // iOS reports `playing: false` while it waits for data, but the player is then not paused.
    const isPlaying = status.playing || !nativePlayer.paused;
    if (isPlaying) events.emit({ type: 'progressed', positionS: status.currentTime });
    if (isPlaying !== wasPlaying) {
      wasPlaying = isPlaying;
      events.emit({ type: 'playingChanged', isPlaying });
    }
  }

  const subscription = nativePlayer.addListener('playbackStatusUpdate', handleStatus);

  return {
    play: () => nativePlayer.play(),
    pause() {
      // iOS may send no status for a pause, and a resume by the system must still count as a change.
      wasPlaying = false;
      nativePlayer.pause();
    },
    // The default tolerance on iOS is unbounded.
    seekTo: (positionS) => void nativePlayer.seekTo(positionS, 0, 0).catch(logError),
    subscribe: events.subscribe,
    release() {
      subscription.remove();
      // `remove` only unregisters the player from the module; `release` frees it.
      nativePlayer.remove();
      nativePlayer.release();
    },
  };
}

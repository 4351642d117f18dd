import type { Unsubscribe } from '../lib/async/emitter';

export type PlayerEvent =
  /** The file is open. May repeat after a seek. */
  | { type: 'loaded' }
  | { type: 'progressed'; positionS: number }
  /** Also when the system starts or stops the player by itself. Buffering is no stop; the end may be one. */
  | { type: 'playingChanged'; isPlaying: boolean }
  | { type: 'ended' }
  /** The file is missing or cannot be decoded. */
  | { type: 'failed' };

/** Plays one local file. Call `play`, `pause` and `seekTo` only between `loaded` and `release`. */
export interface MediaPlayer {
  /** Does not rewind an ended file. On iOS it throws while a call holds the audio session. */
  play(): void;
  pause(): void;
  seekTo(positionS: number): void;
  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe;
  release(): void;
}

export const PROGRESS_INTERVAL_MS = 100;

/** Each player starts to load its file at once, paused. */
export interface MediaPlayerFactory {
  createAudioPlayer(uri: string): MediaPlayer;
  createVideoPlayer(uri: string): MediaPlayer;
}

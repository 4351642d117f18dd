import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import { clampValue } from '../../lib/math/clamp';
import type { MediaNote } from '../../lib/model/mediaNote';
import type { CancelTimer } from '../../services/clock';
import type { MediaPlayer, PlayerEvent } from '../../services/mediaPlayer';
import type { Services } from '../../services/services';
import type { PlaybackFocus } from './playbackFocus';

/** A native player also reports a stop just before the end and during a seek. A longer one is an interruption. */
const INTERRUPTION_DELAY_MS = 300;

export interface NotePlayerState {
  /** `playing` includes the wait for the file to load. */
  status: 'paused' | 'playing' | 'ended' | 'failed';
  isLoaded: boolean;
  positionS: number;
  /** Null until the file is opened, and after `release`. */
  mediaPlayer: MediaPlayer | null;
}

/** Plays a video or a voice memo. It holds no native player until `preload` or `play`. */
export interface NotePlayer {
  state: StoreApi<NotePlayerState>;
  durationS: number;
  preload(): void;
  /** Rewinds an ended note, and opens the file again after a failure. */
  play(): void;
  pause(): void;
  seekTo(positionS: number): void;
  /** Frees the native player and rewinds. A later `play` opens the file again. */
  release(): void;
}

export type NoteSource = Pick<MediaNote, 'kind' | 'filePath' | 'durationS'>;

const INITIAL_STATE: NotePlayerState = { status: 'paused', isLoaded: false, positionS: 0, mediaPlayer: null };

/** Pass no `focus` when the owner of the player holds the focus itself. */
export function createNotePlayer(
  { mediaPlayers, files, clock }: Services,
  note: NoteSource,
  focus?: PlaybackFocus,
): NotePlayer {
  const state = createStore(() => INITIAL_STATE);
  const durationS = note.durationS ?? 0;
  let cancelInterruption: CancelTimer | undefined;
  let unsubscribe: (() => void) | null = null;

  const isPlaying = (): boolean => state.getState().status === 'playing';

  function getLoadedPlayer(): MediaPlayer | null {
    const { isLoaded, mediaPlayer } = state.getState();
    return isLoaded ? mediaPlayer : null;
  }

  function startLoadedPlayer(): void {
    cancelInterruption?.();
    try {
      getLoadedPlayer()?.play();
    } catch (error) {
      logError(error);
      pause();
    }
  }

  function handleLoaded(): void {
    const { isLoaded, mediaPlayer, positionS } = state.getState();
    if (isLoaded) return;
    const wasPlayRequested = isPlaying();
    if (positionS > 0) mediaPlayer?.seekTo(positionS);
    state.setState({ isLoaded: true });
    if (wasPlayRequested && isPlaying()) startLoadedPlayer();
  }

  function handlePlayingChange(isNativePlaying: boolean): void {
    cancelInterruption?.();
    if (isNativePlaying === isPlaying()) return;
    // expo-audio resumes by itself after a call or backgrounding, although the app has paused.
    if (isNativePlaying) getLoadedPlayer()?.pause();
    else cancelInterruption = clock.startTimer(pause, INTERRUPTION_DELAY_MS);
  }

  function handleEvent(event: PlayerEvent): void {
    switch (event.type) {
      case 'loaded':
        return handleLoaded();
      case 'progressed':
        if (isPlaying()) state.setState({ positionS: event.positionS });
        return;
      case 'playingChanged':
        return handlePlayingChange(event.isPlaying);
      case 'ended':
        // Android would otherwise play on after the next seek.
        getLoadedPlayer()?.pause();
        return state.setState({ status: 'ended', positionS: durationS });
      case 'failed':
        closeFile();
        return state.setState({ ...INITIAL_STATE, status: 'failed' });
    }
  }

  function preload(): void {
    if (state.getState().mediaPlayer) return;
    if (note.filePath === null) return state.setState({ status: 'failed' });
    const uri = files.getUri(note.filePath);
    const mediaPlayer =
      note.kind === 'video' ? mediaPlayers.createVideoPlayer(uri) : mediaPlayers.createAudioPlayer(uri);
    unsubscribe = mediaPlayer.subscribe(handleEvent);
    state.setState({ mediaPlayer });
  }

  function closeFile(): void {
    unsubscribe?.();
    cancelInterruption?.();
    // The native release completes later, on the main thread.
    getLoadedPlayer()?.pause();
    state.getState().mediaPlayer?.release();
    focus?.release(pause);
  }

  function pause(): void {
    if (!isPlaying()) return;
    getLoadedPlayer()?.pause();
    state.setState({ status: 'paused' });
  }

  function seekTo(requestedPositionS: number): void {
    const positionS = clampValue(requestedPositionS, 0, durationS);
    getLoadedPlayer()?.seekTo(positionS);
    state.setState(({ status }) => ({ positionS, status: status === 'ended' ? 'paused' : status }));
  }

  return {
    state,
    durationS,
    preload,
    play() {
      if (isPlaying()) return;
      focus?.acquire(pause);
      if (state.getState().positionS >= durationS) seekTo(0);
      state.setState({ status: 'playing' });
      preload();
      startLoadedPlayer();
    },
    pause,
    seekTo,
    release() {
      closeFile();
      state.setState(INITIAL_STATE);
    },
  };
}

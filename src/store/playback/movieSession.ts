import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MovieItem } from '../../lib/movie/movieItems';
import {
  getElapsedMs,
  INITIAL_MOVIE_STATE,
  listMountedIndexes,
  reduceMovie,
  type MovieEvent,
  type MovieState,
} from '../../lib/movie/movieState';
import { isTimedNote } from '../../lib/waypoints/noteKinds';
import type { CancelTimer } from '../../services/clock';
import type { Services } from '../../services/services';
import { createNotePlayer, type NotePlayer, type NotePlayerState } from './notePlayer';
import type { PlaybackFocus } from './playbackFocus';

/** An item that has neither loaded nor failed after this long is skipped as broken. */
const LOAD_TIMEOUT_MS = 8000;

interface MovieSessionState extends MovieState {
  /** The players of the mounted videos and memos. */
  playersByIndex: ReadonlyMap<number, NotePlayer>;
}

/** Drives the timers and players from the movie's state machine. The view reports when a photo loads. */
export interface MovieSession {
  items: readonly MovieItem[];
  state: StoreApi<MovieSessionState>;
  /** Starts to play, and returns the function that stops the movie and releases its players. */
  open(): () => void;
  dispatch(event: MovieEvent): void;
}

export function createMovieSession(
  services: Services,
  focus: PlaybackFocus,
  items: readonly MovieItem[],
): MovieSession {
  const { clock, lifecycle } = services;
  const state = createStore<MovieSessionState>(() => ({ ...INITIAL_MOVIE_STATE, playersByIndex: new Map() }));
  const pendingEvents: MovieEvent[] = [];
  let cancelTimer: CancelTimer | undefined;
  let isOpen = false;

  const pauseMovie = (): void => dispatch({ type: 'pause' });

  function reportPlayerChange(itemIndex: number, current: NotePlayerState, previous: NotePlayerState): void {
    if (current.isLoaded && !previous.isLoaded) dispatch({ type: 'itemLoaded', itemIndex });
    if (current.status === previous.status) return;
    if (current.status === 'failed') dispatch({ type: 'itemFailed', itemIndex });
    if (current.status === 'ended') dispatch({ type: 'itemEnded', itemIndex });
    const wasInterrupted = previous.status === 'playing' && current.status === 'paused';
    if (wasInterrupted && itemIndex === state.getState().itemIndex) pauseMovie();
  }

  function selectPlayers(movie: MovieState): Map<number, NotePlayer> {
    const playersByIndex = new Map<number, NotePlayer>();
    for (const itemIndex of listMountedIndexes(items, movie)) {
      const note = items[itemIndex]?.note;
      if (!note || !isTimedNote(note)) continue;
      let player = state.getState().playersByIndex.get(itemIndex);
      if (!player) {
        player = createNotePlayer(services, note);
        player.state.subscribe((current, previous) => reportPlayerChange(itemIndex, current, previous));
      }
      playersByIndex.set(itemIndex, player);
    }
    return playersByIndex;
  }

  function updatePlayers(movie: MovieSessionState, previous: MovieSessionState): void {
    // Released first, so that the decoder is free for the item that preloads.
    previous.playersByIndex.forEach((player, itemIndex) => {
      if (!movie.playersByIndex.has(itemIndex)) player.release();
    });
    const runningIndex = movie.runningSinceMs === null ? null : movie.itemIndex;
    movie.playersByIndex.forEach((player, itemIndex) => {
      if (!previous.playersByIndex.has(itemIndex)) player.preload();
      if (itemIndex !== runningIndex) player.pause();
    });
    const currentPlayer = movie.playersByIndex.get(movie.itemIndex);
    const hasRestarted = movie.startCount !== previous.startCount;
    if (hasRestarted && currentPlayer?.state.getState().positionS) currentPlayer.seekTo(0);
    if (runningIndex !== null) currentPlayer?.play();
  }

  function updateTimer(movie: MovieState): void {
    cancelTimer?.();
    const { itemIndex } = movie;
    const item = items[itemIndex];
    if (!item || movie.isPaused) return;
    if (movie.runningSinceMs === null) {
      cancelTimer = clock.startTimer(() => dispatch({ type: 'itemFailed', itemIndex }), LOAD_TIMEOUT_MS);
    } else if (!isTimedNote(item.note)) {
      const remainingMs = item.durationMs - getElapsedMs(items, movie, clock.getTimeMs());
      cancelTimer = clock.startTimer(() => dispatch({ type: 'itemEnded', itemIndex }), remainingMs);
    }
  }

  function processEvent(event: MovieEvent): void {
    const previous = state.getState();
    const movie = reduceMovie(items, previous, event, clock.getTimeMs());
    if (!movie.isPaused) focus.acquire(pauseMovie);
    state.setState({ ...movie, playersByIndex: selectPlayers(movie) });
    updatePlayers(state.getState(), previous);
    updateTimer(movie);
  }

  /** A player can report while it is being driven. Such an event waits until the current one is done. */
  function dispatch(event: MovieEvent): void {
    if (!isOpen) return;
    pendingEvents.push(event);
    if (pendingEvents.length > 1) return;
    try {
      for (const pendingEvent of pendingEvents) processEvent(pendingEvent);
    } finally {
      pendingEvents.length = 0;
    }
  }

  function closeSession(): void {
    isOpen = false;
    cancelTimer?.();
    focus.release(pauseMovie);
    state.getState().playersByIndex.forEach((player) => player.release());
    state.setState(state.getInitialState());
  }

  return {
    items,
    state,
    dispatch,
    open() {
      isOpen = true;
      dispatch({ type: lifecycle.getVisibility() === 'active' ? 'play' : 'pause' });
      return closeSession;
    },
  };
}

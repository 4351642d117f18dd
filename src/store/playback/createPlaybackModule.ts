import type { MovieItem } from '../../lib/movie/movieItems';
import type { StoreContext } from '../storeContext';
import { createMovieSession, type MovieSession } from './movieSession';
import { createNotePlayer, type NotePlayer, type NoteSource } from './notePlayer';
import { createPlaybackFocus } from './playbackFocus';

export interface PlaybackModule {
  /** Playback stores nothing, so this only stops what plays. */
  hydrate(): Promise<void>;
  /** Call it before recording sound or opening the camera. */
  pauseAll(): void;
  /** Starting the returned player pauses whatever else plays. The caller releases it. */
  createNotePlayer(note: NoteSource): NotePlayer;
  createMovieSession(items: readonly MovieItem[]): MovieSession;
}

export function createPlaybackModule({ services }: StoreContext): PlaybackModule {
  const focus = createPlaybackFocus();

  services.lifecycle.subscribe((visibility) => {
    if (visibility !== 'active') focus.pauseHolder();
  });

  return {
    hydrate: async () => focus.pauseHolder(),
    pauseAll: focus.pauseHolder,
    createNotePlayer: (note) => createNotePlayer(services, note, focus),
    createMovieSession: (items) => createMovieSession(services, focus, items),
  };
}

import { useEffect, useMemo } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { NotePlayer, NoteSource } from '../../store/playback/notePlayer';

/** Returns a player that is released when the note changes or the component unmounts. */
export function useNotePlayer({ kind, filePath, durationS }: NoteSource): NotePlayer {
  const { playback } = useRuntime();
  const player = useMemo(
    () => playback.createNotePlayer({ kind, filePath, durationS }),
    [playback, kind, filePath, durationS],
  );
  useEffect(() => player.release, [player]);
  return player;
}

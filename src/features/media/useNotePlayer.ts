import { useEffect, useId, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import type { NotePlayer, NoteSource } from '../../store/playback/notePlayer';

/** Returns a player that is released when the note changes or the component unmounts. */
export function useNotePlayer({ kind, filePath, durationS }: NoteSource): NotePlayer {
  const { playback } = useRuntime();
  const player = useMemo(
    () => playback.createNotePlayer({ kind, filePath, durationS }),
    [playback, kind, filePath, durationS],
  );
  useEffect(() => player.release, [player]);
  // A locking screen would pause a long memo.
  useScreenAwake(
    `note${useId()}`,
    useStore(player.state, ({ status }) => status === 'playing'),
  );
  return player;
}

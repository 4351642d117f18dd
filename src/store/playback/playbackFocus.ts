/** Lets one thing play at a time. A holder is identified by the function that pauses it. */
export interface PlaybackFocus {
  /** Pauses the previous holder. */
  acquire(pauseHolder: () => void): void;
  release(pauseHolder: () => void): void;
  pauseHolder(): void;
}

export function createPlaybackFocus(): PlaybackFocus {
  let pauseCurrentHolder: (() => void) | null = null;
  return {
    acquire(pauseHolder) {
      if (pauseCurrentHolder !== pauseHolder) pauseCurrentHolder?.();
      pauseCurrentHolder = pauseHolder;
    },
    release(pauseHolder) {
      if (pauseCurrentHolder === pauseHolder) pauseCurrentHolder = null;
    },
    pauseHolder: () => pauseCurrentHolder?.(),
  };
}

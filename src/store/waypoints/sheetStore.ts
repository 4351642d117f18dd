import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlaybackModule } from '../playback/createPlaybackModule';
import type { WaypointRef } from './waypointEditor';

interface SheetState {
  /** Null until a sheet opens, and once it has left the screen. */
  ref: WaypointRef | null;
  /** False while the sheet of `ref` is closing. */
  isOpen: boolean;
  /** Identifies each opening, so that a new sheet does not inherit the state of one that is closing. */
  openCount: number;
}

/** The app's only Waypoint Sheet. No screen owns it, because a toast that opens it outlives its screen. */
export interface SheetStore {
  sheetState: StoreApi<SheetState>;
  isSheetOpenFor(waypointId: string): boolean;
  /** Replaces the sheet of another waypoint. */
  openSheet(ref: WaypointRef): void;
  closeSheet(): void;
  /** Unmounts the sheet, without an animation. */
  removeSheet(): void;
}

export function createSheetStore(playback: PlaybackModule): SheetStore {
  const sheetState = createStore<SheetState>(() => ({ ref: null, isOpen: false, openCount: 0 }));

  function isSheetOpenFor(waypointId: string): boolean {
    const { ref, isOpen } = sheetState.getState();
    return isOpen && ref?.waypointId === waypointId;
  }

  return {
    sheetState,
    isSheetOpenFor,
    openSheet({ tripId, waypointId }) {
      if (isSheetOpenFor(waypointId)) return;
      playback.pauseAll();
      sheetState.setState(({ openCount }) => ({
        ref: { tripId, waypointId },
        isOpen: true,
        openCount: openCount + 1,
      }));
    },
    closeSheet: () => sheetState.setState({ isOpen: false }),
    removeSheet: () => sheetState.setState({ ref: null, isOpen: false }),
  };
}

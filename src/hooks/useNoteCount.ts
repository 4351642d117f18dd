import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** Reads no record, so every row of a list can call it. */
export function useNoteCount(tripId: string): number {
  const { state, countNotes } = useRuntime().waypoints;
  return useStore(state, () => countNotes(tripId));
}

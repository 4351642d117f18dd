import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import type { Trip } from '../../lib/model/trip';
import { selectSavedTrips } from '../../lib/trips/tripList';

/** Newest first, without a trip that is still being recorded. */
export function useSavedTrips(): { trips: readonly Trip[]; unreadableCount: number } {
  const { trips, unreadableCount } = useStore(useRuntime().trips.state);
  return { trips: useMemo(() => selectSavedTrips(trips), [trips]), unreadableCount };
}

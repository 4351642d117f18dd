import { useStore } from 'zustand';

import type { Trip } from '../lib/model/trip';
import { useRuntime } from './useRuntime';

/** Returns undefined once the trip is deleted. */
export function useTrip(tripId: string): Trip | undefined {
  return useStore(useRuntime().trips.state, ({ trips }) => trips.find(({ id }) => id === tripId));
}

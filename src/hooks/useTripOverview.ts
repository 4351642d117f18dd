import { useCallback } from 'react';

import type { TripOverview } from '../lib/overview/tripOverview';
import { useAsyncValue, type AsyncValue } from '../ui/useAsyncValue';
import { useRuntime } from './useRuntime';

export function useTripOverview(tripId: string): AsyncValue<TripOverview> {
  const { overviews } = useRuntime();
  return useAsyncValue(useCallback(() => overviews.loadOverview(tripId), [overviews, tripId]));
}

import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { logError } from '../lib/async/logError';
import type { WaypointEntry } from '../lib/waypoints/waypointEntry';
import { useRuntime } from './useRuntime';

const NO_WAYPOINTS: readonly WaypointEntry[] = [];

interface TripWaypoints {
  status: 'loading' | 'ready' | 'failed';
  /** In order, and empty until `status` is `ready`. An unchanged entry keeps its identity. */
  waypoints: readonly WaypointEntry[];
  /** Waypoint and note records that are damaged and left out. */
  unreadableCount: number;
  retry: () => void;
}

export function useTripWaypoints(tripId: string): TripWaypoints {
  const { state, loadWaypoints } = useRuntime().waypoints;
  const waypoints = useStore(state, ({ contentByTripId }) => contentByTripId[tripId]?.waypoints);
  const unreadableCount = useStore(
    state,
    ({ contentByTripId }) => contentByTripId[tripId]?.unreadableCount ?? 0,
  );
  const [failedTripId, setFailedTripId] = useState<string | null>(null);
  const retry = useCallback(() => setFailedTripId(null), []);
  const hasFailed = failedTripId === tripId;
  const shouldLoad = !waypoints && !hasFailed;

  useEffect(() => {
    if (!shouldLoad) return;
    loadWaypoints(tripId).catch((error: unknown) => {
      logError(error);
      setFailedTripId(tripId);
    });
  }, [loadWaypoints, tripId, shouldLoad]);

  if (waypoints) return { status: 'ready', waypoints, unreadableCount, retry };
  return { status: hasFailed ? 'failed' : 'loading', waypoints: NO_WAYPOINTS, unreadableCount, retry };
}

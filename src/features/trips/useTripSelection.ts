import { useCallback, useState } from 'react';

import type { RoutePoint } from '../../lib/overview/routePoint';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';

/** The one moment of a trip that the map, the chart and the timeline all highlight. */
export interface TripSelection {
  waypointId: string | null;
  /** At the selected waypoint, or where the chart was last scrubbed. */
  cursor: Omit<RoutePoint, 'segmentIndex'> | null;
  /** False after the user has moved the map. */
  isMapFitted: boolean;
  selectWaypoint(waypointId: string): void;
  selectPoint(point: RoutePoint): void;
  fitMap(): void;
  releaseMap(): void;
}

export function useTripSelection(waypoints: readonly WaypointEntry[]): TripSelection {
  const [selected, setSelected] = useState<{ waypointId?: string; point?: RoutePoint }>({});
  const [isMapFitted, setIsMapFitted] = useState(true);
  const waypoint = waypoints.find(({ id }) => id === selected.waypointId);

  return {
    waypointId: waypoint?.id ?? null,
    cursor: waypoint ? { ...waypoint, timestampMs: Date.parse(waypoint.t) } : (selected.point ?? null),
    isMapFitted,
    selectWaypoint: useCallback((waypointId) => setSelected({ waypointId }), []),
    selectPoint: useCallback((point) => setSelected({ point }), []),
    fitMap: useCallback(() => setIsMapFitted(true), []),
    releaseMap: useCallback(() => setIsMapFitted(false), []),
  };
}

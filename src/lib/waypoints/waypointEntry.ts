import { group } from 'd3-array';

import type { MediaNote } from '../model/mediaNote';
import type { Waypoint } from '../model/waypoint';
import { sortByOrder } from './ordering';

export interface WaypointEntry extends Waypoint {
  /** The position in the trip's waypoint order, from 1. */
  number: number;
  /** In playing order. */
  notes: readonly MediaNote[];
}

export type WaypointPosition = Pick<Waypoint, 't' | 'lat' | 'lon' | 'speedMps' | 'distanceM'>;

/** An entry whose number is unchanged keeps its identity, so that its row does not render again. */
export function renumberEntries(entries: readonly WaypointEntry[]): WaypointEntry[] {
  return entries.map((entry, index) =>
    entry.number === index + 1 ? entry : { ...entry, number: index + 1 },
  );
}

/** Leaves out notes whose waypoint is not in `waypoints`. */
export function buildEntries(waypoints: readonly Waypoint[], notes: readonly MediaNote[]): WaypointEntry[] {
  const notesByWaypointId = group(sortByOrder(notes), ({ waypointId }) => waypointId);
  return sortByOrder(waypoints).map((waypoint, index) => ({
    ...waypoint,
    number: index + 1,
    notes: notesByWaypointId.get(waypoint.id) ?? [],
  }));
}

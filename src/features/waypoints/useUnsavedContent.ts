import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { filterByWaypoint } from '../../store/waypoints/contentQueries';
import type { TripContent } from '../../store/waypoints/tripContent';

export type UnsavedContent = Pick<TripContent, 'drafts' | 'attachments' | 'deletedNotes'>;

/** The drafts, pending attachments and restorable notes of `waypoint`. */
export function useUnsavedContent({ id, tripId }: WaypointEntry): UnsavedContent {
  const content = useStore(useRuntime().waypoints.state, ({ contentByTripId }) => contentByTripId[tripId]);
  return {
    drafts: filterByWaypoint(content?.drafts ?? [], id),
    attachments: filterByWaypoint(content?.attachments ?? [], id),
    deletedNotes: filterByWaypoint(content?.deletedNotes ?? [], id),
  };
}

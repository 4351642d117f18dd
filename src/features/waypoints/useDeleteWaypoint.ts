import { useCallback } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { filterByWaypoint } from '../../store/waypoints/contentQueries';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { useConfirm } from '../../ui/SheetHost';
import { useWaypointFailure } from './useWaypointFailure';
import { getWaypointTitle } from './waypointText';

/** Returns a function that deletes a waypoint once the user has confirmed. */
export function useDeleteWaypoint(): (ref: WaypointRef) => void {
  const { state, loadWaypoints, deleteWaypoint } = useRuntime().waypoints;
  const requestConfirmation = useConfirm();
  const showFailure = useWaypointFailure();

  return useCallback(
    (ref) => {
      async function confirmDeletion(): Promise<void> {
        const waypoint = (await loadWaypoints(ref.tripId)).find(({ id }) => id === ref.waypointId);
        if (!waypoint) return;
        const attachments = state.getState().contentByTripId[ref.tripId]?.attachments ?? [];
        const count = waypoint.notes.length + filterByWaypoint(attachments, waypoint.id).length;
        const isConfirmed = await requestConfirmation({
          title: translate('capture.deleteWaypoint.title', { title: getWaypointTitle(waypoint) }),
          message:
            count === 0
              ? translate('capture.deleteWaypoint.message')
              : translate('capture.deleteWaypoint.messageWithNotes', { count }),
          confirmLabel: translate('capture.deleteWaypoint.action'),
          isDestructive: true,
        });
        if (isConfirmed) await deleteWaypoint(ref);
      }
      confirmDeletion().catch(showFailure);
    },
    [state, loadWaypoints, deleteWaypoint, requestConfirmation, showFailure],
  );
}

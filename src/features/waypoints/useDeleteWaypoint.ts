import { useCallback } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { useConfirm } from '../../ui/SheetHost';
import { useWaypointFailure } from './useWaypointFailure';
import { getWaypointTitle } from './waypointText';

/** Returns a function that deletes a waypoint once the user has confirmed. */
export function useDeleteWaypoint(): (ref: WaypointRef) => void {
  const { loadWaypoints, deleteWaypoint } = useRuntime().waypoints;
  const requestConfirmation = useConfirm();
  const showFailure = useWaypointFailure();

  return useCallback(
    (ref) => {
      async function confirmDeletion(): Promise<void> {
        const waypoint = (await loadWaypoints(ref.tripId)).find(({ id }) => id === ref.waypointId);
        if (!waypoint) return;
        const count = waypoint.notes.length;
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
    [loadWaypoints, deleteWaypoint, requestConfirmation, showFailure],
  );
}

import { useCallback, useRef } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { useWaypointFailure } from './useWaypointFailure';
import { useWaypointToast } from './useWaypointToast';

/** Each function shows its own errors. */
interface WaypointCapture {
  addWaypoint: () => void;
  takePhoto: () => void;
  openWaypoint: (waypointId: string) => void;
}

/** The waypoint actions of the trip that is being recorded. */
export function useWaypointCapture(tripId: string): WaypointCapture {
  const { waypoints } = useRuntime();
  const { openSheet } = waypoints;
  const showWaypointToast = useWaypointToast();
  const showFailure = useWaypointFailure();
  const isAddingRef = useRef(false);

  const addWaypoint = useCallback(() => {
    // A double tap arrives before the sheet covers the button.
    if (isAddingRef.current || waypoints.sheetState.getState().isOpen) return;
    isAddingRef.current = true;
    void waypoints
      .addWaypoint(tripId)
      .then(openSheet, showFailure)
      .finally(() => (isAddingRef.current = false));
  }, [waypoints, tripId, openSheet, showFailure]);

  const takePhoto = useCallback(() => {
    waypoints.addPhotoWaypoint(tripId).then(([outcome]) => {
      if (outcome?.failure) openSheet(outcome);
      else if (outcome) showWaypointToast(outcome, 'success', translate('capture.outcome.photoSaved'));
    }, showFailure);
  }, [waypoints, tripId, openSheet, showWaypointToast, showFailure]);

  const openWaypoint = useCallback(
    (waypointId: string) => openSheet({ tripId, waypointId }),
    [openSheet, tripId],
  );

  return { addWaypoint, takePhoto, openWaypoint };
}

import { useCallback, useRef, type ReactNode } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { useWaypointFailure } from './useWaypointFailure';
import { useWaypointSheet } from './useWaypointSheet';

/** Each function shows its own errors. */
interface WaypointCapture {
  addWaypoint: () => void;
  takePhoto: () => void;
  openWaypoint: (waypointId: string) => void;
  /** The screen renders it. */
  sheet: ReactNode;
}

/** The waypoint actions of the trip that is being recorded. */
export function useWaypointCapture(tripId: string): WaypointCapture {
  const { waypoints } = useRuntime();
  const { openSheet, isSheetOpen, showWaypointToast, sheet } = useWaypointSheet();
  const showFailure = useWaypointFailure();
  const isAddingRef = useRef(false);

  const addWaypoint = useCallback(() => {
    // A double tap arrives before the sheet covers the button.
    if (isAddingRef.current || isSheetOpen()) return;
    isAddingRef.current = true;
    void waypoints
      .addWaypoint(tripId)
      .then(openSheet, showFailure)
      .finally(() => (isAddingRef.current = false));
  }, [waypoints, tripId, isSheetOpen, openSheet, showFailure]);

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

  return { addWaypoint, takePhoto, openWaypoint, sheet };
}

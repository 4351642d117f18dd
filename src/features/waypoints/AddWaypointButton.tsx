import { useState, type ReactElement } from 'react';

import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { Button } from '../../ui/Button';
import { AddWaypointSheet } from './AddWaypointSheet';

interface AddWaypointButtonProps {
  trip: Trip;
  size: 'compact' | 'regular';
  onAdded: (ref: WaypointRef) => void;
}

export function AddWaypointButton({ trip, size, onAdded }: AddWaypointButtonProps): ReactElement | null {
  const { status, waypoints } = useTripWaypoints(trip.id);
  const [isSheetMounted, setIsSheetMounted] = useState(false);
  if (status !== 'ready') return null;

  function finishAdding(addedRef: WaypointRef | null): void {
    setIsSheetMounted(false);
    if (addedRef) onAdded(addedRef);
  }

  return (
    <>
      <Button
        label={translate('capture.edit.add')}
        icon="map-marker-plus"
        variant="primary"
        size={size}
        onPress={() => setIsSheetMounted(true)}
      />
      {isSheetMounted && <AddWaypointSheet trip={trip} waypoints={waypoints} onClosed={finishAdding} />}
    </>
  );
}

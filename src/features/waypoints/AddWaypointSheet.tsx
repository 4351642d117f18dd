import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useTripOverview } from '../../hooks/useTripOverview';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { RoutePoint } from '../../lib/overview/routePoint';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { CONTROL_HEIGHT, SPACE } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { RouteThumbnail } from '../trips/RouteThumbnail';
import { TripSpeedChart } from '../trips/TripSpeedChart';
import { useWaypointFailure } from './useWaypointFailure';

interface AddWaypointSheetProps {
  trip: Trip;
  waypoints: readonly WaypointEntry[];
  /** Called once the sheet has left the screen, with the new waypoint if one was added. */
  onClosed: (addedRef: WaypointRef | null) => void;
}

/** Opens when it mounts. Places a waypoint on a finished trip, at a moment chosen on the speed chart. */
export function AddWaypointSheet({ trip, waypoints, onClosed }: AddWaypointSheetProps): ReactElement {
  const { addWaypointAtTime } = useRuntime().waypoints;
  const showFailure = useWaypointFailure();
  const overview = useTripOverview(trip.id);
  const [isDismissed, setIsDismissed] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [addedRef, setAddedRef] = useState<WaypointRef | null>(null);
  const [chosenPoint, setChosenPoint] = useState<RoutePoint | null>(null);
  const route = overview.status === 'ready' ? overview.value.route : [];
  const cursor = chosenPoint ?? route[Math.floor(route.length / 2)] ?? null;

  function addWaypoint(): void {
    if (!cursor) return;
    setIsAdding(true);
    addWaypointAtTime(trip.id, cursor.timestampMs).then(setAddedRef, (error: unknown) => {
      setIsAdding(false);
      showFailure(error);
    });
  }

  return (
    <Sheet
      isOpen={!isDismissed && addedRef === null}
      onClose={() => setIsDismissed(true)}
      onClosed={() => onClosed(addedRef)}
      title={translate('capture.edit.add')}
      subtitle={translate('capture.edit.addHint')}
    >
      <TripSpeedChart
        trip={trip}
        overview={overview}
        waypoints={waypoints}
        cursor={cursor}
        onCursorChange={setChosenPoint}
      />
      <View style={styles.footer}>
        <RouteThumbnail tripId={trip.id} size={CONTROL_HEIGHT.button} marker={cursor ?? undefined} />
        <Button
          label={translate('capture.edit.addHere')}
          variant="primary"
          isDisabled={cursor === null}
          isBusy={isAdding}
          onPress={addWaypoint}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  button: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import type { Insets } from '../../map/camera';
import { RouteMap } from '../../map/RouteMap';
import { useWaypointPins } from '../trips/useWaypointPins';
import { useRecording } from './useRecording';

interface RecordingMapProps {
  tripId: string;
  isFollowing: boolean;
  insets: Insets;
  onGestureStart: () => void;
  onPinPress: (waypointId: string) => void;
}

/** The growing route with the boat and the waypoints. A fix renders this, and not the screen around it. */
export function RecordingMap({ tripId, isFollowing, ...props }: RecordingMapProps): ReactElement {
  const { gps, services } = useRuntime();
  const unit = useSetting('units');
  const { history, recent, tail } = useRecording(({ route }) => route);
  const maxSpeedMps = useRecording(({ statistics }) => statistics.maxSpeedMps);
  const position = useStore(gps.state, ({ lastPosition }) => lastPosition);
  const { waypoints } = useTripWaypoints(tripId);
  const pins = useWaypointPins(waypoints);
  const routeEnd = tail.at(-1);

  return (
    <RouteMap
      mapAssets={services.mapAssets}
      unit={unit}
      route={history}
      recent={recent}
      tail={tail}
      maxSpeedMps={maxSpeedMps}
      boat={position ?? (routeEnd && { lat: routeEnd.lat, lon: routeEnd.lon, courseDeg: null })}
      pins={pins}
      focus={isFollowing ? 'boat' : null}
      {...props}
    />
  );
}

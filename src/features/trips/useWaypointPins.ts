import { useMemo } from 'react';

import { translate } from '../../i18n/translate';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import type { MapPin } from '../../map/usePinMarkers';
import { getWaypointTitle } from '../waypoints/waypointText';

export function useWaypointPins(waypoints: readonly WaypointEntry[]): MapPin[] {
  return useMemo(
    () =>
      waypoints.map(({ id, number, title, lat, lon }) => ({
        id,
        number,
        lat,
        lon,
        label: translate('trips.map.pin', { number, title: getWaypointTitle({ title, number }) }),
      })),
    [waypoints],
  );
}

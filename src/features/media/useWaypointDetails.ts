import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { describeSpeed, joinMeasurement } from '../../i18n/measurements';
import type { Trip } from '../../lib/model/trip';
import type { Waypoint } from '../../lib/model/waypoint';

/** "2:41 PM · 36.0 kn", in the time zone of the trip. */
export function useWaypointDetails(trip: Trip, waypoint: Waypoint): string {
  const time = useRuntime().formatDate(waypoint.t, trip.utcOffsetMinutes, 'time');
  return `${time} · ${joinMeasurement(describeSpeed(waypoint.speedMps, useSetting('units')))}`;
}

import { range } from 'd3-array';

import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import type { TrackPoint } from '../../src/lib/model/trackPoint';
import type { Trip } from '../../src/lib/model/trip';
import { writeTrackPoints } from '../../src/storage/trackRepository';
import { buildTrip } from './records';

export const ROUTE_START_MS = Date.parse(buildTrip().startedAt);

/** Due north at 10 m/s and 1 Hz, unless `getOverrides` says otherwise. */
export function buildRoute(
  pointCount: number,
  getOverrides: (index: number) => Partial<TrackPoint> = () => ({}),
): TrackPoint[] {
  return range(pointCount).map((index) => ({
    timestampMs: ROUTE_START_MS + index * 1000,
    segmentIndex: 0,
    lat: (-3_385_000 + index * 9) / 1e5,
    lon: 151.26,
    speedMps: 10,
    courseDeg: 0,
    accuracyM: 4,
    accelG: 0,
    rollDeg: null,
    pitchDeg: null,
    ...getOverrides(index),
  }));
}

/** Stores a trip and its track, without an overview. */
export async function storeTrip(
  { runtime }: HeadlessApp,
  overrides: Partial<Trip> = {},
  points = buildRoute(300),
) {
  const trip = buildTrip({ pointCount: points.length, ...overrides });
  await writeTrackPoints(runtime.database, trip.id, points);
  await runtime.trips.addTrip(trip);
  return trip;
}

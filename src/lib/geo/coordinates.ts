import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  return normalizeDegrees(angleDeg + 180) - 180;
}

/** Haversine distance. */
export function computeDistanceM(start: Coordinates, end: Coordinates): number {
  return distance([start.lon, start.lat], [end.lon, end.lat], { units: 'meters' });
}

/** Initial great-circle course, clockwise from true north, in [0, 360). */
export function computeCourseDeg(start: Coordinates, end: Coordinates): number {
  return normalizeDegrees(bearing([start.lon, start.lat], [end.lon, end.lat]));
}

export function computeDestination(start: Coordinates, distanceM: number, courseDeg: number): Coordinates {
  const { geometry } = destination([start.lon, start.lat], distanceM, courseDeg, { units: 'meters' });
  const [lon, lat] = geometry.coordinates as [number, number];
  return { lat, lon: normalizeSignedDegrees(lon) };
}

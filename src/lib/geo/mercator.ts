import { degreesToRadians, earthRadius, radiansToDegrees } from '@turf/helpers';

import { clampValue } from '../math/clamp';
import { normalizeSignedDegrees, type Coordinates } from './coordinates';

export const MAX_MERCATOR_LATITUDE = 85;

/** Web Mercator, with the world as a unit square from the north-west. `x` leaves [0, 1] beyond 180°. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** Degrees. A box across the antimeridian has `east` above 180 or `west` below -180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function projectToWorld({ lat, lon }: Coordinates): WorldPoint {
  const latRad = degreesToRadians(clampValue(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): Coordinates {
  return {
    lat: radiansToDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lon: normalizeSignedDegrees((x - 0.5) * 360),
  };
}

/** Length of the parallel at `lat`, which is the ground length of one world unit there. */
export function computeWorldWidthM(lat: number): number {
  return 2 * Math.PI * earthRadius * Math.cos(degreesToRadians(lat));
}

/** Returns the longitude equivalent to `lon` that is within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Returns null for no positions. Longitudes are unwrapped around the first position. */
export function computeBounds(positions: readonly Coordinates[]): Bounds | null {
  const [first] = positions;
  if (!first) return null;
  const bounds = { west: first.lon, south: first.lat, east: first.lon, north: first.lat };
  for (const position of positions) {
    const lon = unwrapLongitude(position.lon, first.lon);
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (position.lat < bounds.south) bounds.south = position.lat;
    if (position.lat > bounds.north) bounds.north = position.lat;
  }
  return bounds;
}

import { bisector } from 'd3-array';

import { normalizeSignedDegrees } from '../geo/coordinates';
import { unwrapLongitude } from '../geo/mercator';
import type { TrackPoint } from '../model/trackPoint';

/** The fields of a track point that a map or a speed chart draws. A route lists them in time order. */
export type RoutePoint = Pick<TrackPoint, 'timestampMs' | 'segmentIndex' | 'lat' | 'lon' | 'speedMps'>;

export function splitSegments(points: readonly RoutePoint[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index++) {
    if (points[index]?.segmentIndex === points[startIndex]?.segmentIndex) continue;
    segments.push(points.slice(startIndex, index));
    startIndex = index;
  }
  return segments;
}

const timeBisector = bisector((point: RoutePoint) => point.timestampMs);

/** Interpolates within a segment. In a pause or outside the route, returns the point closest in time. */
export function interpolatePoint(points: readonly RoutePoint[], timestampMs: number): RoutePoint | undefined {
  const endIndex = timeBisector.right(points, timestampMs);
  const start = points[endIndex - 1];
  const end = points[endIndex];
  if (!start || start.segmentIndex !== end?.segmentIndex)
    return points[timeBisector.center(points, timestampMs)];

  const fraction = (timestampMs - start.timestampMs) / (end.timestampMs - start.timestampMs);
  const interpolateValue = (from: number, to: number): number => from + (to - from) * fraction;
  return {
    timestampMs,
    segmentIndex: start.segmentIndex,
    lat: interpolateValue(start.lat, end.lat),
    lon: normalizeSignedDegrees(interpolateValue(start.lon, unwrapLongitude(end.lon, start.lon))),
    speedMps: interpolateValue(start.speedMps, end.speedMps),
  };
}

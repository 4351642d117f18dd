import { pairs } from 'd3-array';

import type { RoutePoint } from './routePoint';
import { limitSegmentCount } from './simplifyRoute';
import { findSpeedExtremeIndexes } from './speedExtremes';

const MAX_SEGMENT_COUNT = 500;
/** Of the points that are kept, two in this many are speed extremes. */
const KEPT_POINTS_PER_SPEED_BUCKET = 12;

/** Returns the point of `points[startIndex, endIndex)` that is farthest from the line through `a` and `b`. */
function findFarthestPoint(
  points: readonly RoutePoint[],
  startIndex: number,
  endIndex: number,
  a: RoutePoint,
  b: RoutePoint,
): RoutePoint {
  const lonSpan = b.lon - a.lon;
  const latSpan = b.lat - a.lat;
  let farthestPoint = a;
  let maxSquaredArea = -1;
  for (let index = startIndex; index < endIndex; index++) {
    const point = points[index] ?? a;
    // Triangles keep their order of area when an axis is scaled, so degrees need no projection.
    const area = (point.lon - a.lon) * latSpan - (point.lat - a.lat) * lonSpan;
    if (area * area > maxSquaredArea) {
      maxSquaredArea = area * area;
      farthestPoint = point;
    }
  }
  return farthestPoint;
}

/**
 * Returns about one in `factor` of `points`, in one pass: the ends of the segments, the speed extremes, and
 * between them the sharpest corner of each run of `factor` points (largest-triangle downsampling).
 */
export function downsampleRoute(allPoints: readonly RoutePoint[], factor: number): readonly RoutePoint[] {
  const points = limitSegmentCount(allPoints, MAX_SEGMENT_COUNT);
  let [lastKeptPoint] = points;
  if (factor === 1 || !lastKeptPoint) return points;

  const bucketCount = Math.ceil(points.length / factor / KEPT_POINTS_PER_SPEED_BUCKET);
  const keptPoints = [lastKeptPoint];
  for (const [startIndex, endIndex] of pairs(findSpeedExtremeIndexes(points, bucketCount))) {
    const endPoint: RoutePoint = points[endIndex] ?? lastKeptPoint;
    for (let index = startIndex + 1; index + factor <= endIndex; index += factor) {
      const nextPoint = points[Math.min(index + factor + (factor >> 1), endIndex)] ?? endPoint;
      lastKeptPoint = findFarthestPoint(points, index, index + factor, lastKeptPoint, nextPoint);
      keptPoints.push(lastKeptPoint);
    }
    lastKeptPoint = endPoint;
    keptPoints.push(endPoint);
  }
  return keptPoints;
}

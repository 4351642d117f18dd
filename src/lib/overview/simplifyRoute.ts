import { maxIndex, median, pairs, range, sum } from 'd3-array';
import simplify from 'simplify-js';

import { computeWorldWidthM, unwrapLongitude } from '../geo/mercator';
import { clampValue } from '../math/clamp';
import { splitSegments, type RoutePoint } from './routePoint';
import { findSpeedExtremeIndexes } from './speedExtremes';

const MIN_TOLERANCE_M = 1;
/** For a route with twice as many points as allowed. */
const TOLERANCE_PER_EDGE_LENGTH = 0.04;
const EDGE_SAMPLE_INTERVAL = 37;
const MIN_TOLERANCE_GROWTH = 1.3;
const MAX_TOLERANCE_GROWTH = 3;

/** Fractions of `maxPointCount`. Each segment and each bucket keeps two points, so the two sum to under 0.5. */
const MAX_SEGMENT_FRACTION = 0.2;
const SPEED_BUCKET_FRACTION = 0.12;

/** Metres on a plane that touches the globe at the route's start. */
interface Vertex {
  x: number;
  y: number;
  point: RoutePoint;
}

/** Keeps the segment with the peak speed, then those with the most points. */
export function limitSegmentCount(
  points: readonly RoutePoint[],
  maxSegmentCount: number,
): readonly RoutePoint[] {
  const segments = splitSegments(points);
  if (segments.length <= maxSegmentCount) return points;
  const peakPoint = points[maxIndex(points, (point) => point.speedMps)];
  const priorities = segments.map((segment) => ({
    segment,
    priority: segment.some((point) => point === peakPoint) ? points.length : segment.length,
  }));
  priorities.sort((a, b) => b.priority - a.priority);
  const keptSegments = new Set(priorities.slice(0, maxSegmentCount).map(({ segment }) => segment));
  return segments.filter((segment) => keptSegments.has(segment)).flat();
}

function projectToVertices(points: readonly RoutePoint[], origin: RoutePoint): Vertex[] {
  const metersPerLonDegree = computeWorldWidthM(origin.lat) / 360;
  const metersPerLatDegree = computeWorldWidthM(0) / 360;
  return points.map((point) => ({
    x: unwrapLongitude(point.lon, origin.lon) * metersPerLonDegree,
    y: point.lat * metersPerLatDegree,
    point,
  }));
}

/** A tolerance far below the usual edge length removes almost nothing, so the search starts above it. */
function estimateToleranceM(vertices: readonly Vertex[], maxPointCount: number): number {
  const edgeLengthM = median(range(1, vertices.length, EDGE_SAMPLE_INTERVAL), (index) => {
    const [start, end] = [vertices[index - 1], vertices[index]];
    return start && end && Math.hypot(end.x - start.x, end.y - start.y);
  });
  const excess = Math.log2(vertices.length / maxPointCount);
  return Math.max(MIN_TOLERANCE_M, (edgeLengthM ?? 0) * TOLERANCE_PER_EDGE_LENGTH * excess);
}

/**
 * Returns at most `maxPointCount` (10 or more) of `points`, in order. It keeps the ends of the segments and
 * the speed extremes, among them the peak, and spends the rest on the shape between them (Douglas-Peucker).
 */
export function simplifyRoute(points: readonly RoutePoint[], maxPointCount: number): RoutePoint[] {
  const keptPoints = limitSegmentCount(points, Math.floor(maxPointCount * MAX_SEGMENT_FRACTION));
  const [firstPoint] = keptPoints;
  if (!firstPoint) return [];

  const vertices = projectToVertices(keptPoints, firstPoint);
  const fixedIndexes = findSpeedExtremeIndexes(keptPoints, Math.floor(maxPointCount * SPEED_BUCKET_FRACTION));
  let spans = pairs(fixedIndexes, (startIndex, endIndex) => vertices.slice(startIndex, endIndex + 1));
  let toleranceM = estimateToleranceM(vertices, maxPointCount);
  let pointCount: number;
  do {
    // simplify returns a subset of the objects that it is given.
    spans = spans.map((span) => simplify(span, toleranceM) as Vertex[]);
    pointCount = 1 + sum(spans, (span) => span.length - 1);
    toleranceM *= clampValue(pointCount / maxPointCount, MIN_TOLERANCE_GROWTH, MAX_TOLERANCE_GROWTH);
  } while (pointCount > maxPointCount);

  return [firstPoint, ...spans.flatMap((span) => span.slice(1).map(({ point }) => point))];
}

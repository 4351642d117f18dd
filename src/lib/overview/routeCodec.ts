import * as z from 'zod';

import type { RoutePoint } from './routePoint';

const FIELD_COUNT = 5;
const UNITS_PER_DEGREE = 1e6;
const UNITS_PER_MPS = 100;

/**
 * Five integers per point, each the difference from the previous point: time in ms, segment index, latitude
 * and longitude in millionths of a degree, and speed in cm/s. One predicate checks the whole array, because
 * a schema per element costs more than the rest of opening a trip.
 */
export const encodedRouteSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.length % FIELD_COUNT === 0 && value.every(Number.isSafeInteger),
);

export function encodeRoute(points: readonly RoutePoint[]): number[] {
  const values = points.flatMap((point) => [
    Math.round(point.timestampMs),
    point.segmentIndex,
    Math.round(point.lat * UNITS_PER_DEGREE),
    Math.round(point.lon * UNITS_PER_DEGREE),
    Math.round(point.speedMps * UNITS_PER_MPS),
  ]);
  return values.map((value, index) => value - (values[index - FIELD_COUNT] ?? 0));
}

export function decodeRoute(deltas: readonly number[]): RoutePoint[] {
  const points: RoutePoint[] = [];
  const totals = { timestampMs: 0, segmentIndex: 0, lat: 0, lon: 0, speed: 0 };
  for (let index = 0; index < deltas.length; index += FIELD_COUNT) {
    totals.timestampMs += deltas[index] ?? 0;
    totals.segmentIndex += deltas[index + 1] ?? 0;
    totals.lat += deltas[index + 2] ?? 0;
    totals.lon += deltas[index + 3] ?? 0;
    totals.speed += deltas[index + 4] ?? 0;
    points.push({
      timestampMs: totals.timestampMs,
      segmentIndex: totals.segmentIndex,
      lat: totals.lat / UNITS_PER_DEGREE,
      lon: totals.lon / UNITS_PER_DEGREE,
      speedMps: totals.speed / UNITS_PER_MPS,
    });
  }
  return points;
}

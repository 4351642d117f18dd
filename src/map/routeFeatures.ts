import type { FeatureCollection, LineString, Point } from 'geojson';

import type { Coordinates } from '../lib/geo/coordinates';
import type { RoutePoint } from '../lib/overview/routePoint';
import { splitIntoSpeedRuns } from '../lib/overview/speedRuns';

/** Keeps GPS noise at anchor from spanning the whole ramp. */
const MIN_RAMP_SPEED_MPS = 1;
const MIN_SPEED_LEVEL_COUNT = 16;

/** The speed that takes the last colour of the ramp. */
export function getRampSpeedMps(maxSpeedMps: number): number {
  return Math.max(maxSpeedMps, MIN_RAMP_SPEED_MPS);
}

/** A power of two, so that a growing route is rebuilt only when its maximum speed doubles. */
export function selectSpeedStepMps(maxSpeedMps: number): number {
  return 2 ** Math.floor(Math.log2(getRampSpeedMps(maxSpeedMps) / MIN_SPEED_LEVEL_COUNT));
}

export function buildRouteFeatures(
  points: readonly RoutePoint[],
  speedStepMps: number,
): FeatureCollection<LineString, { speedMps: number }> {
  return {
    type: 'FeatureCollection',
    features: splitIntoSpeedRuns(points, speedStepMps).map(({ speedMps, positions }) => ({
      type: 'Feature',
      properties: { speedMps },
      geometry: { type: 'LineString', coordinates: positions },
    })),
  };
}

export function buildDotFeatures(positions: readonly Coordinates[]): FeatureCollection<Point> {
  return {
    type: 'FeatureCollection',
    features: positions.map(({ lat, lon }) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  };
}

import { group, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type { Coordinates } from '../lib/geo/coordinates';
import { computeBounds, projectToWorld, unwrapLongitude } from '../lib/geo/mercator';
import type { RoutePoint } from '../lib/overview/routePoint';
import { splitIntoSpeedRuns } from '../lib/overview/speedRuns';
import type { SpeedRamp } from '../theme/palettes';
import { getRampSpeedMps } from './routeFeatures';

/** The side of the square that a sketch is drawn in. */
export const SKETCH_SIZE = 100;
const CONTENT_SIZE = 70;
const SPEED_LEVEL_COUNT = 9;
/** In world units: about 200 m, so that GPS noise at anchor stays a small mark. */
const MIN_SPAN = 5e-6;

interface RouteSketch {
  /** One SVG path for each speed level, slowest first. */
  strokes: { path: string; color: string }[];
  projectPosition(position: Coordinates): [x: number, y: number];
}

/** Fits a route into a square, north up. Returns null for an empty route. */
export function buildRouteSketch(points: readonly RoutePoint[], speedRamp: SpeedRamp): RouteSketch | null {
  const bounds = computeBounds(points);
  if (!bounds) return null;
  const northWest = projectToWorld({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToWorld({ lat: bounds.south, lon: bounds.east });
  const scale = CONTENT_SIZE / Math.max(southEast.x - northWest.x, southEast.y - northWest.y, MIN_SPAN);
  const middleLon = (bounds.west + bounds.east) / 2;

  const projectPosition: RouteSketch['projectPosition'] = ({ lat, lon }) => {
    const { x, y } = projectToWorld({ lat, lon: unwrapLongitude(lon, middleLon) });
    return [
      SKETCH_SIZE / 2 + (x - (northWest.x + southEast.x) / 2) * scale,
      SKETCH_SIZE / 2 + (y - (northWest.y + southEast.y) / 2) * scale,
    ];
  };

  const rampSpeedMps = getRampSpeedMps(max(points, ({ speedMps }) => speedMps) ?? 0);
  const getColor = scaleLinear(
    speedRamp.map((_, index) => (rampSpeedMps * index) / (speedRamp.length - 1)),
    speedRamp,
  );
  const buildPath = line().digits(1);
  const runsBySpeed = group(
    splitIntoSpeedRuns(points, rampSpeedMps / SPEED_LEVEL_COUNT),
    (run) => run.speedMps,
  );
  const strokes = [...runsBySpeed]
    .sort(([a], [b]) => a - b)
    .map(([speedMps, runs]) => ({
      color: getColor(speedMps),
      path: runs
        .map(({ positions }) => buildPath(positions.map(([lon, lat]) => projectPosition({ lat, lon }))))
        .join(''),
    }));
  return { strokes, projectPosition };
}

import { unwrapLongitude } from '../geo/mercator';
import type { RoutePoint } from './routePoint';

/** Consecutive edges of one segment whose speeds round to the same value. */
interface SpeedRun {
  speedMps: number;
  /** Longitudes continue past ±180° instead of jumping. */
  positions: [lon: number, lat: number][];
}

/** Neighbouring runs share a position, so the runs hold fewer than twice as many positions as `points`. */
export function splitIntoSpeedRuns(points: readonly RoutePoint[], speedStepMps: number): SpeedRun[] {
  const runs: SpeedRun[] = [];
  let run: SpeedRun | null = null;
  let previous: RoutePoint | null = null;
  let previousLon = points[0]?.lon ?? 0;

  for (const point of points) {
    const lon = unwrapLongitude(point.lon, previousLon);
    if (previous?.segmentIndex === point.segmentIndex) {
      const speedMps = Math.round((previous.speedMps + point.speedMps) / 2 / speedStepMps) * speedStepMps;
      if (run === null || run.speedMps !== speedMps) {
        run = { speedMps, positions: [[previousLon, previous.lat]] };
        runs.push(run);
      }
      run.positions.push([lon, point.lat]);
    } else {
      run = null;
    }
    previous = point;
    previousLon = lon;
  }
  return runs;
}

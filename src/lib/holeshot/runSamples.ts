import { range } from 'd3-array';

import { normalizeSignedDegrees, type Coordinates } from '../geo/coordinates';
import type { HoleshotSample } from '../model/holeshot';
import { GRAVITY_MPS2 } from '../units/speed';
import type { SpeedEstimate, SpeedFix } from './runData';
import { computeSlope, createSeries, integrateSeries, interpolateValue } from './series';

const SAMPLE_INTERVAL_S = 0.1;
const ACCELERATION_WINDOW_S = 0.5;
/** Keeps the last two samples apart after rounding. */
const MIN_SAMPLE_INTERVAL_S = 0.005;

export function roundValue(value: number, digitCount = 3): number {
  const scale = 10 ** digitCount;
  // Adding 0 turns -0 into 0, which JSON would not preserve.
  return Math.round(value * scale) / scale + 0;
}

/** Returns the position at any time. Longitudes are unwrapped, so a run may cross the antimeridian. */
function createPositionLookup(fixes: readonly SpeedFix[]): (tS: number) => Coordinates {
  const originLon = fixes[0]?.lon ?? 0;
  const latitudes = createSeries(fixes, ({ lat }) => lat);
  const lonOffsets = createSeries(fixes, ({ lon }) => normalizeSignedDegrees(lon - originLon));
  return (tS) => ({
    lat: roundValue(interpolateValue(latitudes, tS), 7),
    lon: roundValue(normalizeSignedDegrees(originLon + interpolateValue(lonOffsets, tS)), 7),
  });
}

/** Reads ten samples a second from the estimate, from `startS`, and a last one at exactly `endS`. */
export function buildRunSamples(
  { speed, lagS }: SpeedEstimate,
  fixes: readonly SpeedFix[],
  startS: number,
  endS: number,
): HoleshotSample[] {
  const getPosition = createPositionLookup(fixes);
  const timesS = [...range(startS, endS - MIN_SAMPLE_INTERVAL_S, SAMPLE_INTERVAL_S), endS];
  const speedsMps = timesS.map((tS) => Math.max(0, interpolateValue(speed, tS)));
  const distancesM = integrateSeries({ timesS, values: speedsMps }).values;

  return timesS.map((tS, index) => {
    const windowEndS = Math.min(tS + ACCELERATION_WINDOW_S / 2, endS);
    return {
      tS: roundValue(tS - startS),
      speedMps: roundValue(speedsMps[index] ?? 0),
      accelG: roundValue(computeSlope(speed, windowEndS - ACCELERATION_WINDOW_S, windowEndS) / GRAVITY_MPS2),
      distanceM: roundValue(distancesM[index] ?? 0, 2),
      ...getPosition(tS + lagS),
    };
  });
}

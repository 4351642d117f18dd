import type { RawFix } from '../model/sensorReadings';
import { convertSpeedToMps } from '../units/speed';
import type { TimedPosition } from './fixHistory';

/** A reading older than this is not shown. */
export const FIX_TIMEOUT_MS = 5000;

const MIN_HEADING_SPEED_MPS = convertSpeedToMps(2, 'kmh');
/** A receiver at rest reports speeds up to about this. */
const SPEED_NOISE_MPS = 0.3;

export interface LiveReading extends TimedPosition {
  /** 0 at rest. */
  speedMps: number;
  /** Null below 2 km/h, where the course is noise. */
  headingDeg: number | null;
  accelG: number;
  accuracyM: number;
}

export function createLiveReading(fix: RawFix, accelG: number): LiveReading {
  const { timestampMs, lat, lon, courseDeg, accuracyM } = fix;
  const speedMps = fix.speedMps ?? 0;
  return {
    timestampMs,
    lat,
    lon,
    speedMps: speedMps < SPEED_NOISE_MPS ? 0 : speedMps,
    headingDeg: speedMps < MIN_HEADING_SPEED_MPS ? null : courseDeg,
    accelG,
    accuracyM,
  };
}

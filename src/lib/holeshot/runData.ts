import type { Coordinates } from '../geo/coordinates';
import type { DeviceVector, MotionSample } from '../model/sensorReadings';
import { subtractVectors } from '../motion/vector';
import { convertSpeedToMps, GRAVITY_MPS2 } from '../units/speed';
import type { Series } from './series';

// In this directory `tS` and the other instants are seconds since the run was armed.

export const LAUNCH_ACCELERATION_MPS2 = 0.1 * GRAVITY_MPS2;
export const READY_SPEED_MPS = convertSpeedToMps(3, 'kmh');
/** Above the noise of an idling boat's fixes. */
export const MOVING_SPEED_MPS = 1.5;
/** A push that the sensor shows further than this from the launch in the fixes was something else. */
export const MAX_LAUNCH_DISAGREEMENT_S = 2.5;
export const MAX_RUN_DURATION_S = 30;
/** The analysis uses the data from this long before the launch. */
export const IDLE_WINDOW_S = 5;

export interface SpeedFix extends Coordinates {
  tS: number;
  speedMps: number;
  /** False when the speed is derived from two positions. */
  isSpeedMeasured: boolean;
}

export interface InertialSample {
  tS: number;
  /** The raw accelerometer reading in m/s², which the operating system's gravity estimate does not affect. */
  specificForce: DeviceVector;
  gravity: DeviceVector;
  rotationRate: DeviceVector;
}

export interface SpeedEstimate {
  /** m/s. */
  speed: Series;
  /** Null when the acceleration never exceeded 0.1 g. */
  launchS: number | null;
  /** A fix describes the boat this long before its own time, on the time axis of `speed`. */
  lagS: number;
  isApproximate: boolean;
}

export function toInertialSample(sample: MotionSample, tS: number): InertialSample {
  const { userAcceleration, gravity, rotationRate } = sample;
  return { tS, specificForce: subtractVectors(userAcceleration, gravity), gravity, rotationRate };
}

export function selectInterval<Point extends { tS: number }>(
  points: readonly Point[],
  startS: number,
  endS: number,
): Point[] {
  return points.filter(({ tS }) => tS >= startS && tS <= endS);
}

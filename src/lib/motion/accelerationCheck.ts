import { max, range } from 'd3-array';

import type { DeviceVector } from '../model/sensorReadings';
import { GRAVITY_MPS2 } from '../units/speed';
import type { MotionFrame } from './motionHistory';
import { computeDotProduct, computeMagnitude, computeMeanVector, projectOntoPlane } from './vector';

/** Covers the interval between two fixes, the smoothing of their derivative and the receiver's lag. */
export const CHECK_WINDOW_MS = 2500;

/** With fewer frames in the window, the sensor may have missed the acceleration. */
const MIN_FRAME_COUNT = 10;
/** About half a second, which averages out the impact of a wave. */
const FRAMES_PER_MEAN = 5;
/** Sensor fusion absorbs part of a sustained acceleration into gravity, so the sensor reads low. */
const MAX_GPS_TO_SENSOR_RATIO = 2;
const TOLERANCE_G = 0.05;
/** A smaller acceleration is too close to the noise to confirm the forward axis. */
const MIN_CONFIRMING_G = 0.1;

export interface AccelerationCheck {
  /** Has the sign of the GPS value and at most its magnitude, so moving the phone never adds to it. */
  accelG: number;
  /** Whether the forward axis agreed with the latest clear GPS acceleration. */
  isAxisConfirmed: boolean;
}

interface CheckInput {
  gpsAccelG: number;
  /** The frames of the CHECK_WINDOW_MS before the fix. */
  frames: MotionFrame[];
  forwardAxis: DeviceVector;
  isAxisConfirmed: boolean;
}

function computeMovingMeans(frames: MotionFrame[]): DeviceVector[] {
  const horizontal = frames.map((frame) => projectOntoPlane(frame.userAcceleration, frame.gravity));
  return range(horizontal.length - FRAMES_PER_MEAN + 1).map((index) =>
    computeMeanVector(horizontal.slice(index, index + FRAMES_PER_MEAN)),
  );
}

function findPeakG(means: DeviceVector[], measureMps2: (mean: DeviceVector) => number): number {
  return Math.max(0, max(means, measureMps2) ?? 0) / GRAVITY_MPS2;
}

/**
 * Replaces a GPS acceleration that the motion sensor contradicts with the sensor's peak. The forward axis is
 * an assumption about the mount, so until GPS confirms it, any horizontal direction counts as evidence.
 */
export function checkGpsAcceleration(input: CheckInput): AccelerationCheck {
  const { gpsAccelG, frames, forwardAxis, isAxisConfirmed } = input;
  if (frames.length < MIN_FRAME_COUNT) return { accelG: gpsAccelG, isAxisConfirmed: false };

  const sign = Math.sign(gpsAccelG);
  const magnitudeG = Math.abs(gpsAccelG);
  const agreesWithGps = (sensorG: number): boolean =>
    magnitudeG <= MAX_GPS_TO_SENSOR_RATIO * sensorG + TOLERANCE_G;

  const means = computeMovingMeans(frames);
  const forwardPeakG = findPeakG(means, (mean) => sign * computeDotProduct(mean, forwardAxis));
  const sensorPeakG = isAxisConfirmed ? forwardPeakG : findPeakG(means, computeMagnitude);
  return {
    accelG: agreesWithGps(sensorPeakG) ? gpsAccelG : sign * sensorPeakG,
    isAxisConfirmed: magnitudeG < MIN_CONFIRMING_G ? isAxisConfirmed : agreesWithGps(forwardPeakG),
  };
}
